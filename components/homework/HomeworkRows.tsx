import { Fragment, type ReactNode } from 'react';

import { Rule } from '@/components/ui/Rule';
import { homeworkId } from '@/core/rules/homework';
import type { ChildsHomework } from '@/hooks/use-homework';

import { HomeworkRow, type RowSetting } from './HomeworkRow';

type Props = RowSetting & { items: ChildsHomework[] };

export function HomeworkRows({ items, child, under }: Props): ReactNode {
  return items.map(({ student, homework }, index) => (
    <Fragment key={`${student.id}/${homeworkId(homework)}`}>
      {index > 0 && <Rule />}
      <HomeworkRow student={student} homework={homework} child={child} under={under} />
    </Fragment>
  ));
}
