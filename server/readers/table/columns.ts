import { z } from 'zod';

import { bellTimeSchema, instantSchema, schoolDateSchema } from '@/core/api/common';

import { recordIdSchema } from '../../records/document';
import { CellError } from './cell-error';
import { dateReader, instantReader, readTime, type DateSettings } from './dates';
import { nameKey, type TableList } from './lists';
import * as values from './values';

const LONGEST_VALUE = 100;

export type Column = {
  field: string;
  /** Any text will do for an `id` or for `text`. A `moment` is a date or a time. */
  holds: 'id' | 'text' | 'moment' | 'value';
  isRequired: boolean;
  /** The value of an empty cell: null where that clears the field, else none at all. */
  whenEmpty: null | undefined;
  /** Turns a cell that is not empty into the field's value, or throws a `CellError`. */
  read(text: string): unknown;
};

type Reading = Pick<Column, 'holds' | 'read'>;

function bareType(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault;
  return isWrapper ? bareType(schema.unwrap()) : schema;
}

/** No pattern is tried on a long text, where some would be slow. */
function short(holds: Column['holds'], read: Column['read']): Reading {
  return {
    holds,
    read: (text) => {
      if (text.length > LONGEST_VALUE) throw new CellError('is too long for this column');
      return read(text);
    },
  };
}

function readingOf(field: string, type: z.core.$ZodType, settings: DateSettings): Reading {
  if (['weekday', 'follows'].includes(field)) return short('value', values.readWeekday);
  if (field === 'password') return { holds: 'text', read: String };
  if (field === 'workingDays') return short('value', values.readWeekdays);
  if (['className', 'section', 'rollNo', 'week'].includes(field)) {
    return { holds: 'text', read: values.readLabel };
  }
  if (type === recordIdSchema) return { holds: 'id', read: values.readId };
  if (type === schoolDateSchema) return short('moment', dateReader(settings));
  if (type === instantSchema) return short('moment', instantReader(settings));
  if (type === bellTimeSchema) return short('moment', readTime);
  if (type instanceof z.ZodEnum) {
    return short('value', (text) => values.readChoice(text, type.options as string[]));
  }
  if (type instanceof z.ZodNumber) return short('value', values.readNumber);
  if (type instanceof z.ZodBoolean) return short('value', values.readBoolean);
  return { holds: 'text', read: type instanceof z.ZodArray ? values.readList : values.readWords };
}

/** The columns of one table by `nameKey`, taken from the schema of its list's rows. */
export function columnsOf(list: TableList, settings: DateSettings): Map<string, Column> {
  // An empty cell never erases one of the school's settings.
  const canClear = list.name !== 'school';
  return new Map(
    Object.entries<z.ZodType>(list.rowSchema.shape).map(([field, schema]) => [
      nameKey(field),
      {
        field,
        isRequired: !schema.safeParse(undefined).success,
        whenEmpty: canClear && schema.safeParse(null).success ? null : undefined,
        ...readingOf(field, bareType(schema), settings),
      },
    ]),
  );
}
