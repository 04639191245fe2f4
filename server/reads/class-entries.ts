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

// Read in the entries' own query, so that no load can come between a subject and its stamp.
const ITS_CHANGE = raw`from changes
  join slots on slots."schoolId" = changes."schoolId" and slots.id = changes."slotId"
  where changes."schoolId" = entries."schoolId" and changes."slotId" = entries."slotId"
    and changes.date = entries.date and changes.date between "validFrom" and "validTo"
    and slots."classKey" = entries."classKey"`;
const CHANGE_COLUMNS = [
  raw<string | null>`(select changes.subject ${ITS_CHANGE})`.as('changedSubject'),
  raw<string | null>`(select slots."studentIds" ${ITS_CHANGE})`.as('changedFor'),
] as const;

/** A change is as private as its slot, so it renames only an entry whose readers all take that. */
function changedSubjectFor(
  takers: string[] | null,
  row: Record<'changedSubject' | 'changedFor', string | null>,
): string | null {
  const group = takersOf({ studentIds: row.changedFor });
  return !group || takers?.every((id) => group.includes(id)) ? row.changedSubject : null;
}

async function findEntries(shown: ShownEntries): Promise<ClassEntry[]> {
  const rows = await shown
    .select([
      'id',
      'slotId',
      'date',
      'subject',
      'topic',
      'homework',
      'homeworkDue',
      'test',
      'stamp',
    ])
    .select([
      'teacherId',
      teacherName('entries'),
      'updatedAt',
      'slotSubject',
      'studentIds',
      'arrival',
    ])
    .select(CHANGE_COLUMNS)
    .execute();
  rows.sort((a, b) => compareText(a.date, b.date) || compareText(a.arrival, b.arrival));

  return rows.map((row) => {
    const { id, slotId, date, topic, homework, homeworkDue, teacherId, teacherName, updatedAt } =
      row;
    const takers = takersOf(row);
    const subject = row.subject ?? changedSubjectFor(takers, row) ?? row.slotSubject;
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
      stamp: row.stamp,
    };
  });
}

/** One query serves those dates to everyone in the class. */
export function classEntries(caller: Caller, classKey: string, days: Span): Promise<ClassEntry[]> {
  return rememberShown(caller, 'entries', classKey, days, findEntries);
}
