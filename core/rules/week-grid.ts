import type { SchoolDate } from '@/core/api/common';
import { weekOf } from '@/core/schedule/calendar';
import {
  attendedPeriodsOn,
  holidayOn,
  isSchoolDay,
  type Period,
  type Schedule,
} from '@/core/schedule/timetable';

const SUNDAY = 7;

export type GridDay = {
  date: SchoolDate;
  /** Why there are no lessons, on a day off. */
  closedFor: string | undefined;
  periods: Period[];
};

/** `rows` has each period that the week uses, as it first occurs. */
export type WeekGrid = { days: GridDay[]; rows: Period[] };

/** Monday to Saturday, plus Sunday if the school works then. */
export function weekGrid(schedule: Schedule, date: SchoolDate): WeekGrid {
  const dates = weekOf(date).slice(0, schedule.school.workingDays.includes(SUNDAY) ? 7 : 6);
  const days = dates.map((day) => ({
    date: day,
    closedFor: isSchoolDay(schedule, day) ? undefined : holidayOn(schedule, day) || 'No school',
    periods: attendedPeriodsOn(schedule, day),
  }));
  const periods = days.flatMap((day) => day.periods);
  const rows = periods.filter((own) => periods.find(({ period }) => period === own.period) === own);
  return { days, rows: rows.sort((a, b) => a.period - b.period) };
}
