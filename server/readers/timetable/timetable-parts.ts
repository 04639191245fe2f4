import { hash } from 'node:crypto';

import { compareText, groupBy, keyOf } from '@/core/collections';
import { distinct } from '@/core/text/text';

import type { Part } from '../parts';
import { placeIn, refusal, type Place } from '../places';
import { breaksAmong } from './bell-breaks';
import type { ExportedTimetable } from './lesson-period';
import { identityOf, lessonsOf, type ExportedLesson } from './lessons';

const UNNAMED_SUBJECT = 'Lesson';
const MOST_SUBJECTS_OF_TEACHER = 100;

type Teaching = { lesson: ExportedLesson; teacherId: string };

const courseKey = ({ lesson, teacherId }: Teaching): string =>
  keyOf(lesson.className, lesson.subjectKey, lesson.group, teacherId);

function slotRows(
  source: string,
  lessons: ExportedLesson[],
  teachings: Teaching[],
  weekNames: readonly string[],
): object[] {
  const courses = groupBy(teachings, courseKey);
  return lessons.map((lesson) => {
    const { className, weekday, period, lastPeriod, startTime, endTime } = lesson;
    const subject = lesson.subject || UNNAMED_SUBJECT;
    // Of a team, the one who teaches most of the course, so that a helper does not split it in two.
    const share = (teacherId: string): number =>
      courses.get(courseKey({ lesson, teacherId }))?.length ?? 0;
    return {
      id: `${source}:${hash('sha256', keyOf(identityOf(lesson), period)).slice(0, 16)}`,
      className,
      weekday,
      period,
      startTime,
      endTime,
      subject,
      kind: lesson.isBreak ? 'break' : 'lesson',
      week: weekNames[lesson.week ?? -1] ?? null,
      lastPeriod: lastPeriod > period ? lastPeriod : null,
      shortName: (lesson.shortName !== subject && lesson.shortName) || null,
      group: lesson.group || null,
      room: lesson.rooms.join(', ') || null,
      teacherId: lesson.teacherIds.toSorted((a, b) => share(b) - share(a))[0] ?? null,
    };
  });
}

/** An export's slots, and those of its teachers that `listedTeachers` lacks. */
export function timetableParts(
  timetable: ExportedTimetable,
  weekNames: readonly string[],
  listedTeachers: ReadonlySet<string>,
): Part[] {
  const { source, label, periods, breaks } = timetable;
  if (periods.length === 0) throw refusal(placeIn(label), 'Has no lesson of any class');
  const taught = lessonsOf(periods);
  const lessons = [...taught, ...breaksAmong(taught, breaks, weekNames.length)];
  const teachings = taught.flatMap((lesson) =>
    lesson.teacherIds.map((teacherId) => ({ lesson, teacherId })),
  );

  const byTeacher = groupBy(teachings, ({ teacherId }) => teacherId);
  const teachers = timetable.teachers.filter(({ id }) => !listedTeachers.has(id));
  const teacherRows = teachers.map(({ id, name }) => {
    const subjects = distinct((byTeacher.get(id) ?? []).flatMap((it) => it.lesson.subject || []));
    return { id, name, subjects: subjects.sort(compareText).slice(0, MOST_SUBJECTS_OF_TEACHER) };
  });

  const part = (list: string, rows: object[], origins: { place: Place }[]): Part => ({
    list,
    rows,
    placeOf: (index, field) => ({ ...(origins[index ?? -1]?.place ?? placeIn(label)), field }),
  });
  return [
    part('teachers', teacherRows, teachers),
    part('slots', slotRows(source, lessons, teachings, weekNames), lessons),
  ];
}
