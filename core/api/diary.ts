import { z } from 'zod';

import { idSchema, instantSchema, monthSchema, schoolDateSchema, versionSchema } from './common';

export const entrySchema = z.object({
  id: idSchema,
  slotId: idSchema.nullable(),
  date: schoolDateSchema,
  subject: z.string().nullable(),
  topic: z.string(),
  homework: z.string().nullable(),
  homeworkDue: schoolDateSchema.nullable(),
  test: z.boolean().describe('The lesson is a test.'),
  teacherId: idSchema.nullable(),
  teacherName: z.string().nullable(),
  updatedAt: instantSchema,
});

export const diaryEntriesSchema = z.object({
  entries: z.array(entrySchema).describe('By date, then oldest first.'),
  version: versionSchema,
});

export const versionsSchema = z
  .object({
    months: z
      .record(monthSchema, versionSchema)
      .describe('Each month of the academic year that has entries.'),
    timetable: versionSchema,
    attendance: versionSchema,
    remarks: versionSchema,
    requests: versionSchema,
  })
  .describe("The `version` that each of the student's reads would answer with now.");

export type Entry = z.infer<typeof entrySchema>;
export type DiaryEntries = z.infer<typeof diaryEntriesSchema>;
export type Versions = z.infer<typeof versionsSchema>;
