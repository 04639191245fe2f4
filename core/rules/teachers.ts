import type { SchoolDate } from '@/core/api/common';
import type { Teacher, Timetable } from '@/core/api/timetable';
import { byId, oncePer } from '@/core/collections';
import { nearestInYear } from '@/core/schedule/calendar';
import type { StudentSchedule } from '@/core/schedule/courses';
import { distinct } from '@/core/text/text';

const teachersById = oncePer(byId<Teacher>);

export function teacherName(
  { teachers }: Timetable,
  id: string | null | undefined,
): string | undefined {
  return teachersById(teachers).get(id ?? '')?.name;
}

/** Whom the student has from today on, each with what they teach this student. */
export function currentTeachers(
  { school, timetable }: StudentSchedule,
  today: SchoolDate,
): Teacher[] {
  const from = nearestInYear(today, school);
  const slots = timetable.slots.filter(
    ({ kind, validTo }) => kind === 'lesson' && (validTo ?? from) >= from,
  );
  return timetable.teachers
    .map((teacher) => ({
      ...teacher,
      subjects: distinct(
        slots.filter((slot) => slot.teacherId === teacher.id).map((slot) => slot.subject),
      ),
    }))
    .filter((teacher) => teacher.active && teacher.subjects.length > 0);
}
