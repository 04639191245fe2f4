import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/src/theme/theme';

import { systemPickerOptions, type DatePickerProps } from './date-picker-props';

/** iOS. Its month wheel reports a date at every stop, so the sheet stays until "Done". */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <Sheet
      eyebrow="Diary"
      title="Pick a date"
      onClose={props.onClose}
      footer={<Button label="Done" onPress={props.onClose} />}
    >
      <DateTimePicker
        {...systemPickerOptions(props)}
        display="inline"
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
