import type { ReactNode } from 'react';

import { STATUS_TONES } from '@/components/attendance/status-tones';
import { Note } from '@/components/ui/Note';
import type { SchoolDate } from '@/core/api/common';
import { useStudent } from '@/hooks/use-family';
import { useResource } from '@/hooks/use-resource';

type Props = { date: SchoolDate };

export function AbsenceNote({ date }: Props): ReactNode {
  const student = useStudent();
  const { data } = useResource(student, 'attendance');
  const status = data?.records.find((record) => record.date === date)?.status;
  if (!status || status === 'present') return null;
  return (
    <Note tone={STATUS_TONES[status]}>{`${student.shortName} was ${status} on this day`}</Note>
  );
}
