import type { MouseEvent, ReactNode } from 'react';

import { element } from './element';
import type { PressableProps } from './Pressable';

// A caret left in a text makes the browser search the whole page again for every later frame.
const dropCaret = (): void => getSelection()?.removeAllRanges();

/** A real button, so the browser handles the keyboard, and dims it with no render. */
export function Pressable({
  onPress,
  accessibilityHint,
  accessibilityState,
  ...rest
}: PressableProps): ReactNode {
  const onClick = (event: MouseEvent): void => {
    // As on a phone, only the innermost control answers.
    event.stopPropagation();
    onPress();
  };
  return element('view pressable', rest, { type: 'button', onClick, onFocus: dropCaret });
}
