import type { Slot, Timetable } from '@/core/api/timetable';
import { groupBy } from '@/core/collections';
import { inWeekOrder, type Course } from '@/core/schedule/choices';
import { alphabetical } from '@/core/text/letters';
import { distinct, joined } from '@/core/text/text';

import { weekdayName } from './date-labels';
import { periodLabel } from './lesson-labels';
import { teacherName } from './teachers';

const MOST_TIMES_NAMED = 2;

function timeLabel({ weekday, period, lastPeriod }: Slot): string {
  return `${weekdayName(weekday, 'EEE')} ${periodLabel({ first: period, last: lastPeriod })}`;
}

/** "Tue P5 • Wed P5": the times that most of the block's courses share. */
export function blockTitle(block: Course[]): string {
  const times = [...groupBy(block.flatMap(({ slots }) => slots).sort(inWeekOrder), timeLabel)];
  const shared = times.filter(([, slots]) => slots.length > block.length / 2);
  const names = (shared.length > 0 ? shared : times).map(([name]) => name);
  const more = names.splice(MOST_TIMES_NAMED).length;
  return joined([...names, more > 0 && `${more} more`]);
}

/** What tells a course from its neighbours: in a block its room, and elsewhere a club's one time. */
export function courseDetails(timetable: Timetable, { slots }: Course, isInBlock: boolean): string {
  const [{ teacherId, group }] = slots;
  const places = distinct(slots.map((slot) => (isInBlock ? slot.room : timeLabel(slot))));
  return joined([teacherName(timetable, teacherId), group, places.length === 1 && places[0]]);
}

export function byCourseName({ slots: [a] }: Course, { slots: [b] }: Course): number {
  return alphabetical(a.subject, b.subject) || alphabetical(a.group ?? '', b.group ?? '');
}
