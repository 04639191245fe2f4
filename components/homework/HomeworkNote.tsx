import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SchoolText } from '@/components/ui/SchoolText';
import { Text } from '@/components/ui/Text';
import type { Homework } from '@/core/rules/homework';
import { dueLabel, setLabel } from '@/core/rules/homework-labels';
import { useStudent } from '@/hooks/use-family';
import { useTickState } from '@/hooks/use-homework';
import { useToday } from '@/hooks/use-school-time';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { HomeworkTags } from './HomeworkTags';
import { TickBox } from './TickBox';

type Props = { homework: Homework; isDueHere: boolean };

/** Homework on the page: tinted under the lesson that sets it, and outlined under the one it is for. */
export function HomeworkNote({ homework, isDueHere }: Props): ReactNode {
  const styles = useStyles();
  const student = useStudent();
  const today = useToday();
  const state = useTickState(student, homework);
  const isDone = state === 'done';
  return (
    <View style={[styles.note, isDueHere ? styles.due : styles.set]}>
      <TickBox student={student} homework={homework} isDone={isDone} />
      <View style={styles.words}>
        <SchoolText text={homework.text} color={isDone ? 'muted' : 'text'} struck={isDone} />
        <Row>
          <Text variant="captionStrong" color="accent">
            {isDueHere
              ? `Due in this lesson • ${setLabel(homework, today)}`
              : `Homework • ${dueLabel(homework, today)}`}
          </Text>
          <HomeworkTags student={student} homework={homework} state={state} />
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    marginTop: 3,
    paddingLeft: 9,
    paddingRight: 6,
    borderRadius: space.md,
    borderWidth: 1,
  },
  set: { borderColor: colors.note, backgroundColor: colors.note },
  due: { borderStyle: 'dashed', borderColor: colors.controlEdge },
  words: { flex: 1, paddingVertical: 6 },
}));
