import type { SchoolDate } from '@/core/api/common';
import { compareText, idsOf, keyOf } from '@/core/collections';
import { isTaught, lessonsOn, nextSchoolDay } from '@/core/schedule/lessons';
import type { Lesson, Schedule } from '@/core/schedule/lessons';

import { findAll, findRows } from '../../db/bulk';
import { takersOf } from '../../db/classes';
import { findHistories } from '../../db/histories';
import { scheduleOf } from '../../db/schedules';
import { yearOn } from '../../db/school-details';
import type { Tables } from '../../db/tables';
import type { NewEvent } from '../../events/raise';
import type { Load } from '../context';
import { changesCalendar } from '../plan/plan';
import { plannedTimetables, storedTimetables } from '../plan/planned';
import { findChangedSlots } from './changed-students';

type Difference = { date: SchoolDate; slotId: string };
type Memberships = Tables['memberships'][];

const classesOf = (memberships: Memberships): string[] => memberships.map((form) => form.classKey);

/** What a family would notice. A slot that only has another id is the same lesson. */
function looksOf({
  subject,
  teacherId,
  room,
  startTime,
  endTime,
  isCancelled,
  note,
}: Lesson): string {
  return keyOf(subject, teacherId, room, startTime, endTime, isCancelled, note);
}

function differencesOn(date: SchoolDate, before: Schedule, after: Schedule): Difference[] {
  const [had = [], has = []] = [before, after].map((schedule) =>
    lessonsOn(schedule, date).filter(isTaught),
  );
  const onlyIn = (these: Lesson[], others: Lesson[]): Lesson[] => {
    const looks = new Set(others.map(looksOf));
    return these.filter((lesson) => !looks.has(looksOf(lesson)));
  };
  const lessons = [...onlyIn(has, had), ...onlyIn(had, has)].sort((a, b) =>
    compareText(a.startTime, b.startTime),
  );
  return [...new Set(lessons.map(({ slot }) => slot.id))].map((slotId) => ({ date, slotId }));
}

function differences(before: Schedule, after: Schedule, today: SchoolDate): Difference[] {
  const [was, is] = [nextSchoolDay(before, today), nextSchoolDay(after, today)];
  // The day that was to be the next counts too, if it has just been called off.
  const dates = [today, was && (!is || was < is) ? was : undefined, is];
  return dates.flatMap((date) => (date ? differencesOn(date, before, after) : []));
}

async function findConcerned(load: Load): Promise<string[]> {
  if (changesCalendar(load)) return idsOf(await findAll(load, 'students'));
  const members = await findRows(
    load,
    'memberships',
    'classKey',
    classesOf(await findChangedSlots(load)),
  );
  return [
    ...idsOf(members.filter(({ validTo }) => validTo >= load.today)),
    ...load.plan.memberships.keys(),
  ];
}

/**
 * One notice for each child whose lessons today or on the next school day the plan changes.
 * It compares with what is stored, so it runs before the plan is applied.
 */
export async function timetableNotices(load: Load): Promise<NewEvent[]> {
  const { plan, school, storedSchool = school, today } = load;
  const ahead = (forms: Memberships): Memberships =>
    forms.filter(({ validTo }) => validTo >= today);
  const histories = await findHistories(load, 'memberships', await findConcerned(load));
  const students = [...histories].map(([id, forms]) => ({
    id,
    was: ahead(forms),
    is: ahead(plan.memberships.get(id)?.after ?? forms),
  }));
  if (students.length === 0) return [];

  const classes = students.flatMap(({ was, is }) => classesOf([...was, ...is]));
  const [stored, planned] = [
    await storedTimetables(load, classes),
    await plannedTimetables(load, classes),
  ];
  const inGroups = new Set(
    [...stored(classes).slots, ...planned(classes).slots].flatMap((slot) => takersOf(slot) ?? []),
  );

  // Classmates who are in no group have the same lessons.
  const known = new Map<string, Difference[]>();
  return students.flatMap(({ id, was, is }) => {
    const key = JSON.stringify(
      [was, is, inGroups.has(id) && id],
      ['classKey', 'validFrom', 'validTo'],
    );
    const lessons =
      known.get(key) ??
      differences(
        scheduleOf(stored(classesOf(was)), { id, memberships: was }, yearOn(storedSchool, today)),
        scheduleOf(planned(classesOf(is)), { id, memberships: is }, yearOn(school, today)),
        today,
      );
    known.set(key, lessons);
    return lessons.length > 0 ? { kind: 'timetable', studentId: id, lessons } : [];
  });
}
