import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string };

export function UnreadMark({ label }: Props): ReactNode {
  return (
    <Row>
      <Icon name="ellipse" size={10} color="accent" />
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Row>
  );
}
