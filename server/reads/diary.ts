import type { Month, SchoolDate } from '@/core/api/common';
import type { DiaryEntries, Entry } from '@/core/api/diary';
import { compareText, idsOf } from '@/core/collections';
import { appliesOn, monthOf } from '@/core/schedule/calendar';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { classKey, isTakenBy, takersOf } from '../db/classes';
import { overlap } from '../db/spans';
import type { SchoolClass, Span } from '../db/tables';
import { teacherName } from '../db/teacher-name';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { academicYearOf } from './school';

type ClassEntry = { entry: Entry; takers: string[] | null };

/** Dates compare as text, so the 31st serves as the end of any month. */
function spanOfMonth(month: Month): Span {
  return { validFrom: `${month}-01`, validTo: `${month}-31` };
}

/** One query serves a month to everyone in the class. */
function classMonth(caller: Caller, schoolClass: SchoolClass, month: Month): Promise<ClassEntry[]> {
  return caller.remember(['month', classKey(schoolClass), month], async () => {
    const { validFrom, validTo } = spanOfMonth(month);
    const rows = await caller.sql
      .selectFrom('entries')
      .selectAll()
      .select(teacherName('entries'))
      .where('schoolId', '=', caller.schoolId)
      .where('className', '=', schoolClass.className)
      .where('section', '=', schoolClass.section)
      .where((eb) => eb.between('date', validFrom, validTo))
      .execute();
    rows.sort((a, b) => compareText(a.date, b.date) || compareText(a.arrival, b.arrival));
    return rows.map((row) => {
      const { id, slotId, date, topic, homework, homeworkDue, teacherId, teacherName, updatedAt } =
        row;
      const subject = row.subject ?? row.slotSubject;
      return {
        entry: {
          id,
          slotId,
          date,
          subject,
          topic,
          homework,
          homeworkDue,
          test: false,
          teacherId,
          teacherName,
          updatedAt,
        },
        takers: takersOf(row),
      };
    });
  });
}

/** The span lies within one month. */
async function entriesIn(caller: Caller, student: VisibleStudent, span: Span): Promise<Entry[]> {
  const inYear = overlap(span, await academicYearOf(caller));
  const entries: Entry[] = [];
  for (const membership of student.memberships) {
    const days = inYear && overlap(inYear, membership);
    if (!days) continue;
    for (const { entry, takers } of await classMonth(caller, membership, monthOf(span.validFrom))) {
      if (appliesOn(days, entry.date) && isTakenBy(takers, student.id)) entries.push(entry);
    }
  }
  return entries;
}

/** Keyed by the entries themselves, so that classmates who see the same ones share one answer. */
export function answerWith(caller: Caller, entries: Entry[]): Promise<Answer> {
  return caller.remember(['entries', idsOf(entries).join('\0')], async () =>
    versionedAnswer<DiaryEntries>({ entries }),
  );
}

export function entriesOfDay(
  caller: Caller,
  student: VisibleStudent,
  date: SchoolDate,
): Promise<Entry[]> {
  return entriesIn(caller, student, { validFrom: date, validTo: date });
}

export function entriesOfMonth(
  caller: Caller,
  student: VisibleStudent,
  month: Month,
): Promise<Entry[]> {
  return entriesIn(caller, student, spanOfMonth(month));
}
