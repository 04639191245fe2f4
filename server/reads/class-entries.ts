import type { ExpressionOrFactory, SqlBool } from 'kysely';

import type { Month } from '@/core/api/common';
import type { Entry } from '@/core/api/diary';
import { compareText } from '@/core/collections';
import { addDays, appliesOn } from '@/core/schedule/calendar';

import type { Caller } from '../auth/caller';
import { takersOf } from '../db/classes';
import type { LessonRows } from '../db/schedules';
import type { Span, Tables } from '../db/tables';
import { teacherName } from '../db/teacher-name';
import { lessonRowsOf } from './schedule';
import { rememberForYear } from './school';

export type ClassEntry = { entry: Entry; takers: string[] | null };

/** Dates compare as text, so the 31st serves as the end of any month. */
export function spanOfMonth(month: Month): Span {
  return { validFrom: `${month}-01`, validTo: `${month}-31` };
}

/** A change is as private as its slot, so it renames only an entry whose readers all take that. */
function changedSubject(
  { slots, changes }: LessonRows,
  entry: Pick<Entry, 'slotId' | 'date'>,
  takers: string[] | null,
): string | null {
  const change = changes.find(({ slotId, date }) => slotId === entry.slotId && date === entry.date);
  const slot =
    change && slots.find((form) => form.id === entry.slotId && appliesOn(form, entry.date));
  if (!slot) return null;
  const group = takersOf(slot);
  return !group || takers?.every((id) => group.includes(id)) ? change.subject : null;
}

async function findEntries(
  caller: Caller,
  classKey: string,
  which: ExpressionOrFactory<Tables, 'entries', SqlBool>,
): Promise<ClassEntry[]> {
  const rows = await caller.sql
    .selectFrom('entries')
    .select(['id', 'slotId', 'date', 'subject', 'topic', 'homework', 'homeworkDue', 'test'])
    .select([
      'teacherId',
      teacherName('entries'),
      'updatedAt',
      'slotSubject',
      'studentIds',
      'arrival',
    ])
    .where('schoolId', '=', caller.schoolId)
    .where('classKey', '=', classKey)
    .where(which)
    .execute();
  rows.sort((a, b) => compareText(a.date, b.date) || compareText(a.arrival, b.arrival));

  const { slots, changes } = await lessonRowsOf(caller, [classKey]);
  const renamed = { slots, changes: changes.filter(({ subject }) => subject) };
  return rows.map((row) => {
    const { id, slotId, date, topic, homework, homeworkDue, teacherId, teacherName, updatedAt } =
      row;
    const takers = takersOf(row);
    const subject = row.subject ?? changedSubject(renamed, row, takers) ?? row.slotSubject;
    const test = row.test === 1;
    return {
      entry: {
        id,
        slotId,
        date,
        subject,
        topic,
        homework,
        homeworkDue,
        test,
        teacherId,
        teacherName,
        updatedAt,
      },
      takers,
    };
  });
}

/** One query serves a month to everyone in the class. */
export function classMonth(caller: Caller, classKey: string, month: Month): Promise<ClassEntry[]> {
  const { validFrom, validTo } = spanOfMonth(month);
  return caller.remember(['month', classKey, month], () =>
    findEntries(caller, classKey, (eb) => eb.between('date', validFrom, validTo)),
  );
}

/** Homework from before this year that was still due when the last one ended. */
export function carriedHomework(caller: Caller, classKey: string): Promise<ClassEntry[]> {
  return rememberForYear(caller, ['carried', classKey], ({ details, year }) => {
    const eve = addDays(year.academicYearStart, -1);
    const lastYear = details.years.findLast(({ academicYearEnd }) => academicYearEnd <= eve);
    const end = lastYear?.academicYearEnd ?? eve;
    return findEntries(caller, classKey, (eb) =>
      eb.and([
        eb.between('date', addDays(end, -365), eve),
        eb('homeworkDue', '>', end),
        eb('homework', '!=', ''),
      ]),
    );
  });
}
