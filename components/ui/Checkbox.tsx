import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/src/theme/themed-styles';

import { Icon } from './Icon';

type Props = { isChecked: boolean };

/** The box alone. The control around it carries the role and the name. */
export function Checkbox({ isChecked }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onSelected" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.controlEdge,
  },
  checked: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
