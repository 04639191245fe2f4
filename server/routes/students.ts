import { z } from 'zod';

import { attendanceSchema } from '@/core/api/attendance';
import { monthSchema, schoolDateSchema } from '@/core/api/common';
import { diaryEntriesSchema, versionsSchema } from '@/core/api/diary';
import { remarksSchema } from '@/core/api/remarks';
import { requestsSchema } from '@/core/api/requests';
import { timetableSchema } from '@/core/api/timetable';

import { requireStudent } from '../auth/access';
import { writeAs } from '../auth/sessions';
import { idParams, noContent } from '../http/api';
import type { Api } from '../http/api';
import { sendAnswer } from '../http/send-answer';
import type { Services } from '../http/services';
import { readAttendance } from '../reads/attendance';
import { answerWith, entriesOfDay, entriesOfMonth } from '../reads/diary';
import { markRemarkRead, readRemarks } from '../reads/remarks';
import { readRequests } from '../reads/requests';
import { readTimetable } from '../reads/timetable';
import { readVersions } from '../reads/versions';

const diaryQuery = z
  .object({ date: schoolDateSchema.optional(), month: monthSchema.optional() })
  .refine(({ date, month }) => !date !== !month, 'Give either date or month');

const WHOLE_READS = [
  {
    path: 'diary/months',
    summary: 'The version of each read',
    body: versionsSchema,
    read: readVersions,
  },
  {
    path: 'timetable',
    summary: 'Slots, teachers, the calendar and changes to lessons',
    body: timetableSchema,
    read: readTimetable,
  },
  {
    path: 'attendance',
    summary: "The year's attendance",
    body: attendanceSchema,
    read: readAttendance,
  },
  { path: 'remarks', summary: "Teachers' remarks", body: remarksSchema, read: readRemarks },
  {
    path: 'requests',
    summary: "The caller's own requests",
    body: requestsSchema,
    read: readRequests,
  },
];

export function studentRoutes(api: Api, services: Services): void {
  api.get(
    '/students/:id/diary',
    {
      schema: {
        summary: 'The entries of a date or a month',
        params: idParams,
        querystring: diaryQuery,
        response: { 200: diaryEntriesSchema },
      },
    },
    async ({ caller, params, query: { date, month = '' } }, reply) => {
      const student = await requireStudent(caller, params.id);
      const entries = await (date
        ? entriesOfDay(caller, student, date)
        : entriesOfMonth(caller, student, month));
      return sendAnswer(reply, await answerWith(caller, entries));
    },
  );

  for (const { path, summary, body, read } of WHOLE_READS) {
    api.get(
      `/students/:id/${path}`,
      { schema: { summary, params: idParams, response: { 200: body } } },
      async ({ caller, params }, reply) =>
        sendAnswer(reply, await read(caller, await requireStudent(caller, params.id))),
    );
  }

  api.post(
    '/remarks/:id/read',
    {
      schema: {
        summary: 'Mark a remark as read by the caller',
        params: idParams,
        querystring: z.object({
          version: z
            .string()
            .optional()
            .describe('The version that was read. A remark rewritten since stays unread.'),
        }),
        response: noContent,
      },
    },
    async ({ caller, params, query }, reply) => {
      await writeAs(services, caller, (locked) => markRemarkRead(locked, params.id, query.version));
      return reply.code(204).send();
    },
  );
}
