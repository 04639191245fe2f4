import type { ReactNode } from 'react';

import { element } from './element';
import type { ViewProps } from './View';

export function View({ accessible, onAccessibilityEscape, ...rest }: ViewProps): ReactNode {
  return element('view', rest);
}
