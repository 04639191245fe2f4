import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

import { Pending } from '@/components/ui/Pending';
import { Failure } from '@/src/services/failure';

/** A heavy component in a bundle of its own. Unlike `React.lazy`, a failed load can be tried again. */
export function onDemand<Props extends object>(
  what: string,
  importPart: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> & { preload: () => void } {
  const usePart = create<{ Part?: ComponentType<Props>; error?: Failure }>(() => ({}));
  const load = (): void => {
    if (usePart.getState().Part) return;
    usePart.setState({ error: undefined });
    importPart().then(
      ({ default: Part }) => usePart.setState({ Part }),
      () => usePart.setState({ error: new Failure('unreachable') }),
    );
  };

  function OnDemand(props: Props): ReactNode {
    const { Part, error } = usePart();
    useEffect(load, []);
    return Part ? <Part {...props} /> : <Pending what={what} error={error} retry={load} />;
  }
  return Object.assign(OnDemand, { preload: load });
}
