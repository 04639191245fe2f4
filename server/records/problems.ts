import { RecordsError } from './document';
import type { RecordsProblem } from './document';

/** Enough to mend a document by. Stopping here refuses a large, wholly wrong one quickly. */
const MOST_PROBLEMS = 1000;

export class Problems {
  private readonly found: RecordsProblem[] = [];

  /** `index` is the row's place in its list, from 0. */
  add(list: string, index: number | null, field: string | null, cause: string): void {
    this.found.push({ list, row: index === null ? null : index + 1, field, cause });
    if (this.found.length >= MOST_PROBLEMS) this.throwIfAny();
  }

  throwIfAny(): void {
    if (this.found.length > 0) throw new RecordsError(this.found);
  }
}

export function documentError(cause: string): RecordsError {
  return new RecordsError([{ list: 'document', row: null, field: null, cause }]);
}
