import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/src/theme/text-scale';
import { useTheme } from '@/src/theme/theme';

const SQUARE = 9;
const LINE = 21;

/** `children` is text that follows the name on its line. */
type Props = { name: string; hue: number; struck?: boolean; children?: ReactNode };

export function SubjectName({ name, hue, struck, children }: Props): ReactNode {
  const ink = useTheme().hues[hue]?.ink;
  const marginTop = (LINE * useTextScale() - SQUARE) / 2;
  return (
    <View style={styles.subject}>
      <View style={[styles.square, { marginTop, backgroundColor: ink }]} />
      <Text variant="strong" struck={struck} shrink style={{ color: ink }}>
        {name}
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  subject: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  square: { width: SQUARE, height: SQUARE, borderRadius: 3 },
});
