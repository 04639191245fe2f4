import type { ViewStyle } from 'react-native';

import type { ViewProps } from './base/View';

/** For what is drawn but must not be reached, such as the page beside the open one. */
export function inertProps(isInert: boolean): ViewProps {
  return { 'aria-hidden': isInert };
}

/** For a screen or page that is not in view. Phones skip those themselves. */
export const outOfSight: ViewStyle = {};

/** For a box whose size does not depend on what is in it. Only a browser needs telling. */
export const selfContained: ViewStyle = {};
