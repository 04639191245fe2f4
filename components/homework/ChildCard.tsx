import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNotes } from '@/components/diary/DayNotes';
import { ChildSummary } from '@/components/students/ChildSummary';
import { SubjectChips } from '@/components/subjects/SubjectChips';
import { Card } from '@/components/ui/Card';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { testsLabel } from '@/core/rules/day-labels';
import { changeLabel } from '@/core/rules/lesson-labels';
import { lessonsOf } from '@/core/rules/page';
import { distinct, joined } from '@/core/text/text';
import { useComingDay } from '@/hooks/use-coming-day';
import type { LinkedStudent } from '@/src/state/family';
import { space } from '@/src/theme/spacing';

import { HomeworkRows } from './HomeworkRows';

type Props = { student: LinkedStudent };

/** All that one child needs for their next school day. */
export function ChildCard({ student }: Props): ReactNode {
  const { hours, page, work } = useComingDay(student);
  const changes = page ? joined(distinct(lessonsOf(page).map(changeLabel)), '\n') : '';
  return (
    <Card role="group" aria-label={student.shortName} style={styles.card}>
      <ChildSummary
        student={student}
        facts={joined([hours, page && testsLabel(page)])}
        work={work}
      />
      {page && <SubjectChips page={page} />}
      {changes !== '' && (
        <Text variant="small" color="info">
          {changes}
        </Text>
      )}
      {page && <DayNotes page={page} />}
      {work && work.length > 0 && (
        <View style={styles.work}>
          <Rule />
          <HomeworkRows
            items={work.map((homework) => ({ student, homework }))}
            child="spoken"
            under={page?.date}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  work: { marginBottom: -space.sm },
});
