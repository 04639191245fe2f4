import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

const AFTER_LAUNCH_MS = 400;

type Props = { children: ReactNode };

/** Builds a tab in the background soon after launch, or at once if it is opened before that. */
export function Prepared({ children }: Props): ReactNode {
  const [isWanted, setIsWanted] = useState(false);
  if (useIsFocused() && !isWanted) setIsWanted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsWanted(true)), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);

  return isWanted ? children : null;
}
