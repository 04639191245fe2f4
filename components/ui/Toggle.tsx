import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, row, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, since the system's is smaller than a thumb. */
export function Toggle({ label, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <Text fill>{label}</Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, gap: space.md },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.controlEdge,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.selected,
    backgroundColor: colors.selected,
  },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.controlEdge },
  thumbOn: { backgroundColor: colors.onSelected },
}));
