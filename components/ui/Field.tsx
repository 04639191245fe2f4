import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { radius, space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/themed-styles';
import { typography } from '@/src/theme/typography';

import { Problem } from './Problem';
import { Row } from './Row';
import { Text } from './Text';

type Props = TextInputProps & {
  label: string;
  /** For a field whose placeholder and place already say what it is. */
  hideLabel?: boolean;
  hint?: string;
  problem?: string;
  ref?: Ref<TextInput>;
};

export function Field({ label, hideLabel, hint, problem, multiline, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Row spread>
          <Text variant="smallStrong" color="secondary">
            {label}
          </Text>
          {hint && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Row>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(problem)}
        multiline={multiline}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        selectionColor={colors.controlEdge}
        style={[
          typography.body,
          styles.input,
          multiline && styles.multiline,
          Boolean(problem) && styles.invalid,
        ]}
        {...rest}
      />
      <Problem message={problem} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlEdge,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  // Longer text scrolls inside the field, so that the field fits above the keyboard.
  multiline: { minHeight: 120, maxHeight: 160, textAlignVertical: 'top' },
  invalid: { borderColor: colors.bad },
}));
