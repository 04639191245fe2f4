import { LRUCache } from 'lru-cache';

const MOST_BYTES = 128 * 1024 * 1024;

type Loader = () => Promise<object>;

function bytesOf(value: object, key: string): number {
  const content =
    'body' in value && Buffer.isBuffer(value.body) ? value.body : JSON.stringify(value);
  return 200 + key.length + content.length * 1.5;
}

/** What was worked out from a school's records. A key holds their revision, so nothing goes stale. */
export class RecordsCache {
  private readonly values = new LRUCache<string, object, Loader>({
    maxSize: MOST_BYTES,
    sizeCalculation: (value, key) => Math.ceil(bytesOf(value, key)),
    fetchMethod: (_key, _stale, { context: load }) => load(),
    // A load that is pushed out while it runs must still answer those who wait for it.
    ignoreFetchAbort: true,
  });

  remember<T extends object>(key: string, load: () => Promise<T>): Promise<T> {
    return this.values.forceFetch(key, { context: load }) as Promise<T>;
  }
}
