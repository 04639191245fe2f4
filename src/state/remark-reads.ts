import { distinct } from '@/core/text/text';
import { failureCode } from '@/src/services/failure';
import { sendRemarkRead } from '@/src/services/student-api';

import { amendResource } from './query-client';
import { scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** By student, the remarks that were read here but that the server has not heard of yet. */
export const useUnsentReads = stored<Record<string, string[]>>('unsent-reads', {});

function unsentReads(scope: Scope): string[] {
  return useUnsentReads.getState()[scopeKey(scope)] ?? [];
}

export function noteRead(scope: Scope, remarkId: string): void {
  useUnsentReads.setState({ [scopeKey(scope)]: distinct([...unsentReads(scope), remarkId]) });
}

export async function sendUnsentReads(scope: Scope, signal: AbortSignal): Promise<void> {
  for (const remarkId of unsentReads(scope)) {
    await sendRemarkRead(scope.id, remarkId).catch((error: unknown) => {
      if (failureCode(error) !== 'not_found') throw error;
    });
    if (signal.aborted) return;
    const readAt = new Date().toISOString();
    await amendResource(scope, 'remarks', ({ remarks }) => ({
      remarks: remarks.map((remark) => (remark.id === remarkId ? { ...remark, readAt } : remark)),
    }));
    useUnsentReads.setState({
      [scopeKey(scope)]: unsentReads(scope).filter((id) => id !== remarkId),
    });
  }
}
