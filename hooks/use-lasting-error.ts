import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * A query with no data forgets its error whenever it is tried again. This keeps the error until
 * there is a result, so that a try in the background moves nothing on the screen.
 */
export function useLastingError(
  queryKey: readonly unknown[],
  { error, isPending }: UseQueryResult,
): [error: Error | null, forget: () => void] {
  const key = JSON.stringify(queryKey);
  const [last, setLast] = useState({ key, error });
  const lasting = isPending && last.key === key ? last.error : error;
  if (lasting !== last.error) setLast({ key, error: lasting });
  return [lasting, () => setLast({ key, error: null })];
}
