import type { OwnRequest, RequestStatus } from '@/core/api/requests';

import type { SchoolScope } from '../db/tables';
import { teacherName } from '../db/teacher-name';
import { ApiError } from '../http/api-error';

type Filter = { ids: string[] } | { accountId: string; studentId: string };

/** Most recently changed first. One query, so that a status always matches its messages. */
export async function findThreads(
  { sql, schoolId }: SchoolScope,
  filter: Filter,
): Promise<OwnRequest[]> {
  const rows = await sql
    .selectFrom('requests')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.schoolId', '=', 'requests.schoolId')
        .onRef('requestId', '=', 'requests.id'),
    )
    .select([
      'requests.id',
      'studentId',
      'accountId',
      'recipientType',
      'teacherId',
      teacherName('requests'),
    ])
    .select(['subject', 'status', 'requests.createdAt', 'updatedAt', 'unreadReplyId'])
    .select(['messages.id as messageId', 'senderType', 'body', 'messages.createdAt as sentAt'])
    .where('requests.schoolId', '=', schoolId)
    .where((eb) => ('ids' in filter ? eb('requests.id', 'in', filter.ids) : eb.and(filter)))
    .orderBy('requests.sequence', 'desc')
    .orderBy('messages.sequence')
    // A deleted request has no messages, so the join leaves it out.
    .$narrowType<{ status: RequestStatus }>()
    .execute();

  const threads = new Map<string, OwnRequest>();
  for (const { messageId, senderType, body, sentAt, ...request } of rows) {
    const thread = threads.get(request.id) ?? { ...request, messages: [] };
    thread.messages.push({ id: messageId, senderType, body, createdAt: sentAt });
    threads.set(request.id, thread);
  }
  return [...threads.values()];
}

export async function requireThread(scope: SchoolScope, id: string): Promise<OwnRequest> {
  const [thread] = await findThreads(scope, { ids: [id] });
  if (!thread) throw new ApiError('not_found');
  return thread;
}
