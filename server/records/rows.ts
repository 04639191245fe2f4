import { z } from 'zod';

import { attendanceStatusSchema } from '@/core/api/attendance';
import { bellTimeSchema, instantSchema, schoolDateSchema as date } from '@/core/api/common';
import { accountSchema } from '@/core/api/profile';
import { remarkCategorySchema } from '@/core/api/remarks';
import { slotKindSchema } from '@/core/api/timetable';
import { daysBetween } from '@/core/schedule/calendar';

import * as fields from './fields';

export const MOST_ITEMS_IN_FIELD = 1000;
const LONGEST_YEAR_DAYS = 731;
const LONGEST_HOLIDAY_DAYS = 200;
const LONGEST_HOMEWORK_DAYS = 364;

const { id, label, name, longText, weekday, period, flag, isAtNight, AT_NIGHT } = fields;
const schoolId = id.optional();

const at = (field: string, error: string): { path: string[]; error: string } => ({
  path: [field],
  error,
});

export const schoolRowSchema = z
  .strictObject({
    id,
    name,
    attendanceThreshold: fields.percentage.optional(),
    academicYearStart: date,
    academicYearEnd: date,
    workingDays: z.array(weekday).min(1).max(7).optional(),
    weekNames: z
      .array(name)
      .max(12)
      .refine((names) => names.length !== 1, 'Name two weeks or more')
      .refine(
        (names) => new Set(names.map((week) => week.toLowerCase())).size === names.length,
        'Names a week twice',
      )
      .optional(),
    weeksSkipHolidays: z.boolean().optional(),
    validFrom: date.nullish(),
    corrected: flag,
    textFormat: z.enum(['plain', 'html']).optional(),
    active: z.boolean().optional(),
    timeZone: fields.timeZone.nullish(),
    googleDomains: z.array(fields.schoolDomain).max(50).optional(),
  })
  .refine(
    (row) => row.academicYearStart <= row.academicYearEnd,
    at('academicYearEnd', 'Is before academicYearStart'),
  )
  .refine(
    (row) => !(daysBetween(row.academicYearStart, row.academicYearEnd) > LONGEST_YEAR_DAYS),
    at('academicYearEnd', 'Is more than two years after academicYearStart'),
  );

const linkKey = z.strictObject({ accountId: id, studentId: id });
const dateKey = z.strictObject({ date });
const attendanceKey = z.strictObject({ studentId: id, date });
const holidayKey = dateKey.extend({ className: name.nullish(), section: label.nullish() });
/** A lesson is named by its slot, or by its class and period. */
const lessonKey = holidayKey.extend({
  slotId: id.nullish(),
  period: period.nullish(),
  subject: name.nullish(),
  group: name.nullish(),
  teacherId: id.nullish(),
});

export type LessonName = z.output<typeof lessonKey>;

/** One row of each list. */
export const rowSchemas = {
  accounts: z.strictObject({
    id,
    schoolId,
    authUid: label.nullish(),
    role: accountSchema.shape.role,
    email: fields.email,
    displayName: name,
    previousName: name.nullish(),
    password: fields.password.optional(),
    disabled: z.boolean().optional(),
    corrected: flag,
  }),
  students: z.strictObject({
    id,
    schoolId,
    name,
    previousName: name.nullish(),
    className: name,
    section: label.optional(),
    rollNo: label.optional(),
    validFrom: date.nullish(),
    corrected: flag,
  }),
  links: linkKey.extend({ schoolId, relation: z.enum(['self', 'parent']), restore: flag }),
  teachers: z.strictObject({ id, schoolId, name, subjects: z.array(name).max(100).optional() }),
  slots: z
    .strictObject({
      id,
      schoolId,
      className: name,
      section: label.optional(),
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
    .refine((row) => !isAtNight(row), at('startTime', AT_NIGHT))
    .refine((row) => row.startTime < row.endTime, at('endTime', 'Must be after startTime'))
    .refine(
      (row) => row.period <= (row.lastPeriod ?? row.period),
      at('lastPeriod', 'Is before period'),
    )
    .refine(
      (row) => !row.validFrom || !row.validTo || row.validFrom <= row.validTo,
      at('validTo', 'Is before validFrom'),
    )
    .refine(
      (row) => !row.wholeClass || !row.studentIds,
      at('wholeClass', 'Cannot go with studentIds'),
    ),
  entries: z
    .strictObject({
      id,
      schoolId,
      ...lessonKey.shape,
      topic: longText.optional(),
      homework: longText.nullish(),
      homeworkDue: date.nullish(),
      test: flag,
      updatedAt: instantSchema.nullish(),
      wholeClass: flag,
      corrected: flag,
    })
    .refine(
      (row) => !(row.homeworkDue && daysBetween(row.date, row.homeworkDue) > LONGEST_HOMEWORK_DAYS),
      at('homeworkDue', "Is a year or more after the entry's date"),
    ),
  changes: lessonKey
    .extend({
      schoolId,
      cancelled: flag,
      room: label.nullish(),
      startTime: bellTimeSchema.nullish(),
      endTime: bellTimeSchema.nullish(),
      note: longText.nullish(),
    })
    .refine((row) => !isAtNight(row), at('startTime', AT_NIGHT)),
  holidays: holidayKey
    .extend({ schoolId, endDate: date.nullish(), title: name })
    .refine((row) => row.date <= (row.endDate ?? row.date), at('endDate', 'Is before date'))
    .refine(
      (row) => !(row.endDate && daysBetween(row.date, row.endDate) > LONGEST_HOLIDAY_DAYS),
      at('endDate', `Is more than ${LONGEST_HOLIDAY_DAYS} days after date`),
    )
    .refine((row) => row.className || !row.section, at('className', 'Is required with section')),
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
