import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

/**
 * A route's params with a setter that shows at once. The navigator, which renders all its screens'
 * frames and writes the browser's history for any change, is told after the paint.
 */
export function useQuickParams<Params extends object>(
  params: Params | undefined,
  setParams: (params: Params) => void,
): [Params | undefined, (params: Params) => void] {
  const [latest, setLatest] = useState<{ from: Params | undefined; to: Params }>();
  // Params that arrive from elsewhere meanwhile, as by a link, win.
  const pending = latest?.from === params ? latest : undefined;
  if (latest && !pending) setLatest(undefined);
  const painted = useDeferredValue(pending);

  const tellNavigator = useEffectEvent(setParams);
  useEffect(() => {
    if (pending && painted === pending) tellNavigator(pending.to);
  }, [pending, painted]);

  // Through a ref, so that the setter stays the same and pages that hold it need not render again.
  const current = useRef(params);
  useLayoutEffect(() => {
    current.current = params;
  });
  const change = (to: Params): void => setLatest({ from: current.current, to });

  return [pending?.to ?? params, change];
}
