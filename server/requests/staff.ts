import type { RemarkRequest } from '@/core/api/requests';

import { addMessage, setStatus, tellAuthor } from './changes';
import type { TimedWrite } from './changes';
import { sendOnce, STAFF } from './sends';
import { requireThread } from './threads';

export async function replyToRequest(
  write: TimedWrite,
  id: string,
  body: string,
  idempotencyKey: string | undefined,
): Promise<RemarkRequest> {
  const thread = await requireThread(write, id);
  const sending = { sender: STAFF, target: id, idempotencyKey, now: write.now };
  return sendOnce(write, sending, () => addMessage(write, thread, 'staff', body));
}

/** Closing a closed request changes nothing, so that it can be retried. */
export async function closeRequest(write: TimedWrite, id: string): Promise<RemarkRequest> {
  const thread = await requireThread(write, id);
  if (thread.status === 'closed') return thread;
  await setStatus(write, id, 'closed');
  await tellAuthor(write, thread);
  return requireThread(write, id);
}
