import type { SchoolDate } from '@/core/api/common';
import { groupBy } from '@/core/collections';
import { hoursOn, usualHoursOn } from '@/core/schedule/bells';
import { appliesOn, datesBetween } from '@/core/schedule/calendar';
import type { StudentSchedule } from '@/core/schedule/courses';
import { holidayOn, runningDayOn, specialDayOn, weekNameOn } from '@/core/schedule/days';
import { periodsOf, type Period } from '@/core/schedule/periods';
import { distinct, joined } from '@/core/text/text';

import { relativeDay, shortDate, weekdayName } from './date-labels';
import { lessonsOf, type DiaryPage } from './page';
import { isCancelled, type PageLesson } from './page-lesson';

/** "Week B" or "Odd week". A name of several words says it all. */
export function weekLabel(name: string | undefined): string | undefined {
  if (!name || name.includes(' ')) return name;
  return name.length <= 2 ? `Week ${name}` : `${name} week`;
}

/** The week whose lessons the date has. */
export function weekLabelOn(schedule: StudentSchedule, date: SchoolDate): string | undefined {
  return weekLabel(runningDayOn(schedule, date)?.week ?? weekNameOn(schedule, date));
}

export type DayOff = { kind: 'holiday' | 'closed' | 'unknown'; title: string };

/** Why a date has no lessons. */
export function dayOff(schedule: StudentSchedule, date: SchoolDate): DayOff {
  const holiday = holidayOn(schedule, date);
  if (holiday) return { kind: 'holiday', title: holiday };
  const slots = [schedule.timetable.slots, ...schedule.hidden.values()].flat();
  const isKnown = !runningDayOn(schedule, date) || slots.some((slot) => appliesOn(slot, date));
  return isKnown
    ? { kind: 'closed', title: 'No school' }
    : { kind: 'unknown', title: 'No timetable yet' };
}

/** "Open day • Monday's timetable". */
export function specialDayLabel({ schedule, date, rows }: DiaryPage): string | undefined {
  const special = rows.length > 0 ? specialDayOn(schedule, date) : undefined;
  return special && joined([special.title, `${weekdayName(special.follows, 'EEEE')}'s timetable`]);
}

/** "Ends 13:15, usually 14:00". Undefined on a day with its usual hours. */
export function unusualHoursLabel({ schedule, date, rows }: DiaryPage): string | undefined {
  const hours = hoursOn(schedule, date);
  if (!hours) return rows.length > 0 ? 'All lessons are cancelled' : undefined;
  const usual = usualHoursOn(schedule, date) ?? hours;
  return (
    joined([
      hours.startTime !== usual.startTime &&
        `Starts ${hours.startTime}, usually ${usual.startTime}`,
      hours.endTime !== usual.endTime && `Ends ${hours.endTime}, usually ${usual.endTime}`,
    ]) || undefined
  );
}

/** What stands in place of a lesson's entry. Parallel lessons with none say it once, under the last. */
export function blankLabel(
  { isDownloaded }: DiaryPage,
  { lessons }: Period<PageLesson>,
  item: PageLesson,
): string | undefined {
  const last = lessons.findLast((own) => own.entries.length === 0 && !isCancelled(own));
  if (item !== last) return undefined;
  return isDownloaded ? 'No entry yet' : 'Not downloaded yet';
}

/** "4 of 6 written up", for a school day that has come. */
export function progressLabel(page: DiaryPage, today: SchoolDate): string | undefined {
  const held = periodsOf(page.rows)
    .map(({ lessons }) => lessons.filter((lesson) => !isCancelled(lesson)))
    .filter((lessons) => lessons.length > 0);
  if (!page.isDownloaded || held.length === 0 || page.date > today) return undefined;
  const written = held.filter((lessons) => lessons.some(({ entries }) => entries.length > 0));
  return `${written.length} of ${held.length} written up`;
}

/** Why no school day follows. */
export function noLessonsLabel({ school, timetable }: StudentSchedule, today: SchoolDate): string {
  const hasTimetable = timetable.slots.some(({ validTo }) => (validTo ?? today) >= today);
  return hasTimetable || today > school.academicYearEnd
    ? 'No more lessons this school year'
    : 'No timetable yet';
}

/** "Tue 26 Jan: Founders Day": the week's holidays and special days, which no column has room for. */
export function weekNotes(pages: DiaryPage[]): string[] {
  const notes = groupBy(
    pages,
    (page) => holidayOn(page.schedule, page.date) ?? specialDayLabel(page) ?? '',
  );
  notes.delete('');
  return [...notes].map(
    ([note, days]) => `${days.map(({ date }) => shortDate(date)).join(', ')}: ${note}`,
  );
}

/** "History test". */
export function testsLabel(page: DiaryPage): string {
  const tests = [...lessonsOf(page), ...page.other].filter(
    (item) => item.isTest && !isCancelled(item),
  );
  return joined(distinct(tests.map(({ subject }) => `${subject.value} test`)));
}

/** "Holiday today: Founders Day", or the first holiday between today and the next school day. */
export function holidayLabel(
  schedule: StudentSchedule,
  today: SchoolDate,
  nextDay = today,
): string | undefined {
  const date = datesBetween(today, nextDay).find((day) => holidayOn(schedule, day));
  return date && `Holiday ${relativeDay(date, today)}: ${holidayOn(schedule, date)}`;
}
