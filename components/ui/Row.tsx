import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { row, space } from '@/src/theme/spacing';

type Props = ViewProps & { spread?: boolean; centered?: boolean };

/** Things side by side that move to the next line when text is large. */
export function Row({ spread, centered, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[styles.row, spread && styles.spread, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...row, flexWrap: 'wrap', maxWidth: '100%', columnGap: space.sm, rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
});
