import { z } from 'zod';

import { schoolDateSchema, versionSchema } from './common';

export const attendanceStatusSchema = z.enum(['present', 'absent', 'late', 'excused']);

export const attendanceRecordSchema = z.object({
  date: schoolDateSchema,
  status: attendanceStatusSchema,
});

export const attendanceSchema = z.object({
  records: z.array(attendanceRecordSchema).describe('The academic year, oldest first.'),
  version: versionSchema,
});

export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>;
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;
