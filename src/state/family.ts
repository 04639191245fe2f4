import { create } from 'zustand';

import type { Account, School } from '@/core/api/profile';
import type { Sibling } from '@/core/rules/siblings';
import type { FailureCode } from '@/src/services/failure';

import { sessionFrom1 } from './migrations/stores';
import { scopeKey, type Scope } from './scope';
import { stored, type Stored } from './stored';

export type LinkedStudent = Sibling & Scope;
export type Family = { account: Account; school: School; students: LinkedStudent[] };

type Access = {
  token: string | null;
  /** Why the server ended or refused the last session, for the sign-in screen to say. */
  endedBy: FailureCode | null;
};

export const useAccess = create<Access>(() => ({ token: null, endedBy: null }));

type StoredFamily = { family: Family | null; eventCursor: string | null; isFromGoogle: boolean };

export const NO_FAMILY: StoredFamily = { family: null, eventCursor: null, isFromGoogle: false };
export const useStoredFamily = stored<StoredFamily>('session', NO_FAMILY, {
  version: 2,
  migrate: sessionFrom1,
  isPerTab: true,
});

export function linkedStudents(): LinkedStudent[] {
  return useStoredFamily.getState().family?.students ?? [];
}

export function isLinked({ account, id }: Scope): boolean {
  return linkedStudents().some((student) => student.account === account && student.id === id);
}

/** Erases from a store whatever is filed under a student whom the signed-in account does not have. */
export function eraseUnlinked<Value>(store: Stored<Record<string, Value>>): void {
  const prefixes = linkedStudents().map((student) => `${scopeKey(student)}/`);
  const entries = Object.entries(store.getState());
  const kept = entries.filter(([key]) => prefixes.some((prefix) => `${key}/`.startsWith(prefix)));
  if (kept.length < entries.length) store.setState(Object.fromEntries(kept), true);
}
