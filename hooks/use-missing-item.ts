import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Scope } from '@/src/state/scope';
import { refreshStudent, syncQuery } from '@/src/state/sync';

/**
 * A link or notification may name an item that is newer than the cache, so it counts as gone only
 * once a later sync has not brought it. Mount this while the item is missing. Gives the sync's error.
 */
export function useMissingItem(scope: Scope, onGone: () => void): Error | null {
  const [missedAt] = useState(Date.now);
  const {
    data: checkedAt = 0,
    error,
    isFetchedAfterMount,
  } = useQuery({ ...syncQuery(scope), enabled: false });
  const isGone = isFetchedAfterMount && !error && checkedAt >= missedAt;
  const reportGone = useEffectEvent(onGone);

  useEffect(() => void refreshStudent(scope), [scope]);
  useEffect(() => {
    if (isGone) reportGone();
  }, [isGone]);
  return error;
}
