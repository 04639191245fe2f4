import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/theme';

type Props = Omit<ActivityIndicatorProps, 'color'> & { color: ColorRole };

export function Spinner({ color, ...rest }: Props): ReactNode {
  return <ActivityIndicator color={useTheme().colors[color]} {...rest} />;
}
