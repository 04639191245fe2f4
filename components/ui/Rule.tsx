import type { ReactNode } from 'react';

import { themedStyles } from '@/src/theme/themed-styles';

import { View } from './base/View';

export function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
}

const useStyles = themedStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.rule } }));
