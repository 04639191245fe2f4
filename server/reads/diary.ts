import { sql as raw } from 'kysely';

import type { Month, SchoolDate } from '@/core/api/common';
import type { DiaryEntries, Versions } from '@/core/api/diary';
import { groupBy, idsOf } from '@/core/collections';
import { appliesOn, monthOf } from '@/core/schedule/calendar';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { isTakenBy, takersOf } from '../db/classes';
import { overlap } from '../db/spans';
import type { InClass, Span } from '../db/tables';
import { versionedAnswer, versionOf } from './answer';
import type { Answer } from './answer';
import { classEntries } from './class-entries';
import type { ClassEntry } from './class-entries';
import { rememberShown } from './shown-entries';

/** The entries of one month that have the same readers. */
type Tally = Pick<ClassEntry, 'takers' | 'stamp'> & { month: Month };

/** Dates compare as text, so the 31st serves as the end of any month. */
function spanOfMonth(month: Month): Span {
  return { validFrom: `${month}-01`, validTo: `${month}-31` };
}

/** From the sum of the entries' stamps, which the database can give without handing them over. */
function versionOfStamps(parts: { stamp: number }[]): string {
  return versionOf(String(parts.reduce((sum, { stamp }) => sum + stamp, 0)));
}

export async function entriesOfMonth(
  caller: Caller,
  student: VisibleStudent,
  month: Month,
): Promise<ClassEntry[]> {
  const days = spanOfMonth(month);
  const seen: ClassEntry[] = [];
  for (const membership of student.memberships.filter((held) => overlap(held, days))) {
    for (const found of await classEntries(caller, membership.classKey, days)) {
      if (appliesOn(membership, found.entry.date) && isTakenBy(found.takers, student.id))
        seen.push(found);
    }
  }
  return seen;
}

export async function entriesOfDay(
  caller: Caller,
  student: VisibleStudent,
  date: SchoolDate,
): Promise<ClassEntry[]> {
  const month = await entriesOfMonth(caller, student, monthOf(date));
  return month.filter(({ entry }) => entry.date === date);
}

/** Keyed by the entries themselves, so that classmates who see the same ones share one answer. */
export function answerWith(caller: Caller, found: ClassEntry[]): Promise<Answer> {
  const entries = found.map(({ entry }) => entry);
  return caller.remember(['answer', idsOf(entries).join('\0')], async () =>
    versionedAnswer<DiaryEntries>({ entries }, versionOfStamps(found)),
  );
}

function talliesOf(caller: Caller, membership: InClass & Span): Promise<Tally[]> {
  return rememberShown(caller, 'tallies', membership.classKey, membership, async (shown) => {
    const rows = await shown
      .select((eb) => [
        raw<Month>`substr(date, 1, 7)`.as('month'),
        'studentIds',
        eb.fn.sum('stamp').as('sum'),
      ])
      .groupBy(['month', 'studentIds'])
      .orderBy('month')
      .execute();
    return rows.map((row) => ({ month: row.month, takers: takersOf(row), stamp: Number(row.sum) }));
  });
}

export async function monthVersions(
  caller: Caller,
  student: VisibleStudent,
): Promise<Versions['months']> {
  const tallies: Tally[] = [];
  for (const membership of student.memberships)
    tallies.push(...(await talliesOf(caller, membership)));
  const own = tallies.filter(({ takers }) => isTakenBy(takers, student.id));
  return Object.fromEntries(
    [...groupBy(own, ({ month }) => month)].map(([month, parts]) => [
      month,
      versionOfStamps(parts),
    ]),
  );
}
