import type { Holiday, LessonChange, Slot, Timetable } from '@/core/api/timetable';
import { compareText, groupBy, idsOf } from '@/core/collections';
import { appliesOn, datesBetween } from '@/core/schedule/calendar';
import type { AcademicYear } from '@/core/schedule/calendar';

import { findRows } from './bulk';
import { classKey, isTakenBy, takersOf } from './classes';
import type { SchoolDetails } from './school-details';
import { ALWAYS, formOn, overlap, spanOfYear, validityOf } from './spans';
import type { InClass, SchoolScope, Span, Tables } from './tables';

/** What holds for the whole school. */
export type CalendarRows = Pick<SchoolDetails, 'weekForms'> & {
  holidays: Tables['holidays'][];
  specialDays: Tables['specialDays'][];
};
/** Every form of some classes' slots, and the changes to them. */
export type LessonRows = { slots: Tables['slots'][]; changes: Tables['changes'][] };

/** A student, or with no id a class with all its groups. */
export type Audience = { id?: string; memberships: readonly (InClass & Span)[] };
export type StoredSchedule = {
  school: AcademicYear;
  timetable: Omit<Timetable, 'teachers' | 'version'>;
};

export function wholeClass(schoolClass: InClass): Audience {
  return { memberships: [{ ...schoolClass, ...ALWAYS }] };
}

export async function findCalendarRows(
  { sql, schoolId }: SchoolScope,
  { weekForms }: Pick<SchoolDetails, 'weekForms'>,
): Promise<CalendarRows> {
  const holidays = sql.selectFrom('holidays').selectAll().where('schoolId', '=', schoolId);
  const specialDays = sql.selectFrom('specialDays').selectAll().where('schoolId', '=', schoolId);
  return {
    weekForms,
    holidays: await holidays.execute(),
    specialDays: await specialDays.execute(),
  };
}

export async function findLessonRows(
  scope: SchoolScope,
  classKeys: Iterable<string>,
): Promise<LessonRows> {
  const slots = await findRows(scope, 'slots', 'classKey', classKeys);
  return { slots, changes: await findRows(scope, 'changes', 'slotId', idsOf(slots)) };
}

function byDate(a: { date: string }, b: { date: string }): number {
  return compareText(a.date, b.date);
}

function inWeekOrder(a: Slot, b: Slot): number {
  return (
    a.weekday - b.weekday ||
    a.period - b.period ||
    compareText(a.id, b.id) ||
    compareText(a.validFrom ?? '', b.validFrom ?? '')
  );
}

function slotsOf(forms: LessonRows['slots'], { id, memberships }: Audience, span: Span): Slot[] {
  const slots = memberships.flatMap((membership) =>
    forms.flatMap((form) => {
      const days = form.classKey === membership.classKey && overlap(form, membership);
      if (!days || !overlap(days, span)) return [];
      const takers = takersOf(form);
      if (id !== undefined && !isTakenBy(takers, id)) return [];
      const { schoolId, classKey, studentIds, ...fields } = form;
      const { className, section } = membership;
      return { ...fields, className, section, ...validityOf(days), assigned: takers !== null };
    }),
  );
  return slots.sort(inWeekOrder);
}

/** Only on the dates when the audience has the slot, so a change is as private as its slot. */
function changesTo(slots: Slot[], changes: LessonRows['changes'], span: Span): LessonChange[] {
  const forms = groupBy(slots, (slot) => slot.id);
  return changes
    .filter(({ date }) => appliesOn(span, date))
    .filter(({ slotId, date }) => forms.get(slotId)?.some((form) => appliesOn(form, date)))
    .map(({ schoolId, cancelled, ...fields }) => ({ ...fields, cancelled: cancelled === 1 }))
    .sort((a, b) => byDate(a, b) || compareText(a.slotId, b.slotId));
}

/** A holiday that names no section is for all the sections of its class. */
function isOff(schoolClass: InClass | undefined, holiday: InClass): boolean {
  if (holiday.classKey === '' || holiday.classKey === schoolClass?.classKey) return true;
  if (!schoolClass || holiday.section !== '') return false;
  return holiday.classKey === classKey({ className: schoolClass.className, section: '' });
}

function holidaysOf(rows: CalendarRows['holidays'], { memberships }: Audience): Holiday[] {
  // Where two share a date, the later in this order stands: the school's over a class's.
  const ranked = rows.toSorted((a, b) => compareText(b.classKey, a.classKey) || byDate(a, b));
  const holidays = new Map<string, Holiday>();
  for (const row of ranked) {
    for (const date of datesBetween(row.date, row.endDate)) {
      if (!isOff(formOn(memberships, date), row)) continue;
      holidays.set(date, { date, title: row.title, forClass: row.classKey !== '' });
    }
  }
  return [...holidays.values()].sort(byDate);
}

/** What `lessonsOn` needs for the dates of `year`, in the API's forms and in a fixed order. */
export function scheduleOf(
  rows: CalendarRows & LessonRows,
  audience: Audience,
  year: AcademicYear,
): StoredSchedule {
  const span = spanOfYear(year);
  const slots = slotsOf(rows.slots, audience, span);
  // A cycle that skips holidays counts them from its named week, which may lie in another year.
  const countsHolidays = rows.weekForms.some((form) => form.weeksSkipHolidays);
  return {
    school: year,
    timetable: {
      slots,
      changes: changesTo(slots, rows.changes, span),
      holidays: holidaysOf(rows.holidays, audience).filter(
        ({ date, forClass }) => appliesOn(span, date) || (countsHolidays && !forClass),
      ),
      weekPatterns: rows.weekForms.map((form) => ({ ...form, ...validityOf(form) })),
      specialDays: rows.specialDays
        .filter(({ date }) => appliesOn(span, date) || countsHolidays)
        .map(({ schoolId, ...day }) => day)
        .sort(byDate),
    },
  };
}
