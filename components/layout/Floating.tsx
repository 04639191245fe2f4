import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { column, GUTTER, row, space } from '@/src/theme/spacing';

type Props = {
  /** What a screen reader is told. */
  spoken: string;
  lifetimeMs: number;
  onExpire: () => void;
  place: Pick<ViewStyle, 'top' | 'bottom'>;
  /** Lets touches through to the screen beneath. */
  isPassive?: boolean;
  children: ReactNode;
};

/** A passing message over the screen. Give it a new `key` to start its time again. */
export function Floating({
  spoken,
  lifetimeMs,
  onExpire,
  place,
  isPassive,
  children,
}: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(onExpire, lifetimeMs);
    return () => clearTimeout(timer);
  }, [spoken, lifetimeMs, onExpire]);

  return (
    <View style={[styles.layer, isPassive ? styles.passive : styles.tappable, place]}>
      <Card look="lead" role="alert" style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: GUTTER, right: GUTTER },
  passive: { pointerEvents: 'none' },
  tappable: { pointerEvents: 'box-none' },
  card: { ...column, ...row, gap: space.sm, minHeight: 52, paddingVertical: space.xs },
});
