import { z } from 'zod';

import { deletedRowSchemas, rowSchemas, schoolRowSchema } from './rows';

export { id as recordIdSchema } from './fields';
export { deletedRowSchemas, rowSchemas, schoolRowSchema };

const MOST_LINES_IN_MESSAGE = 20;

export type ListName = keyof typeof rowSchemas;
export const LIST_NAMES = Object.keys(rowSchemas) as ListName[];

type Lists<Rows extends Record<ListName, z.ZodType>> = {
  [List in ListName]: z.ZodOptional<z.ZodArray<Rows[List]>>;
};

function listsOf<Rows extends Record<ListName, z.ZodType>>(rows: Rows): Lists<Rows> {
  const lists = LIST_NAMES.map((list) => [list, z.array(rows[list]).optional()]);
  return Object.fromEntries(lists) as Lists<Rows>;
}

export const recordsDocumentSchema = z.strictObject({
  school: schoolRowSchema.optional(),
  ...listsOf(rowSchemas),
  deleted: z.strictObject(listsOf(deletedRowSchemas)).optional(),
});

/** A document as a school's system writes it. */
export type RecordsDocument = z.input<typeof recordsDocumentSchema>;
/** A document whose rows are checked and tidied. */
export type Records = z.output<typeof recordsDocumentSchema>;
export type Row<List extends ListName> = z.output<(typeof rowSchemas)[List]>;

export const recordsProblemSchema = z.object({
  list: z.string().describe('Such as `school`, `slots` or `deleted.slots`; else `document`.'),
  row: z.int().nullable().describe('Counted from 1. Null where no single row is at fault.'),
  field: z.string().nullable(),
  cause: z.string(),
});

export type RecordsProblem = z.infer<typeof recordsProblemSchema>;

export function describeProblem({ list, row, field, cause }: RecordsProblem): string {
  const place = [list, row !== null && `row ${row}`, field].filter(Boolean).join(', ');
  return `${place}: ${cause}`;
}

/** The document was refused and nothing was loaded. The message has a line for each of the first problems. */
export class RecordsError extends Error {
  override readonly name = 'RecordsError';
  readonly problems: RecordsProblem[];

  constructor(problems: RecordsProblem[]) {
    super(problems.slice(0, MOST_LINES_IN_MESSAGE).map(describeProblem).join('\n'));
    this.problems = problems;
  }
}
