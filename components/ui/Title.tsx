import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

type Props = { eyebrow: ReactNode; title: string; small?: boolean; style: ViewProps['style'] };

export function Title({ eyebrow, title, small, style }: Props): ReactNode {
  return (
    <View style={style}>
      <Text variant="label" color="accent">
        {eyebrow}
      </Text>
      <Text variant={small ? 'subtitle' : 'title'} role="heading" aria-level={1}>
        {title}
      </Text>
    </View>
  );
}
