import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectName } from '@/components/subjects/SubjectName';
import { TestTag } from '@/components/timetable/LessonTags';
import { Icon } from '@/components/ui/Icon';
import { Preview } from '@/components/ui/Preview';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dayHeading, shortDate } from '@/core/rules/date-labels';
import { subjectOf } from '@/core/rules/diary';
import type { ComingTest } from '@/core/rules/school-tests';
import { joined } from '@/core/text/text';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';
import type { LinkedStudent } from '@/src/state/family';
import { row, space } from '@/src/theme/spacing';

type Props = ComingTest & { student: LinkedStudent; namesChild: boolean };

/** A coming test. It opens the topics to revise. */
export function TestRow({ student, entry, hue, isCancelled, namesChild }: Props): ReactNode {
  const open = useOpen();
  const today = useToday();
  return (
    <Touchable
      onPress={() => open.diary('Test', { id: entry.id, student: student.id })}
      style={styles.row}
    >
      <View style={styles.words}>
        <Row>
          <SubjectName name={subjectOf(entry)} hue={hue} />
          <TestTag />
        </Row>
        {entry.topic !== '' && <Preview>{entry.topic}</Preview>}
        <Text variant="small" color="muted">
          {joined([
            namesChild && student.shortName,
            dayHeading(entry.date, today, shortDate),
            isCancelled && 'lesson cancelled',
          ])}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.sm, paddingVertical: 10 },
  words: { flex: 1 },
});
