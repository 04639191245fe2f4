import type { ComponentType } from 'react';
import { View as NativeView, type ViewProps as NativeProps } from 'react-native';

/** What both twins honour, `aria-*` aside. To measure a view or drag it, use React Native's own. */
export type ViewProps = Pick<
  NativeProps,
  'style' | 'children' | 'role' | 'aria-hidden' | 'testID' | 'accessible' | 'onAccessibilityEscape'
>;

export const View: ComponentType<ViewProps> = NativeView;
