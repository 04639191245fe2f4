import type { Account } from '@/core/api/profile';
import type { NewRequest } from '@/core/api/requests';
import { fingerprint } from '@/core/text/text';
import { randomId } from '@/src/services/random';

import { accountKey, scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** A new request, or a follow-up, which uses only `message`. */
export type Draft = NewRequest & {
  id: string;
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

export const useDrafts = stored<Record<string, Draft>>('drafts', {});

export function draftKey(scope: Scope, requestId = ''): string {
  return `${scopeKey(scope)}/${requestId}`;
}

export function editDraft(key: string, change: Partial<Draft>): void {
  const draft = useDrafts.getState()[key] ?? { ...BLANK_DRAFT, id: randomId() };
  useDrafts.setState({ [key]: { ...draft, isSuggested: false, ...change } });
}

function isWritten({ subject, message, isSuggested }: Draft): boolean {
  return !isSuggested && (subject + message).trim() !== '';
}

/** False, with nothing changed, if the user has written something there. */
export function suggestDraft(key: string, suggestion: Partial<NewRequest>): boolean {
  if (isWritten(useDrafts.getState()[key] ?? BLANK_DRAFT)) return false;
  editDraft(key, { ...suggestion, isSuggested: true });
  return true;
}

/** The same while the draft reads the same, so a retry never sends twice and an edit is never lost. */
export function idempotencyKey({ id, recipientType, teacherId, subject, message }: Draft): string {
  return `${id.slice(0, 32)}-${fingerprint(JSON.stringify([recipientType, teacherId, subject, message]))}`;
}

export function eraseDrafts(isUnwanted: (key: string) => boolean): void {
  const kept = Object.entries(useDrafts.getState()).filter(([key]) => !isUnwanted(key));
  useDrafts.setState(Object.fromEntries(kept), true);
}

export function isDraftOf(account: Account, key: string): boolean {
  return key.startsWith(`${accountKey(account)}/`);
}

export function hasWriting(drafts: Record<string, Draft>, account: Account): boolean {
  return Object.entries(drafts).some(([key, draft]) => isDraftOf(account, key) && isWritten(draft));
}
