import type { Remark } from '@/core/api/remarks';
import { useUnsentReads } from '@/src/state/remark-reads';
import { scopeKey, type Scope } from '@/src/state/scope';

import { useResource } from './use-resource';

/** Counts a remark as read from the moment it was opened here, also with no signal. */
export function useUnreadTest(scope: Scope): (remark: Remark) => boolean {
  const unsent = useUnsentReads((reads) => reads[scopeKey(scope)]);
  return ({ id, readAt }) => readAt === null && !unsent?.includes(id);
}

export function useUnreadCount(scope: Scope): number {
  const { data } = useResource(scope, 'remarks');
  const isUnread = useUnreadTest(scope);
  return data?.remarks.filter(isUnread).length ?? 0;
}
