import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SchoolText } from '@/components/ui/SchoolText';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { dueLabel, homeworkName, type Homework } from '@/core/rules/homework';
import { useStudent } from '@/hooks/use-family';
import { useTickState } from '@/hooks/use-homework';
import { useToday } from '@/hooks/use-school-time';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { TickBox } from './TickBox';

type Props = { homework: Homework };

/** Homework under the lesson that set it. */
export function HomeworkNote({ homework }: Props): ReactNode {
  const styles = useStyles();
  const student = useStudent();
  const today = useToday();
  const state = useTickState(student, homework);
  const isDone = state === 'done';
  return (
    <View style={styles.note}>
      <TickBox
        student={student}
        homework={homework}
        label={homeworkName(homework)}
        isDone={isDone}
      />
      <View style={styles.words}>
        <SchoolText text={homework.homework} color={isDone ? 'muted' : 'text'} struck={isDone} />
        <Row>
          <Text variant="captionStrong" color="accent">
            {`Homework • ${dueLabel(homework, today)}`}
          </Text>
          {state === 'updated' && <Tag tone="info" label="Updated" />}
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    marginTop: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.sm,
    borderRadius: space.md,
    backgroundColor: colors.note,
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: 3 },
}));
