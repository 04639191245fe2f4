import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { row, space } from '@/src/theme/spacing';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { summary: ReactNode; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Folded until its summary is tapped. */
export function Disclosure({ summary, style, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.summary, style]}
      >
        {summary}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({ summary: { ...row, gap: space.sm } });
