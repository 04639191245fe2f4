import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useRefresh } from '@/hooks/use-refresh';

/** A browser has no such gesture, hence the button. */
export function usePullToRefresh(): undefined {
  return undefined;
}

export function RefreshButton(): ReactNode {
  const { refresh, isRefreshing } = useRefresh();
  return (
    <Button
      kind="secondary"
      small
      icon="refresh"
      label="Refresh"
      aria-busy={isRefreshing}
      onPress={refresh}
    />
  );
}
