import type { ReactNode } from 'react';

import { Standalone } from '@/components/layout/Standalone';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { eraseCache } from '@/src/state/cache-storage';
import { NO_FAMILY, useStoredFamily } from '@/src/state/family';

type Props = { onRetry: () => void };

export function CrashedScreen({ onRetry }: Props): ReactNode {
  const downloadAgain = (): void => {
    useStoredFamily.setState(NO_FAMILY);
    void eraseCache(() => true).finally(onRetry);
  };
  return (
    <Standalone>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your ticks and drafts are safe. If it happens again, download the diary afresh."
      >
        <Button label="Try again" onPress={onRetry} />
        <Button kind="secondary" label="Download afresh" onPress={downloadAgain} />
      </EmptyState>
    </Standalone>
  );
}
