import { onDemand } from '@/components/layout/on-demand';

export const AttendanceCharts = onDemand('the charts', () => import('./AttendanceCharts'));
