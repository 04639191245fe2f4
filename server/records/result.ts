import { z } from 'zod';

import { LIST_NAMES } from './document';

const COUNTED = ['school', ...LIST_NAMES] as const;

const countsSchema = z.object({ added: z.int(), changed: z.int(), removed: z.int() });

export const loadResultSchema = z.object({
  counts: z.record(z.enum(COUNTED), countsSchema),
  skippedAccounts: z
    .array(z.object({ row: z.int(), id: z.string(), email: z.string(), cause: z.string() }))
    .describe('Left out with their links, because another school holds the email.'),
});

export type Counts = z.infer<typeof countsSchema>;
export type LoadResult = z.infer<typeof loadResultSchema>;
/** `done` of `total` rows of that list are through. */
export type LoadProgress = { list: string; done: number; total: number };

export function emptyResult(): LoadResult {
  const counts = COUNTED.map((list) => [list, { added: 0, changed: 0, removed: 0 }]);
  return { counts: Object.fromEntries(counts) as LoadResult['counts'], skippedAccounts: [] };
}

export function changedAnything({ counts }: LoadResult): boolean {
  return Object.values(counts).some(({ added, changed, removed }) => added + changed + removed > 0);
}
