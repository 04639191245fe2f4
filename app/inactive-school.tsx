import type { ReactNode } from 'react';

import { Standalone } from '@/components/layout/Standalone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccess } from '@/src/state/family';

export function InactiveSchoolScreen(): ReactNode {
  return (
    <Standalone>
      <EmptyState
        icon="lock-closed-outline"
        title="Your school is inactive"
        message="The diary can't be opened for now. The school office can tell you more."
      >
        <Button label="Back to sign in" onPress={() => useAccess.setState({ endedBy: null })} />
      </EmptyState>
    </Standalone>
  );
}
