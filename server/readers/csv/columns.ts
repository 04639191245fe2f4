import { z } from 'zod';

import { bellTimeSchema, instantSchema, schoolDateSchema } from '@/core/api/common';

import { recordIdSchema } from '../../records/document';
import { readDate, readInstant, readTime, type DateSettings } from './dates';
import {
  readBoolean,
  readChoice,
  readId,
  readLabel,
  readList,
  readNumber,
  readWeekday,
  readWeekdays,
} from './values';

type Reader = (text: string) => unknown;

export type Column = {
  field: string;
  isRequired: boolean;
  /** The value of an empty cell: null where that clears the field, else none at all. */
  whenEmpty: null | undefined;
  /** Turns a cell that is not empty into the field's value, or throws a `CellError`. */
  read: Reader;
};

/** Names match whatever their case, spaces and punctuation: "Roll No." is `rollNo`. */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function bareType(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return isWrapper ? bareType(schema.unwrap()) : schema;
}

// A year's attendance repeats some 200 dates 2,000 times each.
function remembering(read: Reader): Reader {
  const known = new Map<string, unknown>();
  return (text) => known.get(text) ?? known.set(text, read(text)).get(text);
}

function readerFor(field: string, type: z.core.$ZodType, settings: DateSettings): Reader {
  if (field === 'weekday') return readWeekday;
  if (field === 'workingDays') return readWeekdays;
  if (['className', 'section', 'rollNo'].includes(field)) return readLabel;
  if (type === recordIdSchema) return readId;
  if (type === schoolDateSchema) return remembering((text) => readDate(text, settings));
  if (type === instantSchema) return remembering((text) => readInstant(text, settings));
  if (type === bellTimeSchema) return readTime;
  if (type instanceof z.ZodEnum) return (text) => readChoice(text, type.options as string[]);
  if (type instanceof z.ZodArray) return readList;
  if (type instanceof z.ZodNumber) return readNumber;
  if (type instanceof z.ZodBoolean) return readBoolean;
  return (text) => text;
}

/** A list's columns by `nameKey`, taken from the schema of its rows. */
export function columnsOf(row: z.ZodObject, settings: DateSettings): Map<string, Column> {
  return new Map(
    Object.entries<z.ZodType>(row.shape).map(([field, schema]) => [
      nameKey(field),
      {
        field,
        isRequired: !schema.safeParse(undefined).success,
        whenEmpty: schema.safeParse(null).success ? null : undefined,
        read: readerFor(field, bareType(schema), settings),
      },
    ]),
  );
}
