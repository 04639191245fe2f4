import type { NewRequest, OwnRequest } from '@/core/api/requests';
import { deleteRequest } from '@/src/services/requests-api';
import {
  BLANK_DRAFT,
  draftKey,
  editDraft,
  eraseDraft,
  useDrafts,
  type Draft,
} from '@/src/state/drafts';
import type { LinkedStudent } from '@/src/state/family';
import { replaceRequest, sendDraft } from '@/src/state/sending';
import { showToast } from '@/src/state/toasts';

import { useWrite, type Write } from './use-write';

type DraftControls = {
  draft: Draft;
  edit: (change: Partial<NewRequest>) => void;
  /** Its callback is told whether all of the draft has arrived. */
  send: Write<boolean>['run'];
  isSending: boolean;
};

/** The student's draft of a new request or, given a request, of a follow-up to it. */
export function useDraft(student: LinkedStudent, request?: OwnRequest): DraftControls {
  const key = draftKey(student, request?.id);
  const draft = useDrafts((drafts) => drafts[key] ?? BLANK_DRAFT);

  const { run, isBusy } = useWrite(student, key, "Couldn't send.", async () => {
    const isAllSent = await sendDraft(student, request);
    const sent = request ? 'Follow-up sent' : 'Request sent';
    showToast(isAllSent ? sent : `${sent}, without your edit`, { about: student });
    return isAllSent;
  });

  return { draft, edit: (change) => editDraft(key, change), send: run, isSending: isBusy };
}

export function useRequestDeletion(
  student: LinkedStudent,
  request: OwnRequest,
  onDeleted: () => void,
): Write<void> {
  const key = draftKey(student, request.id);
  return useWrite(student, key, "Couldn't delete.", async () => {
    await deleteRequest(request);
    onDeleted();
    showToast('Request deleted', { about: student });
    await replaceRequest(student, request.id);
    eraseDraft(key);
  });
}
