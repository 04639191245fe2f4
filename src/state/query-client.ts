import { hashKey, QueryClient } from '@tanstack/react-query';

import { fetchResource, type Resource, type Resources } from '@/src/services/student-api';

import { studentKey, type Scope, type StudentKey } from './scope';
import { betweenTaps } from './touches';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Data never expires: the sync decides what is out of date. A failure is shown, not retried.
    queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function resourceQuery<Name extends Resource>(
  scope: Scope,
  name: Name,
): { queryKey: StudentKey; queryFn: () => Promise<Resources[Name]> } {
  const queryKey = studentKey(scope, name);
  const isShown = (): boolean =>
    Boolean(queryClient.getQueryCache().get(hashKey(queryKey))?.getObserversCount());
  return {
    queryKey,
    queryFn: async () => {
      const answer = await fetchResource(scope.id, name);
      // Taking an answer in means storing it and drawing again.
      await betweenTaps(isShown);
      return answer;
    },
  };
}

/** Shows a write's result at once. The blank version has the next sync fetch the server's own. */
export async function amendResource<Name extends Resource>(
  scope: Scope,
  name: Name,
  amend: (held: Resources[Name]) => Partial<Resources[Name]>,
): Promise<void> {
  const queryKey = studentKey(scope, name);
  if (!queryClient.getQueryData(queryKey)) return;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Resources[Name]>(
    queryKey,
    (held) => held && { ...held, ...amend(held), version: '' },
  );
}
