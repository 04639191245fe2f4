import type { AttendanceRecord } from '@/core/api/attendance';
import type { SchoolDate } from '@/core/api/common';
import { oncePer } from '@/core/collections';

import { relativeDay, shortDate } from './date-labels';
import type { Homework } from './homework';

const SPOKEN_LENGTH = 120;

export function dueLabel({ due }: Homework, today: SchoolDate): string {
  return due ? `due ${relativeDay(due, today)}` : 'no due date';
}

export function setLabel({ setOn }: Homework, today: SchoolDate): string {
  return setOn > today ? `planned for ${shortDate(setOn)}` : `set ${shortDate(setOn)}`;
}

/** Names a checkbox by subject and text. A long text is cut, since it is read again just after. */
export function homeworkName({ subject, text }: Homework): string {
  return `${subject}: ${text.slice(0, SPOKEN_LENGTH)}`;
}

const daysAway = oncePer(
  (records: AttendanceRecord[]) =>
    new Set(
      records
        .filter(({ status }) => status === 'absent' || status === 'excused')
        .map(({ date }) => date),
    ),
);

export function wasSetWhileAway(
  { setOn }: Homework,
  records: AttendanceRecord[],
  today: SchoolDate,
): boolean {
  return setOn <= today && daysAway(records).has(setOn);
}
