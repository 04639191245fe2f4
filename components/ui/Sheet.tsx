import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { column, GUTTER, radius, row, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Title } from './Title';

const RISE = 160;
const CLOSING_DRAG = 80;
const CLOSING_SPEED = 0.8;

type Props = {
  title: string;
  eyebrow: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet, open while it is mounted. It leaves at once, so a choice shows without delay. */
export function Sheet({ title, eyebrow, onClose, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(isMotionReduced ? 0 : RISE));

  const duration = isMotionReduced ? 0 : 160;
  useEffect(() => settle(drop, duration), [drop, duration]);

  const drag = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy, vy }) =>
      dy > CLOSING_DRAG || vy > CLOSING_SPEED ? onClose() : settle(drop, duration),
    onPanResponderTerminate: () => settle(drop, duration),
  });

  return (
    <Overlay label={title} onClose={onClose} align="flex-end">
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + space.lg, transform: [{ translateY: drop }] },
        ]}
      >
        <View style={styles.head} {...drag.panHandlers}>
          <View style={styles.grip} />
          <View style={styles.titleRow}>
            <Title eyebrow={eyebrow} title={title} style={styles.title} />
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

function settle(drop: Animated.Value, duration: number): void {
  const easing = Easing.out(Easing.cubic);
  Animated.timing(drop, { toValue: 0, duration, easing, useNativeDriver: true }).start();
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    ...column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.ground,
  },
  head: {
    gap: space.md,
    padding: GUTTER,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  grip: {
    alignSelf: 'center',
    width: 52,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.controlEdge,
  },
  titleRow: { ...row, gap: space.sm },
  title: { flex: 1 },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  footer: { paddingHorizontal: GUTTER, paddingTop: 6 },
}));
