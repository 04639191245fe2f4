import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/use-connection';
import { useStudent } from '@/hooks/use-family';

type Props = { label: string; kind?: 'secondary'; busy: boolean; onPress: () => void };

export function SendButton(props: Props): ReactNode {
  const isOffline = useIsOffline(useStudent());
  return (
    <>
      {isOffline && (
        <Text variant="smallPinned" color="muted" centered>
          Sending needs a connection. Your draft is kept.
        </Text>
      )}
      <Button {...props} disabled={isOffline} />
    </>
  );
}
