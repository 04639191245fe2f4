import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStudent } from '@/hooks/use-family';
import { openSwitcher } from '@/src/state/switcher';
import { radius, TOUCH_TARGET } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Avatar } from './Avatar';

export function StudentChip(): ReactNode {
  const styles = useStyles();
  const student = useStudent();
  return (
    <Touchable
      aria-label={`Switch student, showing ${student.name}`}
      onPress={openSwitcher}
      style={styles.chip}
    >
      <Avatar student={student} size={TOUCH_TARGET} />
      <View style={styles.badge}>
        <Icon name="swap-horizontal" size={12} color="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: { borderRadius: radius.pill },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.surface,
  },
}));
