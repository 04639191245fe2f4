import { AttendanceCharts } from '@/components/attendance/charts';
import { MonthCalendar } from '@/components/diary/calendar';

/** Fetches the separate bundles while there is still a connection to fetch them over. */
export function preloadHeavyParts(): void {
  AttendanceCharts.preload();
  MonthCalendar.preload();
}
