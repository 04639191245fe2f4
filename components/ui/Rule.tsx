import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/src/theme/themed-styles';

export function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.rule } }));
