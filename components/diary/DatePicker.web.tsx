import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { MonthCalendar } from './calendar';
import type { DatePickerProps } from './date-picker-props';

export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet eyebrow="Diary" title="Pick a date" onClose={props.onClose}>
      <MonthCalendar {...props} />
    </Sheet>
  );
}
