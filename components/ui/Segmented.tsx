import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { radius, TOUCH_TARGET } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';

import type { Option } from './ChipGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

// The library's own buttons have no role or state. They are silenced, and each holds a real radio.
const SILENCED = { accessible: false, focusable: false };

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const chosen = options.findIndex((option) => option.value === value);
  const choose = (index: number): void => {
    const option = options[index];
    if (option && index !== chosen) onChange(option.value);
  };

  return (
    <View role="radiogroup" aria-label={label}>
      <SwitchSelector
        options={options.map((option, index) => ({
          label: '',
          value: index,
          customIcon: (
            <Touchable
              role="radio"
              aria-checked={index === chosen}
              onPress={() => choose(index)}
              style={styles.radio}
            >
              <Text variant="compactFigure" color={index === chosen ? 'onSelected' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          ),
        }))}
        initial={chosen}
        value={chosen}
        onPress={choose}
        touchableProps={SILENCED}
        height={TOUCH_TARGET + 2}
        hasPadding
        valuePadding={2}
        animationDuration={isMotionReduced ? 0 : 80}
        buttonColor={colors.selected}
        backgroundColor={colors.surface}
        borderColor={colors.controlEdge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  radio: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
