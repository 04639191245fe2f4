import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // Some phones have no motor, and a tick is no less a tick.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
