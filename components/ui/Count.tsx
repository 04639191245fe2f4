import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Text } from './Text';

type Props = { count: number | undefined; style?: StyleProp<ViewStyle> };

/** A gold figure on a control, whose own name says it too. Nothing shows for none. */
export function Count({ count, style }: Props): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <Text variant="compact" color="onPrimary">
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
