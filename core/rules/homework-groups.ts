import type { SchoolDate } from '@/core/api/common';
import { compareText, groupBy } from '@/core/collections';

import { dayHeading } from './date-labels';
import type { Homework } from './homework';
import type { HomeworkList } from './homework-list';
import { tickState, type Ticks } from './ticks';

export type HomeworkGroup<Child> = {
  kind: 'pending' | 'missed' | 'earlier';
  title: string;
  items: { student: Child; homework: Homework }[];
};

type ChildsList<Child> = Pick<HomeworkList, 'pending' | 'past'> & {
  student: Child;
  /** Of the past work, what is to be pointed out. */
  missed: Homework[];
};

/** A family that has ticked none of this child's recent work does not use ticks, and is not nagged. */
export function usesTicks({ pending, past }: HomeworkList, ticks: Ticks): boolean {
  return [...pending, ...past].some((homework) => tickState(homework, ticks) !== 'open');
}

/** The Homework screen's groups, for one child or several. */
export function groupHomework<Child>(
  lists: ChildsList<Child>[],
  today: SchoolDate,
): HomeworkGroup<Child>[] {
  type Group = HomeworkGroup<Child>;
  const lastDay = ({ due, setOn }: Homework): SchoolDate => due ?? setOn;
  const itemsOf = (pick: (list: ChildsList<Child>) => Homework[], order = 1): Group['items'] =>
    lists
      .flatMap((list) => pick(list).map((homework) => ({ student: list.student, homework })))
      .sort((a, b) => order * compareText(lastDay(a.homework), lastDay(b.homework)));

  const dated = itemsOf(({ pending }) => pending.filter(({ due }) => due));
  const groups: Group[] = [
    ...[...groupBy(dated, ({ homework }) => lastDay(homework))].map(([due, items]): Group => ({
      kind: 'pending',
      title: dayHeading(due, today),
      items,
    })),
    {
      kind: 'pending',
      title: 'No due date',
      items: itemsOf(({ pending }) => pending.filter(({ due }) => !due)),
    },
    { kind: 'missed', title: 'Not ticked', items: itemsOf(({ missed }) => missed, -1) },
    {
      kind: 'earlier',
      title: 'Earlier',
      items: itemsOf(
        ({ past, missed }) => past.filter((homework) => !missed.includes(homework)),
        -1,
      ),
    },
  ];
  return groups.filter(({ items }) => items.length > 0);
}
