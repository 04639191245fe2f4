import { z } from 'zod';

import { bellTimeSchema } from '@/core/api/common';

import {
  deletedRowSchemas,
  LIST_NAMES,
  rowSchemas,
  schoolRowSchema,
  type ListName,
} from '../../records/document';

/** What a CSV file or a sheet can hold. */
export type TableList = {
  /** As the loader calls it in a problem: `school`, `slots`, `deleted.slots`. */
  name: string;
  rowSchema: z.ZodObject;
  /** The document holds each row's `id` alone. */
  isOfIds?: boolean;
};

/** The bell times that an Untis export lacks. They are no list of the document. */
export const PERIODS = {
  name: 'periods',
  rowSchema: z.object({ period: z.number(), startTime: bellTimeSchema, endTime: bellTimeSchema }),
};

function removalsList(name: ListName): TableList {
  const key = deletedRowSchemas[name];
  const isOfIds = !(key instanceof z.ZodObject);
  return { name: `deleted.${name}`, rowSchema: isOfIds ? z.object({ id: key }) : key, isOfIds };
}

/** The school comes first, since its time zone is needed to read the others. */
export const TABLE_LISTS: TableList[] = [
  { name: 'school', rowSchema: schoolRowSchema },
  ...LIST_NAMES.map((name) => ({ name, rowSchema: rowSchemas[name] })),
  ...LIST_NAMES.map(removalsList),
  PERIODS,
];

export const NOT_A_LIST = `Is not named after a list. Use school, ${LIST_NAMES.join(', ')}, periods, or deleted-<list> for removals`;

/** Names match whatever their case, spaces and punctuation: "Roll No." is `rollNo`. */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '') || name.trim();
}

/** The list that a file, without its extension, or a sheet is named after. */
export function listNamed(name: string): TableList | undefined {
  const key = nameKey(name);
  return TABLE_LISTS.find((list) => nameKey(list.name) === key);
}
