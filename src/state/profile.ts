import { replaceEqualDeep } from '@tanstack/react-query';

import type { Profile } from '@/core/api/profile';
import { toSiblings } from '@/core/rules/siblings';
import { fetchProfile } from '@/src/services/auth-api';

import { forgetNotices } from './banner';
import { eraseCache } from './cache-storage';
import { NEVER_FRESH } from './clock';
import { useDrafts } from './drafts';
import { eraseUnlinked, isLinked, useStoredFamily } from './family';
import { chooseStudent, usePreferences } from './preferences';
import { queryClient } from './query-client';
import { useUnsentReads } from './reads';
import { accountKey } from './scope';
import { showToast } from './toasts';

// Left out even if the profile still lists them, or a refusal and a reload would chase each other.
const deniedIds = new Set<string>();

/** Gives refused students another chance. Only a resume, the user or the school's news calls this. */
export function forgetDenials(): void {
  deniedIds.clear();
}

export function acceptProfile({ account, school, students }: Profile): void {
  const before = useStoredFamily.getState().family;
  const allowed = students.filter(({ id }) => !deniedIds.has(id));
  const siblings = toSiblings(allowed, before?.students ?? []);
  const family = replaceEqualDeep(before, {
    account,
    school,
    students: siblings.map((sibling) => ({ ...sibling, account: accountKey(account) })),
  });
  if (family !== before) useStoredFamily.setState({ family });
  eraseUnlinked(useDrafts);
  eraseUnlinked(useUnsentReads);

  // Pinning the choice keeps a child who is linked later from taking over the screen.
  const { activeStudentId } = usePreferences.getState();
  if (!allowed.some(({ id }) => id === activeStudentId)) chooseStudent(allowed[0]?.id ?? null);

  const lost = before?.students.filter((student) => !isLinked(student)) ?? [];
  if (lost.length === 0) return;
  showToast(
    `Access denied: this account is no longer linked to ${lost.map(({ name }) => name).join(', ')}.`,
  );
  forgetNotices(({ studentId }) => lost.some(({ id }) => id === studentId));
  eraseCache((scope) => !isLinked(scope)).catch(console.warn);
}

export const profileQuery = {
  queryKey: ['profile'],
  queryFn: async (): Promise<null> => {
    acceptProfile(await fetchProfile());
    return null;
  },
  staleTime: NEVER_FRESH,
};

export async function reloadProfile(): Promise<void> {
  await queryClient.cancelQueries(profileQuery);
  await queryClient.prefetchQuery(profileQuery);
}

/** The server refused this student: drop them at once, then ask who is still linked. */
export function denyStudent(studentId: string): void {
  const { family } = useStoredFamily.getState();
  if (!family || deniedIds.has(studentId)) return;
  deniedIds.add(studentId);
  acceptProfile(family);
  void reloadProfile();
}
