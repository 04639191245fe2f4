import { countLeft } from '@/core/rules/ticks';
import { joined } from '@/core/text/text';
import type { ChildsList } from '@/hooks/use-homework';
import { marksOf, useMarks } from '@/src/state/marks';

type Props = { whose: string; lists: ChildsList[] };

/** "Everyone • 9 to do". A component of its own, so that a tick does not render the screen. */
export function ToDoLabel({ whose, lists }: Props): string {
  const left = useMarks((marks) =>
    lists.reduce(
      (sum, { student, list }) =>
        sum + countLeft(list?.pending ?? [], marksOf(marks, student).ticks),
      0,
    ),
  );
  return joined([whose, lists.every(({ list }) => list) && `${left} to do`]);
}
