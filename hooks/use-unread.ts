import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Remark } from '@/core/api/remarks';
import type { OwnRequest } from '@/core/api/requests';
import { counted, joined } from '@/core/text/text';
import { covers, noteRead, useUnsentReads, type Read } from '@/src/state/reads';
import { scopeKey, type Scope } from '@/src/state/scope';
import { refreshStudent } from '@/src/state/sync';

import { useIsInForeground } from './use-foreground';
import { useRemarks } from './use-remarks';
import { useResource } from './use-resource';

type Item = Remark | OwnRequest;

/** What opening the item would tell the server. Undefined if the server has it as read. */
function readOf(item: Item): Read | undefined {
  const itemId = item.id;
  if ('readAt' in item)
    return item.readAt ? undefined : { kind: 'remark', itemId, seen: item.version };
  return item.unreadReplyId ? { kind: 'reply', itemId, seen: item.unreadReplyId } : undefined;
}

/** Counts an item as read from the moment it was opened here, also with no signal. */
export function useUnreadTest(scope: Scope): (item: Item) => boolean {
  const unsent = useUnsentReads((reads) => reads[scopeKey(scope)]);
  return (item) => {
    const read = readOf(item);
    return read !== undefined && !unsent?.some((held) => covers(held, read));
  };
}

type Unread = {
  remarks: number;
  replies: number;
  /** "2 new remarks • 1 new reply". Empty if all is read. */
  label: string;
};

export function useUnread(scope: Scope): Unread {
  const isUnread = useUnreadTest(scope);
  const remarks = useRemarks(scope).data?.filter(isUnread).length ?? 0;
  const replies = useResource(scope, 'requests').data?.requests.filter(isUnread).length ?? 0;
  const label = joined([
    remarks > 0 && counted(remarks, 'new remark'),
    replies > 0 && `${replies} new ${replies === 1 ? 'reply' : 'replies'}`,
  ]);
  return { remarks, replies, label };
}

/** Marks the item read, but only while its screen is the one in view. */
export function useReading(scope: Scope, item: Item | undefined): void {
  const isUnread = useUnreadTest(scope);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const unread = isFocused && isInForeground && item && isUnread(item) ? item : undefined;
  useEffect(() => {
    const read = unread && readOf(unread);
    if (!read) return;
    noteRead(scope, read);
    void refreshStudent(scope);
  }, [scope, unread]);
}
