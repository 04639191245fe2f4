import type { ReactNode } from 'react';

import { Standalone } from '@/components/layout/Standalone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFamily } from '@/hooks/use-family';
import { useRefresh } from '@/hooks/use-refresh';
import { signOut } from '@/src/state/session';

export function NotLinkedScreen(): ReactNode {
  const { account } = useFamily();
  const { refresh, isRefreshing } = useRefresh();
  return (
    <Standalone>
      <EmptyState
        icon="people-outline"
        title="Your account is not linked to an enrolled school"
        message={`Ask the school office to link a student to ${account.email}.`}
      >
        <Button kind="secondary" label="Check again" busy={isRefreshing} onPress={refresh} />
        <Button label="Sign out" onPress={() => void signOut()} />
      </EmptyState>
    </Standalone>
  );
}
