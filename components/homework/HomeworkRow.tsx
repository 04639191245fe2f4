import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/students/Avatar';
import { SubjectName } from '@/components/subjects/SubjectName';
import { Preview } from '@/components/ui/Preview';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SchoolDate } from '@/core/api/common';
import { dueLabel, setLabel } from '@/core/rules/homework-labels';
import { joined } from '@/core/text/text';
import { useTickState, type ChildsHomework } from '@/hooks/use-homework';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { useToday } from '@/hooks/use-school-time';
import { space } from '@/src/theme/spacing';

import { HomeworkTags } from './HomeworkTags';
import { TickBox } from './TickBox';

export type RowSetting = {
  /** Among siblings' work the row shows whose it is. On a child's own card, only its checkbox says so. */
  child?: 'shown' | 'spoken';
  /** The due date that the heading above has given already. */
  under?: SchoolDate | null;
};

type Props = ChildsHomework & RowSetting;

/** Homework away from its lesson. It opens the page where it was set. */
export function HomeworkRow({ student, homework, child, under }: Props): ReactNode {
  const openEntry = useOpenEntry();
  const today = useToday();
  const state = useTickState(student, homework);
  const isDone = state === 'done';
  const facts = joined([
    child === 'shown' && student.shortName,
    child !== 'spoken' && setLabel(homework, today),
    homework.due !== under && dueLabel(homework, today),
  ]);

  return (
    <View style={styles.row}>
      <TickBox
        student={student}
        homework={homework}
        isDone={isDone}
        namesChild={child !== undefined}
      />
      <Touchable onPress={() => openEntry(homework.entries[0], student.id)} style={styles.link}>
        <View style={styles.words}>
          <Row spread>
            <SubjectName name={homework.subject} hue={homework.hue} />
            <Row>
              <HomeworkTags student={student} homework={homework} state={state} />
            </Row>
          </Row>
          <Preview color={isDone ? 'muted' : 'text'} struck={isDone}>
            {homework.text}
          </Preview>
          {facts !== '' && (
            <Text variant="small" color="muted">
              {facts}
            </Text>
          )}
        </View>
        {child === 'shown' && <Avatar student={student} size={28} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1, flexDirection: 'row', gap: space.sm, paddingTop: 11, paddingBottom: space.sm },
  words: { flex: 1 },
});
