import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

type Props = { message: string | undefined };

/** An error beside what caused it. Phones do not read out an alert unasked, so it is announced too. */
export function Problem({ message }: Props): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="smallStrong" color="bad">
      {message}
    </Text>
  );
}
