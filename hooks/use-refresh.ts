import { useState } from 'react';

import { refreshFamily } from '@/src/state/sync';

export function useRefresh(): { refresh: () => void; isRefreshing: boolean } {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refreshFamily().then(() => setIsRefreshing(false));
  };
  return { refresh, isRefreshing };
}
