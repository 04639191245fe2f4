import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { systemPickerOptions, type DatePickerProps } from './date-picker-props';

const MONDAY = 1;

/** Android's picker is a system dialog, which takes its theme from `Appearance`. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    const { onPick, onClose } = props;
    const pickAndClose: typeof onPick = (date) => {
      onClose();
      onPick(date);
    };
    DateTimePickerAndroid.open({
      ...systemPickerOptions({ ...props, onPick: pickAndClose }),
      firstDayOfWeek: MONDAY,
      onDismiss: onClose,
    });
  });
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
