import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ColorRole } from '@/src/theme/colors';
import { space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';

/** Two columns, or one when the text is large. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

type Props = {
  label: string;
  figure: string | undefined;
  color?: ColorRole;
  onPress: () => void;
  children: ReactNode;
};

export function Tile({ label, figure, color, onPress, children }: Props): ReactNode {
  const textScale = useTextScale();
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: 130 * textScale }]}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={figure ? color : 'muted'}>
        {figure ?? '–'}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', gap: 2 },
});
