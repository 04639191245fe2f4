import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { GUTTER, radius, row, space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wrap onto more lines in place of scrolling sideways. */
  wrap?: boolean;
};

/** A row of chips of which one is chosen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wrap ? styles.wrapping : styles.inset]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text variant="smallStrong" color={isChosen ? 'onSelected' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  group: { ...row, gap: 6 },
  inset: { paddingHorizontal: GUTTER },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
