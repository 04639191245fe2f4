import type { ReactNode } from 'react';

import type { AttendanceRecord } from '@/core/api/attendance';

import { MonthlyBars } from './MonthlyBars';
import { StatusDoughnut } from './StatusDoughnut';

type Props = { records: AttendanceRecord[]; threshold: number };

export default function AttendanceCharts({ records, threshold }: Props): ReactNode {
  return (
    <>
      <StatusDoughnut records={records} />
      <MonthlyBars records={records} threshold={threshold} />
    </>
  );
}
