import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Homework } from '@/core/rules/homework';
import { lightTap } from '@/src/services/haptics';
import { toggleTick } from '@/src/state/marks';
import type { Scope } from '@/src/state/scope';
import { themedStyles } from '@/src/theme/themed-styles';

type Props = { student: Scope; homework: Homework; label: string; isDone: boolean };

export function TickBox({ student, homework, label, isDone }: Props): ReactNode {
  const styles = useStyles();
  const toggle = (): void => {
    lightTap();
    toggleTick(student, homework);
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={label}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.box, isDone && styles.done]}>
        {isDone && <Icon name="checkmark" size={17} color="onSelected" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignSelf: 'flex-start', alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.controlEdge,
  },
  done: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
