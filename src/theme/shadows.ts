import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';

export function softShadow(colors: Colors): ViewStyle {
  return { boxShadow: `0 3px 8px ${colors.shadow}` };
}
