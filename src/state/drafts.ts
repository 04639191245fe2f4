import type { NewRequest } from '@/core/api/requests';
import { randomId } from '@/src/services/random';

import { draftsFrom1 } from './migrations/stores';
import { scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** A new request, or a follow-up, which uses only `message`. */
export type Draft = NewRequest & {
  /** The idempotency key. It outlasts edits, so that a send whose answer was lost is found again. */
  id: string;
  /** The request in which an earlier wording of this draft arrived. */
  arrivedIn?: string;
  /** The app filled it in, and the user has not touched it. */
  isSuggested?: boolean;
};

export const BLANK_DRAFT: Draft = {
  id: '',
  recipientType: 'teacher',
  teacherId: null,
  subject: '',
  message: '',
};

export const useDrafts = stored<Record<string, Draft>>(
  'drafts',
  {},
  { version: 2, migrate: draftsFrom1 },
);

export function draftKey(scope: Scope, requestId = ''): string {
  return `${scopeKey(scope)}/${requestId}`;
}

export function draftAt(key: string): Draft {
  return useDrafts.getState()[key] ?? BLANK_DRAFT;
}

export function editDraft(key: string, change: Partial<Draft>): void {
  const draft = useDrafts.getState()[key] ?? { ...BLANK_DRAFT, id: randomId() };
  const edited = { ...draft, isSuggested: false, ...change };
  // What is written after it was emptied is no edit of an earlier text.
  useDrafts.setState({ [key]: isWritten(edited) ? edited : { ...edited, arrivedIn: undefined } });
}

export function isWritten({ subject, message, isSuggested }: Draft): boolean {
  return !isSuggested && (subject + message).trim() !== '';
}

/** False, with nothing changed, if the user has written something there. */
export function suggestDraft(key: string, suggestion: Partial<NewRequest>): boolean {
  if (isWritten(draftAt(key))) return false;
  editDraft(key, { ...suggestion, id: randomId(), isSuggested: true });
  return true;
}

export function eraseDraft(key: string): void {
  useDrafts.setState(({ [key]: _erased, ...others }) => others, true);
}
