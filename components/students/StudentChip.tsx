import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStudent } from '@/hooks/use-family';
import { openSwitcher } from '@/src/state/switcher';
import { radius, row } from '@/src/theme/spacing';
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
      <Avatar student={student} size={32} />
      <Text variant="smallStrong" style={styles.name}>
        {student.shortName}
      </Text>
      <Icon name="swap-horizontal" size={16} color="accent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    ...row,
    gap: 6,
    maxWidth: '100%',
    paddingLeft: 5,
    paddingRight: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
