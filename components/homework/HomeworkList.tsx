import type { ReactNode } from 'react';

import { PartialYearNote } from '@/components/diary/PartialYearNote';
import { ListBody } from '@/components/layout/Body';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { compareText, groupBy } from '@/core/collections';
import { dayHeading } from '@/core/rules/date-labels';
import { comingTests } from '@/core/rules/school-tests';
import type { SchoolTime } from '@/core/schedule/clock';
import { useDayDownload, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import type { ChildsList } from '@/hooks/use-homework';
import { useHomeworkGroups } from '@/hooks/use-homework-groups';
import { useNow } from '@/hooks/use-school-time';

import { ListSection, type Section } from './ListSection';

const NO_DAY = 'No next day to show';

/** The children under the day that each goes to school next. Any with none come last. */
function childSections(lists: ChildsList[], now: SchoolTime): Section[] {
  return [...groupBy(lists, ({ list }) => list?.coming?.date ?? NO_DAY)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([day, children]) => ({
      kind: 'children',
      title: day === NO_DAY ? day : dayHeading(day, now.date),
      students: children.map(({ student }) => student),
    }));
}

function testSections(lists: ChildsList[], now: SchoolTime): Section[] {
  const tests = lists
    .flatMap(({ student, diary }) =>
      diary ? comingTests(diary, now).map((test) => ({ ...test, student })) : [],
    )
    .sort((a, b) => compareText(a.entry.date, b.entry.date));
  return tests.length > 0 ? [{ kind: 'tests', title: 'Coming tests', tests }] : [];
}

type Props = { lists: ChildsList[] };

export function HomeworkList({ lists }: Props): ReactNode {
  const now = useNow();
  const download = useDayDownload(useStudent(), now.date);
  const hasWholeYear = useHasWholeYear(lists.map(({ student }) => student));
  const isEveryone = lists.length > 1;
  const groups = useHomeworkGroups(lists, isEveryone);
  if (lists.every(({ list }) => !list)) return <Pending what="the homework" {...download} />;

  const nothingDue = !isEveryone && groups.every(({ kind }) => kind !== 'pending') && (
    <EmptyState
      icon="checkmark-done"
      title="No homework due"
      message="New homework shows here as soon as a teacher sets it."
    />
  );
  return (
    <ListBody
      data={[
        ...(isEveryone ? childSections(lists, now) : []),
        ...testSections(lists, now),
        ...groups,
      ]}
      keyOf={({ kind, title }) => kind + title}
      renderRow={(section) => <ListSection section={section} namesChild={isEveryone} />}
      header={hasWholeYear ? nothingDue || null : <PartialYearNote />}
      firstRows={isEveryone ? 1 : 2}
    />
  );
}
