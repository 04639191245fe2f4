import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { momentLabel } from '@/core/rules/date-labels';
import { schoolTime } from '@/core/schedule/clock';
import { failureCode } from '@/src/services/failure';
import { queryClient } from '@/src/state/query-client';
import type { Scope } from '@/src/state/scope';
import { syncQuery } from '@/src/state/sync';

import { useFamily } from './use-family';
import { useLastingError } from './use-lasting-error';
import { useToday } from './use-school-time';

type Trouble = {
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
function useTrouble(scope: Scope): Trouble | undefined {
  const isOnline = useIsOnline();
  const query = syncQuery(scope);
  const sync = useQuery({ ...query, enabled: false });
  const [error] = useLastingError(query.queryKey, sync);
  // Reading `data` only in trouble spares every screen a render at each successful sync.
  if (isOnline && !error) return undefined;
  const isOffline = !isOnline || failureCode(error) === 'unreachable';
  return { kind: isOffline ? 'offline' : 'failed', updatedAt: sync.data ?? oldestDownload(scope) };
}

export function useIsOffline(scope: Scope): boolean {
  return useTrouble(scope)?.kind === 'offline';
}

/** "Offline – last updated at 10:30". Undefined while the student's data is current. */
export function useStaleness(scope: Scope): string | undefined {
  const { utcOffsets } = useFamily().school;
  const today = useToday();
  const trouble = useTrouble(scope);
  if (!trouble) return undefined;

  const state = trouble.kind === 'offline' ? 'Offline' : "Couldn't refresh";
  const age = trouble.updatedAt
    ? `last updated at ${momentLabel(schoolTime(trouble.updatedAt, utcOffsets), today)}`
    : 'nothing downloaded yet';
  return `${state} – ${age}`;
}
