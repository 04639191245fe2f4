import { z } from 'zod';

import { bellTimeSchema, idSchema, schoolDateSchema, versionSchema } from './common';

export const slotSchema = z
  .object({
    id: idSchema,
    className: z.string(),
    section: z.string(),
    weekday: z.int(),
    period: z.int(),
    startTime: bellTimeSchema,
    endTime: bellTimeSchema,
    subject: z.string(),
    teacherId: idSchema.nullable(),
    validFrom: schoolDateSchema.nullable(),
    validTo: schoolDateSchema.nullable(),
    assigned: z.boolean().describe('The school named this student as one who takes the slot.'),
  })
  .describe(
    'One form of a slot, on the dates (inclusive) when it applies to this student. An id repeats, on dates that do not overlap, if the slot changed.',
  );

export const teacherSchema = z.object({
  id: idSchema,
  name: z.string(),
  subjects: z.array(z.string()),
});

export const holidaySchema = z.object({ date: schoolDateSchema, title: z.string() });

export const timetableSchema = z.object({
  slots: z.array(slotSchema),
  teachers: z.array(teacherSchema).describe('The teachers of these slots.'),
  holidays: z.array(holidaySchema),
  version: versionSchema,
});

export type Slot = z.infer<typeof slotSchema>;
export type Teacher = z.infer<typeof teacherSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
export type Timetable = z.infer<typeof timetableSchema>;
