import { useQuery } from '@tanstack/react-query';

import { sendRevocation, useRevocations } from '@/src/state/revocations';

import { useIsOnline } from './use-connection';
import { useIsInForeground } from './use-foreground';

const RETRY_MS = 15_000;

/** Tells the server of each sign-out that it has missed, as soon as it can be reached. */
export function useRevocation(): void {
  const hash = useRevocations(({ tokenHashes }) => tokenHashes[0] ?? '');
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useQuery({
    queryKey: ['revocation', hash],
    queryFn: () => sendRevocation(hash),
    enabled: hash !== '' && isOnline && isInForeground,
    refetchInterval: RETRY_MS,
    notifyOnChangeProps: [],
  });
}
