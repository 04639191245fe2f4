import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

/** Marks its parent's corner as holding something unread. The parent says so in words. */
export function Dot({ style, ...rest }: ViewProps): ReactNode {
  return <View aria-hidden style={[useStyles().dot, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.bad,
  },
}));
