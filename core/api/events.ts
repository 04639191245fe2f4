import { z } from 'zod';

import { idSchema, schoolDateSchema } from './common';

const aboutAnItem = { id: z.string(), studentId: idSchema, itemId: idSchema };
const aboutAnEntry = {
  ...aboutAnItem,
  date: schoolDateSchema,
  slotId: idSchema.nullable(),
  subject: z.string().nullable(),
};

export const schoolEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('remark'), ...aboutAnItem }),
  z.object({ kind: z.literal('reply'), ...aboutAnItem }),
  z.object({ kind: z.literal('homework'), ...aboutAnEntry }),
  z.object({ kind: z.literal('test'), ...aboutAnEntry }),
  z.object({
    kind: z.literal('timetable'),
    id: z.string(),
    studentId: idSchema,
    lessons: z
      .array(z.object({ date: schoolDateSchema, slotId: idSchema }))
      .describe('What one load changed today and on the next school day, earliest first.'),
  }),
  z
    .object({ kind: z.literal('changed'), id: z.string(), studentId: idSchema.nullable() })
    .describe("Silent: this student's data changed, or with no student the profile did."),
]);

export const eventPageSchema = z.object({
  events: z.array(schoolEventSchema),
  cursor: z.string().describe('Pass it as `after` to get what follows.'),
});

export type SchoolEvent = z.infer<typeof schoolEventSchema>;
/** An event that the user is told about. */
export type Notice = Exclude<SchoolEvent, { kind: 'changed' }>;
export type EventPage = z.infer<typeof eventPageSchema>;
