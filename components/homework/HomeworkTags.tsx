import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { TickState } from '@/core/rules/ticks';
import { useWasAway, type ChildsHomework } from '@/hooks/use-homework';

type Props = ChildsHomework & { state: TickState };

export function HomeworkTags({ student, homework, state }: Props): ReactNode {
  const wasAway = useWasAway(student, homework);
  return (
    <>
      {state === 'updated' && <Tag tone="info" label="Updated" />}
      {wasAway && <Tag tone="info" label="Set while away" />}
    </>
  );
}
