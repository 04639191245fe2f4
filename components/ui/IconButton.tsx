import type { ReactNode } from 'react';

import { radius } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

export function IconButton({ icon, label, onPress, disabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon name={icon} size={21} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
  },
}));
