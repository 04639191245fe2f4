import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so that nothing moves against the user's wish. */
export const useReducedMotion = create<boolean>((set) => {
  const update = (isReduced: boolean): void => set(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return true;
});
