import type { SchoolDate } from '@/core/api/common';
import { dateOfLocal, localNoon } from '@/core/rules/date-labels';
import { nearestInYear, type AcademicYear } from '@/core/schedule/calendar';

/** The picker is open while it is mounted. */
export type DatePickerProps = {
  date: SchoolDate;
  year: AcademicYear;
  onPick: (date: SchoolDate) => void;
  onClose: () => void;
};

type SystemPickerOptions = {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: unknown, picked: Date) => void;
};

/** What the iOS and Android pickers have in common. */
export function systemPickerOptions({ date, year, onPick }: DatePickerProps): SystemPickerOptions {
  return {
    mode: 'date',
    value: localNoon(date),
    minimumDate: localNoon(year.academicYearStart),
    maximumDate: localNoon(year.academicYearEnd),
    onValueChange: (_, picked) => onPick(nearestInYear(dateOfLocal(picked), year)),
  };
}
