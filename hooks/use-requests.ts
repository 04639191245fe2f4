import { useMutation } from '@tanstack/react-query';

import type { NewRequest, OwnRequest } from '@/core/api/requests';
import { failureCode, failureMessage } from '@/src/services/failure';
import { createRequest, deleteRequest, sendFollowUp } from '@/src/services/requests-api';
import {
  BLANK_DRAFT,
  draftKey,
  editDraft,
  eraseDrafts,
  idempotencyKey,
  useDrafts,
  type Draft,
} from '@/src/state/drafts';
import { amendResource, queryClient } from '@/src/state/query-client';
import type { Scope } from '@/src/state/scope';
import { refreshStudent } from '@/src/state/sync';
import { dismissToast, showToast } from '@/src/state/toasts';

/** Puts a request at the top of the cached list, or with no replacement takes it out. */
function replaceRequest(scope: Scope, id: string, replacement?: OwnRequest): Promise<void> {
  return amendResource(scope, 'requests', ({ requests }) => ({
    requests: [...(replacement ? [replacement] : []), ...requests.filter((held) => held.id !== id)],
  }));
}

type Write = { run: (onDone?: () => void) => void; isBusy: boolean };

/** One write at a time for a key. A failure that may pass offers a retry. */
function useWrite(scope: Scope, key: string, failed: string, write: () => Promise<void>): Write {
  const mutationKey = [key, failed];
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: write,
    // Not passed to `mutate`, whose callbacks are dropped if the user has left the screen.
    onError: (error, onDone: (() => void) | undefined) => report(error, onDone),
    onSettled: () => void refreshStudent(scope),
  });

  function run(onDone?: () => void): void {
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    dismissToast();
    mutate(onDone, { onSuccess: onDone });
  }

  function report(error: Error, onDone?: () => void): void {
    const code = failureCode(error);
    const mayPass = code === 'unreachable' || code === 'server_error';
    if (mayPass) showToast(`${failed} Try again.`, { label: 'Retry', run: () => run(onDone) });
    else showToast(failureMessage(error));
  }

  return { run, isBusy: isPending };
}

export type DraftControls = {
  draft: Draft;
  edit: (change: Partial<NewRequest>) => void;
  send: Write['run'];
  isSending: boolean;
};

/** The student's draft of a new request or, given a request, of a follow-up to it. */
export function useDraft(scope: Scope, request?: OwnRequest): DraftControls {
  const key = draftKey(scope, request?.id);
  const draft = useDrafts((drafts) => drafts[key] ?? BLANK_DRAFT);

  const { run, isBusy } = useWrite(scope, key, "Couldn't send.", async () => {
    const written = useDrafts.getState()[key] ?? BLANK_DRAFT;
    const { recipientType, subject, message } = written;
    const teacherId = recipientType === 'teacher' ? written.teacherId : null;
    const once = idempotencyKey(written);
    const sent = await (request
      ? sendFollowUp(request, message, once)
      : createRequest(scope.id, { recipientType, teacherId, subject, message }, once));
    await replaceRequest(scope, sent.id, sent);
    showToast(request ? 'Follow-up sent' : 'Request sent');
    // What was typed while this was on its way stays.
    if (useDrafts.getState()[key] === written) eraseDrafts((held) => held === key);
  });

  return { draft, edit: (change) => editDraft(key, change), send: run, isSending: isBusy };
}

export function useRequestDeletion(
  scope: Scope,
  request: OwnRequest,
  onDeleted: () => void,
): Write {
  const key = draftKey(scope, request.id);
  return useWrite(scope, key, "Couldn't delete.", async () => {
    await deleteRequest(request);
    onDeleted();
    showToast('Request deleted');
    await replaceRequest(scope, request.id);
    eraseDrafts((held) => held === key);
  });
}
