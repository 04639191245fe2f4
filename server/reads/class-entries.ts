import { sql as raw } from 'kysely';

import type { Entry } from '@/core/api/diary';
import { compareText } from '@/core/collections';

import type { Caller } from '../auth/caller';
import { takersOf } from '../db/classes';
import type { Span } from '../db/tables';
import { teacherName } from '../db/teacher-name';
import { rememberShown } from './shown-entries';
import type { ShownEntries } from './shown-entries';

export type ClassEntry = { entry: Entry; takers: string[] | null; stamp: number };

// A change is as private as its slot, so it renames only an entry that has the slot's readers. It is
// read in the entries' own query, so that no load can come between a subject and its stamp.
const SUBJECT = raw<string | null>`coalesce(entries.subject, (
  select changes.subject from changes
  join slots on slots."schoolId" = changes."schoolId" and slots.id = changes."slotId"
  where changes."schoolId" = entries."schoolId" and changes."slotId" = entries."slotId"
    and changes.date = entries.date and changes.date between "validFrom" and "validTo"
    and slots."classKey" = entries."classKey"
    and slots."studentIds" is not distinct from entries."studentIds"
), "slotSubject")`.as('subject');

async function findEntries(shown: ShownEntries): Promise<ClassEntry[]> {
  const rows = await shown
    .select(['id', 'slotId', 'date', SUBJECT, 'topic', 'homework', 'homeworkDue', 'test', 'stamp'])
    .select(['teacherId', teacherName('entries'), 'updatedAt', 'studentIds', 'arrival'])
    .execute();
  rows.sort((a, b) => compareText(a.date, b.date) || compareText(a.arrival, b.arrival));

  return rows.map(({ studentIds, stamp, arrival, ...fields }) => ({
    entry: { ...fields, test: fields.test === 1 },
    takers: takersOf({ studentIds }),
    stamp,
  }));
}

/** One query serves those dates to everyone in the class. */
export function classEntries(caller: Caller, classKey: string, days: Span): Promise<ClassEntry[]> {
  return rememberShown(caller, 'entries', classKey, days, findEntries);
}
