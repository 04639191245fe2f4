import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/students/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { relativeDay } from '@/core/rules/date-labels';
import { subjectOf } from '@/core/rules/diary';
import { dueLabel, homeworkName } from '@/core/rules/homework';
import { joined } from '@/core/text/text';
import { useTickState, type ChildsHomework } from '@/hooks/use-homework';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';
import { row, space } from '@/src/theme/spacing';

import { TickBox } from './TickBox';

type Props = ChildsHomework & { namesChild?: boolean; showsDue?: boolean };

/** Homework away from its lesson. It opens the page where it was set. */
export function HomeworkRow({ student, homework, namesChild, showsDue }: Props): ReactNode {
  const open = useOpen();
  const today = useToday();
  const state = useTickState(student, homework);
  const isDone = state === 'done';
  const child = namesChild && student.shortName;

  return (
    <View style={styles.row}>
      <TickBox
        student={student}
        homework={homework}
        label={joined([child, homeworkName(homework)], ', ')}
        isDone={isDone}
      />
      <Touchable
        onPress={() =>
          open.diary('Diary', { date: homework.date, entry: homework.id, student: student.id })
        }
        style={styles.link}
      >
        <View style={styles.words}>
          <Row>
            <Text variant="strong">{subjectOf(homework)}</Text>
            {state === 'updated' && <Tag tone="info" label="Updated" />}
          </Row>
          <Text numberOfLines={4} color={isDone ? 'muted' : 'secondary'} struck={isDone}>
            {homework.homework}
          </Text>
          <Text variant="small" color="muted">
            {joined([
              child,
              `set ${relativeDay(homework.date, today)}`,
              showsDue && dueLabel(homework, today),
            ])}
          </Text>
        </View>
        {namesChild ? (
          <Avatar student={student} size={28} />
        ) : (
          <Icon name="chevron-forward" size={16} color="muted" />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -10, paddingVertical: 6 },
  link: { ...row, flex: 1, gap: space.sm },
  words: { flex: 1 },
});
