import { z } from 'zod';

import { attendanceStatusSchema } from '@/core/api/attendance';
import { bellTimeSchema, idSchema, instantSchema, schoolDateSchema } from '@/core/api/common';
import { accountSchema } from '@/core/api/profile';
import { remarkCategorySchema } from '@/core/api/remarks';
import { daysBetween } from '@/core/schedule/calendar';

import { isStorable, storableText, UNSTORABLE } from '../db/storable-text';

export const MOST_ITEMS_IN_FIELD = 1000;
const LONGEST_YEAR_DAYS = 731;
// Ids become path segments and object keys, where these three mean something else.
const RESERVED_IDS = ['.', '..', '__proto__'];

export const recordIdSchema = idSchema
  .refine(isStorable, UNSTORABLE)
  .refine((value) => !RESERVED_IDS.includes(value), 'This word cannot be an id');

const id = recordIdSchema;
const date = schoolDateSchema;
const label = storableText.trim().max(200);
const name = label.min(1, 'Must not be empty');
const longText = storableText.max(10_000, 'Must be at most 10,000 characters');
const weekday = z.int().min(1).max(7).describe('1 is Monday, 7 is Sunday.');
const schoolId = id.optional();

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const schoolRowSchema = z
  .strictObject({
    id,
    name,
    attendanceThreshold: z.number().min(0).max(100).optional(),
    academicYearStart: date,
    academicYearEnd: date,
    workingDays: z.array(weekday).min(1).max(7).optional(),
    active: z.boolean().optional(),
    timeZone: name.refine(isTimeZone, 'Use an IANA name such as Asia/Kolkata').nullish(),
    googleDomains: z
      .array(name.toLowerCase().regex(z.regexes.domain, 'Use a domain such as school.example'))
      .max(50)
      .optional(),
  })
  .refine((row) => row.academicYearStart <= row.academicYearEnd, {
    path: ['academicYearEnd'],
    error: 'Is before academicYearStart',
  })
  .refine((row) => !(daysBetween(row.academicYearStart, row.academicYearEnd) > LONGEST_YEAR_DAYS), {
    path: ['academicYearEnd'],
    error: 'Is more than two years after academicYearStart',
  });

const linkKey = z.strictObject({ accountId: id, studentId: id });
const holidayKey = z.strictObject({ date });
const attendanceKey = z.strictObject({ studentId: id, date });

/** One row of each list. */
export const rowSchemas = {
  accounts: z.strictObject({
    id,
    schoolId,
    authUid: label.nullish(),
    role: accountSchema.shape.role,
    email: storableText
      .trim()
      .toLowerCase()
      .max(254)
      .regex(z.regexes.unicodeEmail, 'Is not an email address'),
    displayName: name,
    password: storableText.min(8, 'Must be at least 8 characters').max(256).optional(),
    disabled: z.boolean().optional(),
  }),
  students: z.strictObject({
    id,
    schoolId,
    name,
    className: name,
    section: label.default(''),
    rollNo: label.default(''),
    validFrom: date.nullish(),
  }),
  links: linkKey.extend({ schoolId, relation: z.enum(['self', 'parent']) }),
  teachers: z.strictObject({ id, schoolId, name, subjects: z.array(name).max(100).default([]) }),
  slots: z
    .strictObject({
      id,
      schoolId,
      className: name,
      section: label.default(''),
      weekday,
      period: z.int().min(0).max(99),
      startTime: bellTimeSchema,
      endTime: bellTimeSchema,
      subject: name,
      teacherId: id.nullish(),
      validFrom: date.nullish(),
      validTo: date.nullish(),
      studentIds: z.array(id).max(MOST_ITEMS_IN_FIELD).nullish(),
    })
    .refine((row) => row.startTime < row.endTime, {
      path: ['endTime'],
      error: 'Must be after startTime',
    })
    .refine((row) => !row.validFrom || !row.validTo || row.validFrom <= row.validTo, {
      path: ['validTo'],
      error: 'Is before validFrom',
    }),
  entries: z
    .strictObject({
      id,
      schoolId,
      slotId: id.nullish(),
      date,
      topic: longText.default(''),
      homework: longText.nullish(),
      homeworkDue: date.nullish(),
      teacherId: id.nullish(),
      updatedAt: instantSchema.nullish(),
      className: name.nullish(),
      section: label.nullish(),
      subject: name.nullish(),
    })
    .refine((row) => !row.homeworkDue || row.date <= row.homeworkDue, {
      path: ['homeworkDue'],
      error: "Is before the entry's date",
    }),
  holidays: holidayKey.extend({ schoolId, title: name }),
  attendance: attendanceKey.extend({ schoolId, status: attendanceStatusSchema }),
  remarks: z.strictObject({
    id,
    schoolId,
    studentId: id,
    category: remarkCategorySchema,
    text: longText.min(1, 'Must not be empty'),
    teacherId: id.nullish(),
    createdAt: instantSchema,
    readAt: instantSchema.nullish(),
  }),
};

/** One item of each list under `deleted`: an id, or the key fields where a record has none. */
export const deletedRowSchemas = {
  accounts: id,
  students: id,
  links: linkKey,
  teachers: id,
  slots: id,
  entries: id,
  holidays: holidayKey,
  attendance: attendanceKey,
  remarks: id,
};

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

/** The document was refused and nothing was loaded. The message has one line for each problem. */
export class RecordsError extends Error {
  override readonly name = 'RecordsError';
  readonly problems: RecordsProblem[];

  constructor(problems: RecordsProblem[]) {
    super(problems.map(describeProblem).join('\n'));
    this.problems = problems;
  }
}
