import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { groupHomework, usesTicks, type HomeworkGroup } from '@/core/rules/homework-groups';
import { tickState } from '@/core/rules/ticks';
import type { LinkedStudent } from '@/src/state/family';
import { currentMarks, marksOf, useMarks } from '@/src/state/marks';

import type { ChildsList } from './use-homework';
import { useToday } from './use-school-time';

/** `afterComingDay` leaves out what the children's own cards show. */
export function useHomeworkGroups(
  lists: ChildsList[],
  afterComingDay: boolean,
): HomeworkGroup<LinkedStudent>[] {
  const today = useToday();
  // As they were when the list opened, so that a row does not leave from under the finger that ticks it.
  const [opening] = useState(currentMarks);
  const ticking = useMarks(
    useShallow((marks) =>
      lists.map(({ student, list }) => list && usesTicks(list, marksOf(marks, student).ticks)),
    ),
  );

  return groupHomework(
    lists.flatMap(({ student, list }, i) => {
      if (!list) return [];
      const { pending, past, coming } = list;
      const { ticks } = marksOf(opening, student);
      return {
        student,
        pending: afterComingDay ? pending.filter((work) => !coming?.work.includes(work)) : pending,
        past,
        missed: ticking[i] ? past.filter((work) => tickState(work, ticks) !== 'done') : [],
      };
    }),
    today,
  );
}
