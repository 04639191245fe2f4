import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChildSummary } from '@/components/students/ChildSummary';
import { Card } from '@/components/ui/Card';
import { Rule } from '@/components/ui/Rule';
import { Touchable } from '@/components/ui/Touchable';
import { comingDay } from '@/core/rules/date-labels';
import { testsLabel } from '@/core/rules/day-labels';
import { capitalised, joined } from '@/core/text/text';
import { useComingDay } from '@/hooks/use-coming-day';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';
import type { LinkedStudent } from '@/src/state/family';

function SiblingLine({ student }: { student: LinkedStudent }): ReactNode {
  const open = useOpen();
  const today = useToday();
  const { hours, page, work } = useComingDay(student);
  const facts = page
    ? joined([`${capitalised(comingDay(page.date, today))} ${hours}`, testsLabel(page)])
    : hours;
  return (
    <Touchable onPress={() => open.diary('Homework', { who: 'everyone' })} style={styles.line}>
      <ChildSummary student={student} facts={facts} work={work} />
    </Touchable>
  );
}

/** The other children's next school day, a line each. */
export function SiblingLines(): ReactNode {
  const active = useStudent();
  const siblings = useFamily().students.filter(({ id }) => id !== active.id);
  if (siblings.length === 0) return null;
  return (
    <Card role="group" aria-label="Siblings" style={styles.card}>
      {siblings.map((student, index) => (
        <Fragment key={student.id}>
          {index > 0 && <Rule />}
          <SiblingLine student={student} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  line: { paddingVertical: 7 },
});
