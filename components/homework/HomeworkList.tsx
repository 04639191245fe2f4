import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PartialYearNote } from '@/components/diary/PartialYearNote';
import { ListBody } from '@/components/layout/Body';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { EmptyState } from '@/components/ui/EmptyState';
import { Label } from '@/components/ui/Label';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { groupHomework } from '@/core/rules/homework';
import { useDayDownload, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useListedHomework, type ChildsHomework } from '@/hooks/use-homework';
import { useToday } from '@/hooks/use-school-time';
import type { LinkedStudent } from '@/src/state/family';

import { HomeworkRows } from './HomeworkRows';

const EARLIER = 'Earlier';

type GroupProps = { title: string; items: ChildsHomework[]; namesChild: boolean };

function Group({ title, items, namesChild }: GroupProps): ReactNode {
  const rows = <HomeworkRows items={items} namesChild={namesChild} showsDue={title === EARLIER} />;
  if (title !== EARLIER) {
    return (
      <Card role="group" aria-label={title} style={styles.group}>
        <Label>{title}</Label>
        {rows}
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={title} style={styles.folded}>
      <Disclosure
        summary={
          <>
            <Label role={undefined} aria-level={undefined} fill>
              {title}
            </Label>
            <Text variant="small" color="muted">
              {items.length}
            </Text>
          </>
        }
      >
        {rows}
      </Disclosure>
    </Card>
  );
}

type Props = { students: LinkedStudent[] };

export function HomeworkList({ students }: Props): ReactNode {
  const today = useToday();
  const download = useDayDownload(useStudent(), today);
  const hasWholeYear = useHasWholeYear(students);
  const { current, earlier } = groupHomework(useListedHomework(students), today);
  const groups = earlier.length > 0 ? [...current, { title: EARLIER, items: earlier }] : current;
  if (!download.data && groups.length === 0) return <Pending what="the homework" {...download} />;

  const nothingDue = current.length === 0 && (
    <EmptyState
      icon="checkmark-done"
      title="No homework due"
      message="New homework shows here as soon as a teacher sets it."
    />
  );
  return (
    <ListBody
      data={groups}
      keyOf={({ title }) => title}
      renderRow={(item) => <Group {...item} namesChild={students.length > 1} />}
      header={hasWholeYear ? nothingDue || null : <PartialYearNote />}
      firstRows={2}
    />
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: 6 },
  folded: { paddingVertical: 2 },
});
