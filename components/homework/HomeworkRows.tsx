import { Fragment, type ReactNode } from 'react';

import { Rule } from '@/components/ui/Rule';
import type { ChildsHomework } from '@/hooks/use-homework';

import { HomeworkRow } from './HomeworkRow';

type Props = { items: ChildsHomework[]; namesChild?: boolean; showsDue?: boolean };

export function HomeworkRows({ items, namesChild, showsDue }: Props): ReactNode {
  return items.map(({ student, homework }, index) => (
    <Fragment key={`${student.id}/${homework.id}`}>
      {index > 0 && <Rule />}
      <HomeworkRow
        student={student}
        homework={homework}
        namesChild={namesChild}
        showsDue={showsDue}
      />
    </Fragment>
  ));
}
