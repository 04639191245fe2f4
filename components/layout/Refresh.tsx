import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '@/hooks/use-refresh';
import { useTheme } from '@/src/theme/theme';

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { refresh, isRefreshing } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** Phones pull to refresh. */
export function RefreshButton(): ReactNode {
  return null;
}
