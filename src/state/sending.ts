import type { OwnRequest } from '@/core/api/requests';
import { editAsFollowUp, isSameRecipient, unsentPart } from '@/core/rules/requests';
import { joined } from '@/core/text/text';
import { failureCode } from '@/src/services/failure';
import { randomId } from '@/src/services/random';
import { createRequest, sendFollowUp } from '@/src/services/requests-api';

import { draftAt, draftKey, editDraft, eraseDraft } from './drafts';
import { amendResource } from './query-client';
import type { Scope } from './scope';

/** Puts a request at the top of the cached list, or with no replacement takes it out. */
export function replaceRequest(scope: Scope, id: string, replacement?: OwnRequest): Promise<void> {
  return amendResource(scope, 'requests', ({ requests }) => ({
    requests: [...(replacement ? [replacement] : []), ...requests.filter((held) => held.id !== id)],
  }));
}

async function sendNewRequest(scope: Scope, key: string): Promise<OwnRequest> {
  const { id, recipientType, teacherId, subject, message } = draftAt(key);
  const request = { recipientType, teacherId, subject, message };
  try {
    return await createRequest(scope.id, request, id);
  } catch (error) {
    // The key belongs to a request that arrived and has been deleted since.
    if (failureCode(error) !== 'not_found') throw error;
    editDraft(key, { id: randomId() });
    return createRequest(scope.id, request, draftAt(key).id);
  }
}

/**
 * Takes out of the draft what the server says it has, which may be an earlier wording: an answer was
 * lost, or the user typed on. True if nothing is left.
 */
function settleDraft(key: string, arrived: OwnRequest, isFollowUp: boolean): boolean {
  const draft = draftAt(key);
  const own = arrived.messages.filter(({ senderType }) => senderType === 'user');
  const sent = own.at(isFollowUp ? -1 : 0)?.body ?? '';
  const hasReached = isFollowUp || isSameRecipient(draft, arrived);
  const message = hasReached ? unsentPart(draft.message, sent) : draft.message;
  const isAllSent = editAsFollowUp({ ...draft, message }, arrived) === '';
  if (isAllSent) eraseDraft(key);
  else editDraft(key, { id: randomId(), arrivedIn: arrived.id, message });
  return isAllSent;
}

/** Sends the draft of a new request or of a follow-up. False if an edit is still unsent after that. */
export async function sendDraft(scope: Scope, request?: OwnRequest): Promise<boolean> {
  const key = draftKey(scope, request?.id);
  const { id, message } = draftAt(key);
  const arrived = await (request ? sendFollowUp(request, message, id) : sendNewRequest(scope, key));
  await replaceRequest(scope, arrived.id, arrived);
  return settleDraft(key, arrived, request !== undefined);
}

/** Moves the form's edit of a request that has arrived to that request's follow-up field. */
export function moveEditToThread(scope: Scope, arrived: OwnRequest): void {
  const [form, thread] = [draftKey(scope), draftKey(scope, arrived.id)];
  const edit = editAsFollowUp(draftAt(form), arrived);
  editDraft(thread, { message: joined([draftAt(thread).message, edit], '\n') });
  eraseDraft(form);
}
