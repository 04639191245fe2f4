import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Sibling } from '@/core/rules/siblings';
import { childColors } from '@/src/theme/colors';

type Props = { student: Sibling; size: number };

export function Avatar({ student, size }: Props): ReactNode {
  const backgroundColor = childColors[student.colour % childColors.length];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text variant={size < 40 ? 'compact' : 'compactFigure'} color="onPrimary">
        {student.initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
