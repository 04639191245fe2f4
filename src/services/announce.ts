import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that changed away from its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
