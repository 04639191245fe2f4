import type { ViewStyle } from 'react-native';

import type { ViewProps } from './base/View';

/** For what is drawn but must not be reached, such as the page beside the open one. */
export function inertProps(isInert: boolean): ViewProps {
  return { 'aria-hidden': isInert };
}

/** For a screen behind the open one. Phones detach those themselves. */
export const outOfSight: ViewStyle = {};

export const selfContained: ViewStyle = {};
