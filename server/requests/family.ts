import { randomUUID } from 'node:crypto';

import type { NewRequest, OwnRequest } from '@/core/api/requests';
import { canDeleteRequest, followUpProblem, requestProblems } from '@/core/rules/requests';

import { requireStudent } from '../auth/access';
import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { instant } from '../db/time';
import { ApiError } from '../http/api-error';
import { refuseProblems } from '../http/validation';
import { findStudentTeacher } from '../reads/timetable';
import { addMessage, tellAuthor, updateRequest } from './changes';
import { eraseRequests } from './erase';
import { sendOnce } from './sends';
import { requireThread } from './threads';

async function requireOwnThread(caller: Caller, id: string): Promise<OwnRequest> {
  const thread = await requireThread(caller, id);
  if (thread.accountId !== caller.accountId) throw new ApiError('not_found');
  await requireStudent(caller, thread.studentId, 'not_found');
  return thread;
}

async function addressedTeacher(
  caller: Caller,
  student: VisibleStudent,
  draft: NewRequest,
): Promise<string | null> {
  if (draft.recipientType === 'admin') return null;
  const teacher = await findStudentTeacher(caller, student, draft.teacherId ?? '');
  if (!teacher) throw new ApiError('invalid', "Choose one of the student's teachers.");
  if (teacher.removed) throw new ApiError('invalid', 'This teacher has left the school.');
  return teacher.id;
}

export async function createRequest(
  caller: Caller,
  studentId: string,
  draft: NewRequest,
  idempotencyKey: string | undefined,
): Promise<OwnRequest> {
  const { sql, schoolId, accountId, sequence, now } = caller;
  const student = await requireStudent(caller, studentId);
  refuseProblems(requestProblems(draft));

  return sendOnce(
    caller,
    { sender: accountId, target: studentId, idempotencyKey, now },
    async () => {
      const request = {
        schoolId,
        id: randomUUID(),
        studentId,
        accountId,
        recipientType: draft.recipientType,
        teacherId: await addressedTeacher(caller, student, draft),
        subject: draft.subject.trim(),
        status: 'open' as const,
        createdAt: instant(now),
        updatedAt: instant(now),
        unreadReplyId: null,
        sequence,
      };
      await sql.insertInto('requests').values(request).execute();
      return addMessage(caller, request, 'user', draft.message);
    },
  );
}

export async function followUp(
  caller: Caller,
  id: string,
  body: string,
  idempotencyKey: string | undefined,
): Promise<OwnRequest> {
  const thread = await requireOwnThread(caller, id);
  refuseProblems({ body: followUpProblem(body) });
  const sending = { sender: caller.accountId, target: id, idempotencyKey, now: caller.now };
  return sendOnce(caller, sending, () => addMessage(caller, thread, 'user', body));
}

export async function deleteRequest(caller: Caller, id: string): Promise<void> {
  const thread = await requireOwnThread(caller, id);
  if (!canDeleteRequest(thread)) {
    throw new ApiError(thread.status === 'closed' ? 'request_closed' : 'request_answered');
  }
  await eraseRequests(caller, caller.now, 'id', [id]);
  await tellAuthor(caller, thread);
}

/** Given the reply that was read, it leaves a later one unread. The school's system is not told. */
export async function markReplyRead(caller: Caller, id: string, replyId?: string): Promise<void> {
  const thread = await requireOwnThread(caller, id);
  if (!thread.unreadReplyId || (replyId && replyId !== thread.unreadReplyId)) return;
  await updateRequest(caller, id, { unreadReplyId: null });
  await tellAuthor(caller, thread);
}
