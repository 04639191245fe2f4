import type { Requests } from '@/core/api/requests';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findThreads } from '../requests/threads';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';

/** Not cached: requests change without a load. */
export async function readRequests(caller: Caller, student: VisibleStudent): Promise<Answer> {
  const requests = await findThreads(caller, {
    accountId: caller.accountId,
    studentId: student.id,
  });
  return versionedAnswer<Requests>({ requests });
}
