import { Platform, type AccessibilityProps } from 'react-native';

import { joined } from '@/core/text/text';

/**
 * iOS has no tab role, so there a tab is a button that says what it is, as the system's own do.
 * `news` is read after the name on phones.
 */
export function tabRole(index: number, count: number, news?: string): AccessibilityProps {
  const isIos = Platform.OS === 'ios';
  const text = joined([news, isIos && `tab, ${index + 1} of ${count}`], ', ');
  return { role: isIos ? 'button' : 'tab', accessibilityValue: text ? { text } : undefined };
}
