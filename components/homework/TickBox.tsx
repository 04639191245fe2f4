import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Touchable } from '@/components/ui/Touchable';
import { homeworkName } from '@/core/rules/homework-labels';
import { joined } from '@/core/text/text';
import type { ChildsHomework } from '@/hooks/use-homework';
import { lightTap } from '@/src/services/haptics';
import { toggleTick } from '@/src/state/marks';

type Props = ChildsHomework & { isDone: boolean; namesChild?: boolean };

export function TickBox({ student, homework, isDone, namesChild }: Props): ReactNode {
  const toggle = (): void => {
    lightTap();
    toggleTick(student, homework);
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={joined([namesChild && student.shortName, homeworkName(homework)], ', ')}
      onPress={toggle}
      style={styles.target}
    >
      <Checkbox isChecked={isDone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The box lines up with the text above it, and the target reaches out around it.
  target: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -11,
    marginRight: -2,
  },
});
