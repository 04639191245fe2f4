import { z } from 'zod';

import { LIST_NAMES, recordsProblemSchema } from './document';

export const COUNTED = ['school', ...LIST_NAMES] as const;
export const WITHDRAWABLE = ['students', 'accounts', 'slots'] as const;

const countsSchema = z.object({ added: z.int(), changed: z.int(), removed: z.int() });
const accessSchema = z.object({
  accountId: z.string(),
  displayName: z.string(),
  email: z.string(),
  studentId: z.string(),
  studentName: z.string(),
});

export const loadResultSchema = z.object({
  counts: z.record(z.enum(COUNTED), countsSchema).describe('`removed` includes the withdrawn.'),
  gained: z.array(accessSchema).describe('Who can now see which child.'),
  lost: z.array(accessSchema).describe('Who no longer can.'),
  withdrawn: z.array(z.object({ list: z.enum(WITHDRAWABLE), id: z.string(), name: z.string() })),
  erased: z
    .record(z.enum(['links', 'attendance', 'remarks', 'requests', 'groupPlaces']), z.int())
    .describe('What the deleted students and accounts take with them.'),
  skippedAccounts: z
    .array(z.object({ row: z.int(), id: z.string(), email: z.string(), cause: z.string() }))
    .describe('Left out with their new links, because another school holds the email.'),
  notes: z.array(recordsProblemSchema).describe('What did not stop the load but deserves a look.'),
});

export type Counts = z.infer<typeof countsSchema>;
export type Access = z.infer<typeof accessSchema>;
export type LoadResult = z.infer<typeof loadResultSchema>;
/** `done` of `total` rows of that list are through. */
export type LoadProgress = { list: string; done: number; total: number };
