import type { ReactNode } from 'react';

import { STATUS_TONES } from '@/components/attendance/status-tones';
import { Note } from '@/components/ui/Note';
import type { SchoolDate } from '@/core/api/common';
import { useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { useYears, yearOf } from '@/src/state/years';

type Props = { date: SchoolDate };

export function AbsenceNote({ date }: Props): ReactNode {
  const student = useStudent();
  const today = useToday();
  const status = useYears(
    (years) =>
      yearOf(years, student).attendance?.records.find((record) => record.date === date)?.status,
  );
  if (!status || status === 'present') return null;
  const verb = date > today ? 'will be' : 'was';
  return (
    <Note tone={STATUS_TONES[status]}>{`${student.shortName} ${verb} ${status} on this day`}</Note>
  );
}
