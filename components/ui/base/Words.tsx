import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

export type WordsProps = Pick<
  TextProps,
  | 'style'
  | 'children'
  | 'role'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
>;

/** Text with no look of its own. */
export const Words: ComponentType<WordsProps> = Text;
