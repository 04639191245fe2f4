import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { useHasBeenOpen } from '@/hooks/use-has-been-open';
import { whenUndisturbed } from '@/src/state/touches';

type Props = { afterMs: number; children: ReactNode };

/** Builds a tab in the background soon after launch, or at once if it is opened before that. */
export function Prepared({ afterMs, children }: Props): ReactNode {
  const hasBeenOpen = useHasBeenOpen();
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const build = (): void => startTransition(() => setIsDue(true));
    return whenUndisturbed(build, afterMs);
  }, [afterMs]);

  return hasBeenOpen || isDue ? children : null;
}
