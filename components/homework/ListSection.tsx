import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Label } from '@/components/ui/Label';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import type { HomeworkGroup } from '@/core/rules/homework-groups';
import type { ComingTest } from '@/core/rules/school-tests';
import type { LinkedStudent } from '@/src/state/family';
import { space } from '@/src/theme/spacing';

import { ChildCard } from './ChildCard';
import { HomeworkRows } from './HomeworkRows';
import { TestRow } from './TestRow';

export type Section =
  | HomeworkGroup<LinkedStudent>
  | { kind: 'children'; title: string; students: LinkedStudent[] }
  | { kind: 'tests'; title: string; tests: (ComingTest & { student: LinkedStudent })[] };

type Props = { section: Section; namesChild: boolean };

function Rows({ section, namesChild }: Props): ReactNode {
  if (section.kind === 'children') {
    return section.students.map((student) => <ChildCard key={student.id} student={student} />);
  }
  if (section.kind === 'tests') {
    return section.tests.map((test, index) => (
      <Fragment key={`${test.student.id}/${test.entry.id}`}>
        {index > 0 && <Rule />}
        <TestRow {...test} namesChild={namesChild} />
      </Fragment>
    ));
  }
  const { kind, items } = section;
  const under = kind === 'pending' ? items[0]?.homework.due : undefined;
  return <HomeworkRows items={items} child={namesChild ? 'shown' : undefined} under={under} />;
}

export function ListSection({ section, namesChild }: Props): ReactNode {
  const rows = <Rows section={section} namesChild={namesChild} />;
  if (section.kind === 'earlier') {
    const summary = (
      <>
        <Label role={undefined} aria-level={undefined} fill>
          {section.title}
        </Label>
        <Text variant="small" color="muted">
          {section.items.length}
        </Text>
      </>
    );
    return (
      <Card role="group" aria-label={section.title} style={styles.card}>
        <Disclosure summary={summary}>{rows}</Disclosure>
      </Card>
    );
  }
  return (
    <View role="group" aria-label={section.title} style={styles.section}>
      <Label style={styles.title}>{section.title}</Label>
      {section.kind === 'children' ? rows : <Card style={styles.card}>{rows}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  card: { gap: 0, paddingVertical: 2 },
});
