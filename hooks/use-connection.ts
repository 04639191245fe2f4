import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { failureCode } from '@/src/services/failure';
import { queryClient } from '@/src/state/query-client';
import type { Scope } from '@/src/state/scope';
import { syncQuery } from '@/src/state/sync';

export type Trouble = {
  kind: 'offline' | 'failed';
  /** When the student's data was last known to be current. Undefined if none is held. */
  updatedAt: number | undefined;
};

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** For a first download that broke off: the time of the oldest part that arrived. */
function oldestDownload({ account, id }: Scope): number | undefined {
  const times = queryClient
    .getQueryCache()
    .findAll({ queryKey: [account, id] })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** Why the student's data may be out of date, if it may be. */
export function useTrouble(scope: Scope): Trouble | undefined {
  const isOnline = useIsOnline();
  const sync = useQuery({ ...syncQuery(scope), enabled: false });
  // Reading `data` only in trouble spares every screen a render at each successful sync.
  if (isOnline && !sync.error) return undefined;
  const isOffline = !isOnline || failureCode(sync.error) === 'unreachable';
  return { kind: isOffline ? 'offline' : 'failed', updatedAt: sync.data ?? oldestDownload(scope) };
}

export function useIsOffline(scope: Scope): boolean {
  return useTrouble(scope)?.kind === 'offline';
}
