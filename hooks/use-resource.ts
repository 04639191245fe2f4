import { useQuery } from '@tanstack/react-query';

import type { Resource, Resources } from '@/src/services/student-api';
import { resourceQuery } from '@/src/state/query-client';
import type { Scope } from '@/src/state/scope';
import { checkStudent } from '@/src/state/sync';

import { useLastingError } from './use-lasting-error';

/** Draw from `data` whenever it is there. `error` matters only without it. */
export type Loadable<Data> = { data: Data | undefined; error: Error | null; retry: () => void };

/** Cached data at once. Only what is missing is fetched here; the sync keeps the rest current. */
export function useResource<Name extends Resource>(
  scope: Scope,
  name: Name,
): Loadable<Resources[Name]> {
  const query = resourceQuery(scope, name);
  // After a failure the sync tries again, or the user does. Another screen's mounting must not.
  const result = useQuery({ ...query, retryOnMount: false });
  const [error, forgetError] = useLastingError(query.queryKey, result);
  const retry = (): void => {
    void result.refetch();
    forgetError();
    void checkStudent(scope);
  };
  return { data: result.data, error, retry };
}
