import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** True from the first time that the screen is in view. */
export function useHasBeenOpen(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenOpen, setHasBeenOpen] = useState(isFocused);
  if (isFocused && !hasBeenOpen) setHasBeenOpen(true);
  return hasBeenOpen;
}
