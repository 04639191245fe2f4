import type { ReactNode } from 'react';

import { element } from './element';
import type { WordsProps } from './Words';

/** A browser scales text by `rem` (see `text-scale.web.ts`). */
export function Words({
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: WordsProps): ReactNode {
  const classes = selectable ? 'words selectable' : 'words';
  if (!numberOfLines) return element(classes, rest, { dir: 'auto' });
  return element(`${classes} clamped`, rest, { dir: 'auto' }, { WebkitLineClamp: numberOfLines });
}
