import { useEffect, useState } from 'react';

import { finishLaunch } from '@/src/state/launch';

const FIRST_SCREEN_MS = 200;

/** True once the first screen has had its turn, and every child's stored year is back in memory. */
export function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const settle = (): void => void finishLaunch().then(() => setHasSettled(true));
    const timer = setTimeout(settle, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}
