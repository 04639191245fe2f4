import { z } from 'zod';

import { attendanceStatusSchema } from '@/core/api/attendance';
import { bellTimeSchema, idSchema, instantSchema, schoolDateSchema } from '@/core/api/common';
import { accountSchema } from '@/core/api/profile';
import { remarkCategorySchema } from '@/core/api/remarks';
import { slotKindSchema } from '@/core/api/timetable';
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
const period = z.int().min(0).max(99);
const flag = z.boolean().nullish();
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
    weekNames: z.array(name).max(12).optional(),
    weeksSkipHolidays: z.boolean().optional(),
    validFrom: date.nullish(),
    textFormat: z.enum(['plain', 'html']).optional(),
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
const dateKey = z.strictObject({ date });
const holidayKey = dateKey.extend({ className: name.nullish(), section: label.nullish() });
/** A lesson is named by its slot, or by its class and period. */
const lessonKey = holidayKey.extend({
  slotId: id.nullish(),
  period: period.nullish(),
  subject: name.nullish(),
  group: name.nullish(),
  teacherId: id.nullish(),
});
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
    previousName: name.nullish(),
    password: storableText.min(8, 'Must be at least 8 characters').max(256).optional(),
    disabled: z.boolean().optional(),
  }),
  students: z.strictObject({
    id,
    schoolId,
    name,
    previousName: name.nullish(),
    className: name,
    section: label.default(''),
    rollNo: label.default(''),
    validFrom: date.nullish(),
  }),
  links: linkKey.extend({ schoolId, relation: z.enum(['self', 'parent']), restore: flag }),
  teachers: z.strictObject({ id, schoolId, name, subjects: z.array(name).max(100).default([]) }),
  slots: z
    .strictObject({
      id,
      schoolId,
      className: name,
      section: label.default(''),
      kind: slotKindSchema.nullish(),
      week: name.nullish(),
      weekday,
      period,
      lastPeriod: period.nullish(),
      startTime: bellTimeSchema,
      endTime: bellTimeSchema,
      subject: name,
      shortName: label.nullish(),
      group: label.nullish(),
      room: label.nullish(),
      teacherId: id.nullish(),
      validFrom: date.nullish(),
      validTo: date.nullish(),
      studentIds: z.array(id).max(MOST_ITEMS_IN_FIELD).nullish(),
      wholeClass: flag,
      corrected: flag,
    })
    .refine((row) => row.period <= (row.lastPeriod ?? row.period), {
      path: ['lastPeriod'],
      error: 'Is before period',
    })
    .refine((row) => row.startTime < row.endTime, {
      path: ['endTime'],
      error: 'Must be after startTime',
    })
    .refine((row) => !row.validFrom || !row.validTo || row.validFrom <= row.validTo, {
      path: ['validTo'],
      error: 'Is before validFrom',
    }),
  entries: lessonKey
    .extend({
      id,
      schoolId,
      topic: longText.default(''),
      homework: longText.nullish(),
      homeworkDue: date.nullish(),
      test: flag,
      updatedAt: instantSchema.nullish(),
      wholeClass: flag,
    })
    .refine((row) => !row.homeworkDue || row.date <= row.homeworkDue, {
      path: ['homeworkDue'],
      error: "Is before the entry's date",
    }),
  changes: lessonKey.extend({
    schoolId,
    cancelled: flag,
    room: label.nullish(),
    startTime: bellTimeSchema.nullish(),
    endTime: bellTimeSchema.nullish(),
    note: longText.nullish(),
  }),
  holidays: holidayKey
    .extend({ schoolId, endDate: date.nullish(), title: name })
    .refine((row) => row.date <= (row.endDate ?? row.date), {
      path: ['endDate'],
      error: 'Is before date',
    })
    .refine((row) => row.className || !row.section, {
      path: ['className'],
      error: 'Is required with section',
    }),
  weeks: dateKey.extend({ schoolId, week: name }),
  specialDays: dateKey.extend({
    schoolId,
    follows: weekday,
    week: name.nullish(),
    title: label.nullish(),
  }),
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
  changes: lessonKey,
  holidays: holidayKey,
  weeks: dateKey,
  specialDays: dateKey,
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
