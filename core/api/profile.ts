import { z } from 'zod';

import { idSchema, instantSchema, schoolDateSchema, validitySchema } from './common';

export const accountSchema = z.object({
  id: idSchema,
  role: z.enum(['student', 'parent']),
  email: z.string(),
  displayName: z.string(),
  schoolId: idSchema,
});

export const utcOffsetSchema = z.object({ from: instantSchema, minutes: z.int() });

export const schoolSchema = z.object({
  id: idSchema,
  name: z.string(),
  attendanceThreshold: z.number(),
  academicYearStart: schoolDateSchema,
  academicYearEnd: schoolDateSchema,
  workingDays: z.array(z.int()).describe('1 is Monday, 7 is Sunday.'),
  active: z.boolean(),
  timeZone: z.string().nullable(),
  utcOffsets: z
    .array(utcOffsetSchema)
    .describe('Minutes east of UTC from each instant on, oldest first. Empty with no time zone.'),
});

export const studentSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  name: z.string(),
  className: z.string(),
  section: z.string(),
  rollNo: z.string(),
  classes: z
    .array(validitySchema.extend({ className: z.string(), section: z.string() }))
    .describe('The class on each date, oldest first, planned moves included.'),
});

export const profileSchema = z.object({
  account: accountSchema,
  students: z.array(studentSchema),
  school: schoolSchema,
});

export const signInSchema = z.object({ accessToken: z.string(), profile: profileSchema });

export type Account = z.infer<typeof accountSchema>;
export type UtcOffset = z.infer<typeof utcOffsetSchema>;
export type School = z.infer<typeof schoolSchema>;
export type Student = z.infer<typeof studentSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SignIn = z.infer<typeof signInSchema>;
