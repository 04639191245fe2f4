import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { Homework } from '@/core/rules/homework';
import { useHasWholeYear } from '@/hooks/use-diary';
import { useCountLeft } from '@/hooks/use-homework';
import type { LinkedStudent } from '@/src/state/family';

type Props = { student: LinkedStudent; work: Homework[] };

export function WorkLeft({ student, work }: Props): ReactNode {
  const left = useCountLeft(student, work);
  const hasWholeYear = useHasWholeYear([student]);
  if (left) return <Tag tone="warning" label={`${left} left`} />;
  // "All done" is a promise that part of a year cannot make.
  if (!hasWholeYear) return <Tag label="Not downloaded yet" />;
  return work.length > 0 ? (
    <Tag tone="good" icon="checkmark" label="All done" />
  ) : (
    <Tag tone="good" label="Nothing due" />
  );
}
