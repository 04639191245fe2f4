import { z } from 'zod';

import {
  bellTimeSchema,
  idSchema,
  schoolDateSchema,
  validitySchema,
  versionSchema,
} from './common';

export const slotKindSchema = z.enum(['lesson', 'break']);

export const slotSchema = validitySchema
  .extend({
    id: idSchema,
    className: z.string(),
    section: z.string(),
    kind: slotKindSchema,
    week: z.string().nullable().describe('The one week of the cycle in which it runs.'),
    weekday: z.int(),
    period: z.int(),
    lastPeriod: z.int().describe('The same as `period`, unless the lesson takes several.'),
    startTime: bellTimeSchema,
    endTime: bellTimeSchema,
    subject: z.string(),
    shortName: z.string().nullable(),
    group: z.string().nullable(),
    room: z.string().nullable(),
    teacherId: idSchema.nullable(),
    assigned: z.boolean().describe('The school named this student as one who takes the slot.'),
  })
  .describe(
    'One form of a slot, on the dates (inclusive) when it applies to this student. An id repeats, on dates that do not overlap, if the slot changed.',
  );

export const teacherSchema = z.object({
  id: idSchema,
  name: z.string(),
  subjects: z.array(z.string()),
  active: z.boolean().describe('False once the school has deleted them: they take no requests.'),
});

export const holidaySchema = z.object({
  date: schoolDateSchema,
  title: z.string(),
  forClass: z.boolean().describe("Only the student's class is off, not the whole school."),
});

export const weekPatternSchema = validitySchema
  .extend({
    workingDays: z.array(z.int()),
    weekNames: z.array(z.string()).describe('Empty if every week is the same.'),
    weeksSkipHolidays: z.boolean(),
    weeks: z
      .array(z.object({ date: schoolDateSchema, week: z.string() }))
      .describe("Oldest first. With none, the academic year's first week has the first name."),
  })
  .describe("The school's working days and cycle of weeks, on the dates when they held.");

export const specialDaySchema = z.object({
  date: schoolDateSchema,
  follows: z.int().describe('The weekday whose timetable this date runs.'),
  week: z.string().nullable(),
  title: z.string().nullable(),
});

export const lessonChangeSchema = z
  .object({
    slotId: idSchema,
    date: schoolDateSchema,
    cancelled: z.boolean(),
    subject: z.string().nullable(),
    teacherId: idSchema.nullable(),
    room: z.string().nullable(),
    startTime: bellTimeSchema.nullable(),
    endTime: bellTimeSchema.nullable(),
    note: z.string().nullable(),
  })
  .describe("One lesson on one day. A field that is null keeps the slot's value.");

export const timetableSchema = z.object({
  slots: z.array(slotSchema),
  teachers: z.array(teacherSchema).describe('The teachers of these slots and changes.'),
  holidays: z.array(holidaySchema).describe('One for each date that the student is off.'),
  weekPatterns: z.array(weekPatternSchema).describe('Oldest first. They cover every date.'),
  specialDays: z.array(specialDaySchema),
  changes: z.array(lessonChangeSchema),
  version: versionSchema,
});

export type SlotKind = z.infer<typeof slotKindSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type Teacher = z.infer<typeof teacherSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
export type WeekPattern = z.infer<typeof weekPatternSchema>;
export type SpecialDay = z.infer<typeof specialDaySchema>;
export type LessonChange = z.infer<typeof lessonChangeSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
