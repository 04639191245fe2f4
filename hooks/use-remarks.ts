import type { Remark } from '@/core/api/remarks';
import { remarksSoFar } from '@/core/rules/remarks';
import type { Scope } from '@/src/state/scope';

import { useFamily } from './use-family';
import { useResource, type Loadable } from './use-resource';
import { useToday } from './use-school-time';

/** Newest first. One that is dated ahead is on the phone already, and joins them on its day. */
export function useRemarks(scope: Scope): Loadable<Remark[]> {
  const { utcOffsets } = useFamily().school;
  const today = useToday();
  const { data, error, retry } = useResource(scope, 'remarks');
  return { data: data && remarksSoFar(data.remarks, today, utcOffsets), error, retry };
}
