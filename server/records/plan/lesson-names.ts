import type { SchoolDate } from '@/core/api/common';
import { keyOf } from '@/core/collections';
import { isTaught, lessonsOn } from '@/core/schedule/lessons';
import type { Lesson, Schedule } from '@/core/schedule/lessons';

import { classKey, classLabel, inClass } from '../../db/classes';
import type { NamedClass } from '../../db/classes';
import { scheduleOf, wholeClass } from '../../db/schedules';
import { yearOn } from '../../db/school-details';
import type { Load } from '../context';
import { listed } from '../problems';
import type { LessonName } from '../rows';
import { plannedTimetables } from './planned';

type Subject = Pick<Lesson['slot'], 'subject' | 'shortName'>;
export type LessonsOfClass = (schoolClass: NamedClass, date: SchoolDate) => Lesson[];

/** The lessons of those classes, as the plan so far leaves them. */
export async function plannedLessons(
  load: Load,
  classes: readonly NamedClass[],
): Promise<LessonsOfClass> {
  if (classes.length === 0) return () => [];
  const rowsOf = await plannedTimetables(load, classes.map(classKey));
  const schedules = new Map<string, Schedule>();
  return (named, date) => {
    const schoolClass = inClass(named);
    const year = yearOn(load.school, date);
    const key = keyOf(schoolClass.classKey, year.academicYearStart);
    const schedule =
      schedules.get(key) ??
      scheduleOf(rowsOf([schoolClass.classKey]), wholeClass(schoolClass), year);
    schedules.set(key, schedule);
    return lessonsOn(schedule, date).filter(isTaught);
  };
}

export function namesPeriod(name: LessonName): boolean {
  return !name.slotId && typeof name.period === 'number' && Boolean(name.className);
}

function isSameWord(a: string | null | undefined, b: string | null | undefined): boolean {
  return Boolean(a) && a?.toLowerCase() === b?.toLowerCase();
}

export function isSubjectOf(slot: Subject, subject: string | null | undefined): boolean {
  return isSameWord(subject, slot.subject) || isSameWord(subject, slot.shortName);
}

/** The row's subject, unless that only served to name the lesson. */
export function otherSubject(
  { subject = null }: LessonName,
  slot: Subject | undefined,
): string | null {
  return slot && isSubjectOf(slot, subject) ? null : subject;
}

/** The lessons in that period, narrowed by whichever of group, subject and teacher fits any. */
export function candidatesFor(name: LessonName, lessonsOf: LessonsOfClass): Lesson[] {
  const period = name.period ?? NaN;
  const tests: ((lesson: Lesson) => boolean)[] = [
    ({ slot }) => isSameWord(name.group, slot.group),
    ({ slot }) => isSubjectOf(slot, name.subject),
    ({ slot }) => isSameWord(name.teacherId, slot.teacherId),
  ];
  return tests.reduce(
    (lessons, fits) => (lessons.some(fits) ? lessons.filter(fits) : lessons),
    lessonsOf(name, name.date).filter(
      ({ slot }) => slot.period <= period && period <= slot.lastPeriod,
    ),
  );
}

export function describeNoLesson(name: LessonName): string {
  return `${classLabel(inClass(name))} has no lesson in period ${name.period} on ${name.date}`;
}

export function describeAmbiguity(candidates: Lesson[]): string {
  const lessons = candidates.map(({ slot }) => {
    const details = [
      slot.group && `group ${slot.group}`,
      slot.teacherId && `teacher ${slot.teacherId}`,
      `slot ${slot.id}`,
    ];
    return `${slot.subject} (${details.filter(Boolean).join(', ')})`;
  });
  return `Could be any of ${listed(lessons)}. Give the lesson's subject, group, teacherId or slotId`;
}
