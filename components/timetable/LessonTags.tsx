import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { isCancelled, isRetimed, type PageLesson } from '@/core/rules/page-lesson';
import type { BellState } from '@/core/schedule/bells';

/** `namesRoom` is for where no line of details says what the new room is. */
type Props = { item: PageLesson; bell?: BellState; namesRoom?: boolean };

export function TestTag(): ReactNode {
  return <Tag tone="warning" icon="flag" label="Test" />;
}

export function LessonTags({ item, bell, namesRoom }: Props): ReactNode {
  const { subject, teacher, room, isTest } = item;
  if (isCancelled(item)) return <Tag tone="bad" label="Cancelled" />;
  const newRoom = room?.isChanged ? room.value : undefined;
  return (
    <>
      {isTest && <TestTag />}
      {(subject.isChanged || teacher?.isChanged) && <Tag tone="info" label="Cover" />}
      {(isRetimed(item) || (newRoom && !namesRoom)) && <Tag tone="info" label="Moved" />}
      {newRoom && namesRoom && (
        <Tag tone="info" label={/^\d/.test(newRoom) ? `Room ${newRoom}` : newRoom} />
      )}
      {bell === 'now' && <Tag tone="good" label="Now" />}
      {bell === 'next' && <Tag tone="info" label="Next" />}
    </>
  );
}
