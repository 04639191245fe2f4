import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Preview } from '@/components/ui/Preview';
import { Row } from '@/components/ui/Row';
import type { Homework } from '@/core/rules/homework';
import { useStudent } from '@/hooks/use-family';
import { useTickState } from '@/hooks/use-homework';

import { HomeworkTags } from './HomeworkTags';
import { TickBox } from './TickBox';

type Props = { homework: Homework };

/** Homework under a lesson that has already named its subject and its day. */
export function HomeworkLine({ homework }: Props): ReactNode {
  const student = useStudent();
  const state = useTickState(student, homework);
  const isDone = state === 'done';
  return (
    <View style={styles.line}>
      <TickBox student={student} homework={homework} isDone={isDone} />
      <Row style={styles.words}>
        <Preview color={isDone ? 'muted' : 'text'} struck={isDone}>
          {homework.text}
        </Preview>
        <HomeworkTags student={student} homework={homework} state={state} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  words: { flex: 1, paddingVertical: 11 },
});
