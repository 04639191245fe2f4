import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useStaleness } from '@/hooks/use-connection';
import type { Scope } from '@/src/state/scope';

type Props = { student: Scope };

/** Where several children share a screen, one whose refresh failed must not pass for current. */
export function StaleMark({ student }: Props): ReactNode {
  const staleness = useStaleness(student);
  if (!staleness) return null;
  return (
    <Text variant="captionStrong" color="warning">
      {staleness}
    </Text>
  );
}
