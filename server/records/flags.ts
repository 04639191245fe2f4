import { z } from 'zod';

import type { LoadOptions } from './load';

// `?partial` alone says yes.
const flag = z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] }).optional();

/** The query of a PUT, and the same options of the command. */
export const loadFlagsSchema = z
  .strictObject({
    partial: flag.describe('The students, accounts and slots that a list leaves out stay.'),
    complete: flag.describe('They are withdrawn.'),
    withdrawMany: flag.describe('Confirms a mass withdrawal or deletion.'),
    dryRun: flag.describe('Answers as the load would, and changes nothing.'),
  })
  .refine(({ partial, complete }) => !(partial && complete), 'Give partial or complete, not both');

export type LoadFlags = z.output<typeof loadFlagsSchema>;

export function optionsOf({ partial, complete, withdrawMany, dryRun }: LoadFlags): LoadOptions {
  if (complete) return { omitted: 'withdraw', withdrawMany, dryRun };
  return { omitted: partial ? 'stay' : undefined, withdrawMany, dryRun };
}
