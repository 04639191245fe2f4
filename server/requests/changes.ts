import { randomUUID } from 'node:crypto';

import type { RemarkRequest, RequestMessage, RequestStatus } from '@/core/api/requests';

import type { SchoolWrite } from '../db/database';
import type { Tables } from '../db/tables';
import { instant } from '../db/time';
import { changed, raiseEvents } from '../events/raise';
import type { NewEvent } from '../events/raise';
import { ApiError } from '../http/api-error';

export type TimedWrite = SchoolWrite & { now: Date };
type Request = Pick<RemarkRequest, 'id' | 'accountId' | 'studentId' | 'status'>;

/** Tells the author, whose other devices may be showing the request. */
export function tellAuthor(
  write: TimedWrite,
  { accountId, studentId }: Request,
  ...notices: NewEvent[]
): Promise<void> {
  const events = [changed(studentId), ...notices].map((event) => ({ accountId, event }));
  return raiseEvents(write, write.now, events);
}

export async function updateRequest(
  { sql, schoolId }: SchoolWrite,
  id: string,
  change: Partial<Tables['requests']>,
): Promise<void> {
  await sql
    .updateTable('requests')
    .set(change)
    .where('schoolId', '=', schoolId)
    .where('id', '=', id)
    .execute();
}

export function setStatus(write: TimedWrite, id: string, status: RequestStatus): Promise<void> {
  const { sequence, now } = write;
  return updateRequest(write, id, { status, sequence, updatedAt: instant(now) });
}

/** Returns the request's id. */
export async function addMessage(
  write: TimedWrite,
  request: Request,
  senderType: RequestMessage['senderType'],
  body: string,
): Promise<string> {
  if (request.status === 'closed') throw new ApiError('request_closed');
  const { sql, schoolId, sequence, now } = write;
  const { id: requestId, studentId } = request;
  const id = randomUUID();
  await sql
    .insertInto('messages')
    .values({
      schoolId,
      requestId,
      sequence,
      id,
      senderType,
      body: body.trim(),
      createdAt: instant(now),
    })
    .execute();

  const isReply = senderType === 'staff';
  await setStatus(write, requestId, isReply ? 'answered' : 'open');
  if (isReply) await updateRequest(write, requestId, { unreadReplyId: id });
  const notices: NewEvent[] = isReply ? [{ kind: 'reply', studentId, itemId: requestId }] : [];
  await tellAuthor(write, request, ...notices);
  return requestId;
}
