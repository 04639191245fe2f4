import { failureCode } from '@/src/services/failure';
import { sendReplyRead } from '@/src/services/requests-api';
import { sendRemarkRead } from '@/src/services/student-api';

import { forgetNotices } from './banner';
import { readsFrom1 } from './migrations/stores';
import { amendResource } from './query-client';
import { scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** `seen` is the remark's version or the reply's id, so that whatever came later stays unread. */
export type Read = { kind: 'remark' | 'reply'; itemId: string; seen?: string };

/** By student, what was read here but the server has not heard of yet. */
export const useUnsentReads = stored<Record<string, Read[]>>(
  'unsent-reads',
  {},
  { version: 2, migrate: readsFrom1 },
);

export function covers(read: Read, { kind, itemId, seen }: Read): boolean {
  return read.kind === kind && read.itemId === itemId && (read.seen ?? seen) === seen;
}

function unsentReads(scope: Scope): Read[] {
  return useUnsentReads.getState()[scopeKey(scope)] ?? [];
}

export function noteRead(scope: Scope, read: Read): void {
  useUnsentReads.setState({ [scopeKey(scope)]: [...unsentReads(scope), read] });
  forgetNotices((notice) => notice.kind === read.kind && notice.itemId === read.itemId);
}

function markCached(scope: Scope, { kind, itemId, seen }: Read): Promise<void> {
  if (kind === 'reply') {
    return amendResource(scope, 'requests', ({ requests }) => ({
      requests: requests.map((held) =>
        held.unreadReplyId === seen ? { ...held, unreadReplyId: null } : held,
      ),
    }));
  }
  const readAt = new Date().toISOString();
  return amendResource(scope, 'remarks', ({ remarks }) => ({
    remarks: remarks.map((held) =>
      held.id === itemId && held.version === seen ? { ...held, readAt } : held,
    ),
  }));
}

export async function sendUnsentReads(scope: Scope, signal: AbortSignal): Promise<void> {
  for (const read of unsentReads(scope)) {
    const send = read.kind === 'reply' ? sendReplyRead : sendRemarkRead;
    await send(scope.id, read.itemId, read.seen).catch((error: unknown) => {
      if (failureCode(error) !== 'not_found') throw error;
    });
    if (signal.aborted) return;
    await markCached(scope, read);
    useUnsentReads.setState({
      [scopeKey(scope)]: unsentReads(scope).filter((held) => !covers(read, held)),
    });
  }
}
