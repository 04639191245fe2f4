import type { Account } from '@/core/api/profile';
import type { NewRequest } from '@/core/api/requests';
import { fingerprint } from '@/core/text/text';
import { randomId } from '@/src/services/random';

import { accountKey, scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** A new request, or a follow-up, which uses only `message`. */
export type Draft = NewRequest & { id: string };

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

export function editDraft(key: string, change: Partial<NewRequest>): void {
  const draft = useDrafts.getState()[key] ?? { ...BLANK_DRAFT, id: randomId() };
  useDrafts.setState({ [key]: { ...draft, ...change } });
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
  return Object.entries(drafts).some(
    ([key, { subject, message }]) => isDraftOf(account, key) && (subject + message).trim() !== '',
  );
}
