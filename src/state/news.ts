import type { Notice, SchoolEvent } from '@/core/api/events';
import { toggleOf } from '@/core/rules/notices';
import { isInHiddenCourse, studentSchedule } from '@/core/schedule/courses';
import { distinct } from '@/core/text/text';
import { EventLogChannel, type EventCursor } from '@/src/services/push-channel';

import { showBanner } from './banner';
import { linkedStudents, useStoredFamily, type LinkedStudent } from './family';
import { marksOf, useMarks } from './marks';
import { settingsOf, useNotificationSettings } from './notification-settings';
import { refreshFamily, refreshStudent } from './sync';
import { useYears, yearOf } from './years';

export const eventCursor: EventCursor = {
  get: () => useStoredFamily.getState().eventCursor,
  set: (cursor) => {
    const { family, eventCursor: held } = useStoredFamily.getState();
    if (family && cursor !== held) useStoredFamily.setState({ eventCursor: cursor });
  },
};

export const pushChannel = new EventLogChannel(eventCursor, () =>
  linkedStudents().forEach((student) => void refreshStudent(student)),
);

export function studentOf({ studentId }: SchoolEvent): LinkedStudent | undefined {
  return linkedStudents().find(({ id }) => id === studentId);
}

/** False for silent events, kinds that are switched off, and what concerns only hidden courses. */
export function isWorthTelling(event: SchoolEvent): event is Notice {
  const student = studentOf(event);
  const { family } = useStoredFamily.getState();
  if (event.kind === 'changed' || !student || !family) return false;
  if (!settingsOf(useNotificationSettings.getState(), family.account)[toggleOf(event)])
    return false;

  const { timetable } = yearOf(useYears.getState(), student);
  if (event.kind === 'remark' || event.kind === 'reply' || !timetable) return true;
  const { choices } = marksOf(useMarks.getState(), student);
  const schedule = studentSchedule(family.school, timetable, choices);
  const lessons = event.kind === 'timetable' ? event.lessons : [event];
  return lessons.some((lesson) => !isInHiddenCourse(schedule, lesson));
}

/** Refreshes what the events concern, each student once. */
async function refreshFor(events: SchoolEvent[]): Promise<void> {
  const students = distinct(events.map(studentOf));
  const known = students.filter((student) => student !== undefined);
  await (known.length < students.length ? refreshFamily() : Promise.all(known.map(refreshStudent)));
}

/** While the app is open: keeps the screens current and shows banners. */
export function listenForNews(): () => void {
  const batch: SchoolEvent[] = [];
  return pushChannel.onMessage((event) => {
    if (isWorthTelling(event)) showBanner(event);
    // One poll's events arrive in one tick.
    if (batch.push(event) === 1) queueMicrotask(() => void refreshFor(batch.splice(0)));
  });
}
