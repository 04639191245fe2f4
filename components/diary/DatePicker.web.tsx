import type { ReactNode } from 'react';

import { onDemand } from '@/components/layout/on-demand';
import { Sheet } from '@/components/ui/Sheet';

import type { DatePickerProps } from './date-picker-props';

const MonthCalendar = onDemand('the calendar', () => import('./MonthCalendar'));

export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <Sheet eyebrow="Diary" title="Pick a date" onClose={props.onClose}>
      <MonthCalendar {...props} />
    </Sheet>
  );
}
