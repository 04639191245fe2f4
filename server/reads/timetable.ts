import type { Holiday, Slot, Teacher, Timetable } from '@/core/api/timetable';
import { compareText } from '@/core/collections';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findRows } from '../db/bulk';
import { classKey, isTakenBy, takersOf } from '../db/classes';
import { overlap, validityOf } from '../db/spans';
import type { SchoolClass, Tables } from '../db/tables';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { academicYearOf, readSchool } from './school';

function classSlots(
  { sql, schoolId, remember }: Caller,
  schoolClass: SchoolClass,
): Promise<Tables['slots'][]> {
  return remember(['slots', classKey(schoolClass)], () =>
    sql
      .selectFrom('slots')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .where('className', '=', schoolClass.className)
      .where('section', '=', schoolClass.section)
      .execute(),
  );
}

function inWeekOrder(a: Slot, b: Slot): number {
  return (
    a.weekday - b.weekday ||
    a.period - b.period ||
    compareText(a.id, b.id) ||
    compareText(a.validFrom ?? '', b.validFrom ?? '')
  );
}

async function slotsOf(caller: Caller, student: VisibleStudent): Promise<Slot[]> {
  const year = await academicYearOf(caller);
  const slots: Slot[] = [];
  for (const membership of student.memberships) {
    if (!overlap(membership, year)) continue;
    for (const form of await classSlots(caller, membership)) {
      const days = overlap(form, membership);
      const takers = takersOf(form);
      if (!days || !overlap(days, year) || !isTakenBy(takers, student.id)) continue;
      const { schoolId, studentIds, ...fields } = form;
      slots.push({
        ...fields,
        ...validityOf(days),
        lastPeriod: form.period,
        kind: 'lesson',
        week: null,
        shortName: null,
        group: null,
        room: null,
        assigned: takers !== null,
      });
    }
  }
  return slots.sort(inWeekOrder);
}

function teachersOf(caller: Caller, slots: Slot[]): Promise<Tables['teachers'][]> {
  return findRows(
    caller,
    'teachers',
    'id',
    slots.flatMap((slot) => slot.teacherId ?? []),
  );
}

function holidaysOf(caller: Caller): Promise<Holiday[]> {
  return caller.remember(['holidays'], async () => {
    const year = await academicYearOf(caller);
    const holidays = await caller.sql
      .selectFrom('holidays')
      .select(['date', 'title'])
      .where('schoolId', '=', caller.schoolId)
      .where((eb) => eb.between('date', year.validFrom, year.validTo))
      .orderBy('date')
      .execute();
    return holidays.map((holiday) => ({ ...holiday, forClass: false }));
  });
}

export async function findStudentTeacher(
  caller: Caller,
  student: VisibleStudent,
  teacherId: string,
): Promise<Tables['teachers'] | undefined> {
  const teachers = await teachersOf(caller, await slotsOf(caller, student));
  return teachers.find(({ id }) => id === teacherId);
}

export function readTimetable(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return caller.remember(['timetable', student.id], async () => {
    const slots = await slotsOf(caller, student);
    const teachers: Teacher[] = (await teachersOf(caller, slots))
      .map(({ id, name, subjects, removed }) => ({
        id,
        name,
        subjects: JSON.parse(subjects) as string[],
        active: !removed,
      }))
      .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
    const { workingDays } = await readSchool(caller);
    const weekPatterns = [
      {
        validFrom: null,
        validTo: null,
        workingDays,
        weekNames: [],
        weeksSkipHolidays: false,
        weeks: [],
      },
    ];
    const holidays = await holidaysOf(caller);
    return versionedAnswer<Timetable>({
      slots,
      teachers,
      holidays,
      weekPatterns,
      specialDays: [],
      changes: [],
    });
  });
}
