import { addDays } from '@/core/schedule/calendar';

import { findRows } from '../../db/bulk';
import { classLabel, inClass } from '../../db/classes';
import { findHistories } from '../../db/histories';
import { yearOn } from '../../db/school-details';
import { ALWAYS, formOn, nearestForm } from '../../db/spans';
import type { InClass, SchoolClass, Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { alteredOn, inDateOrder, revise, sameHistory, withForm } from '../history';
import { keepingAbsent } from './compare';
import type { Numbered } from './compare';
import { addNote } from './plan';

type Membership = Tables['memberships'];
type Placing = Numbered<Row<'students'>> & InClass;
type Student = { id: string; rows: Placing[]; before: Membership[]; movedOn?: string | null };
export type StoredStudents = Map<string, Tables['students']>;
export type StudentRows = Map<string, Numbered<Row<'students'>>[]>;

/** A class is spelt as its other students have it, so only a list with them all respells it. */
async function spellingsOf(load: Load, rows: Placing[]): Promise<Map<string, SchoolClass>> {
  const named = new Set(rows.map((row) => row.id));
  const members = await findRows(
    load,
    'memberships',
    'classKey',
    rows.map((row) => row.classKey),
  );
  const others = members.filter(({ id, validTo }) => !named.has(id) && validTo >= load.today);
  return new Map(
    [...others, ...rows]
      .reverse()
      .map(({ classKey, className, section }) => [classKey, { className, section }]),
  );
}

/** An export may date a student's row by their admission for good. A move then holds from today. */
function withoutAdmissionDate<Given extends Row<'students'>>(
  { today }: Load,
  rows: Given[],
  [first]: Membership[],
): Given[] {
  const [row] = rows;
  const repeatsAdmission =
    rows.length === 1 && first && row?.validFrom === first.validFrom && first.validFrom < today;
  return repeatsAdmission && !row.corrected ? [{ ...row, validFrom: null }] : rows;
}

export function firstDated<Given extends Row<'students'>>(rows: Given[]): Given | undefined {
  return inDateOrder(rows).find(({ validFrom }) => validFrom);
}

/** A row that gives a later date for a class that the student has by then. */
type Restatement = { row: Placing; date: string; since: string; movedFrom: Membership | undefined };

function restatementOf(
  { school, today }: Load,
  { rows, before, movedOn }: Student,
): Restatement | undefined {
  const row = firstDated(rows);
  const date = row?.validFrom;
  const held = date ? formOn(before, date) : undefined;
  if (!row || !date || held?.classKey !== row.classKey || [held.validFrom, movedOn].includes(date))
    return undefined;
  const since = held.validFrom;
  const isRecent =
    since > today ||
    (since > yearOn(school, date).academicYearStart &&
      date <= yearOn(school, since).academicYearEnd);
  return { row, date, since, movedFrom: isRecent ? before[before.indexOf(held) - 1] : undefined };
}

/**
 * A move that is dated anew, to a day still ahead, has been put off. Not so if students who did not
 * move have that date too: it is then a term's first day.
 */
function postponements(load: Load, students: Student[]): Map<string, Membership> {
  const restatements = students.flatMap((student) => restatementOf(load, student) ?? []);
  const termStarts = new Set(
    restatements.flatMap(({ date, movedFrom }) => (movedFrom ? [] : date)),
  );
  const postponed = new Map<string, Membership>();
  for (const { row, date, since, movedFrom } of restatements) {
    if (!movedFrom || termStarts.has(date)) continue;
    const move = `${row.name}'s move to ${classLabel(row)} on ${since}`;
    const outcome =
      date > load.today
        ? `is put off until ${date}`
        : `stays. To put it later, add a row for ${classLabel(movedFrom)} from ${since}`;
    addNote(load, 'students', row.index, 'validFrom', `${move} ${outcome}`);
    if (date > load.today) postponed.set(row.id, { ...movedFrom, validTo: addDays(date, -1) });
  }
  return postponed;
}

export async function planMemberships(
  load: Load,
  rowsById: StudentRows,
  details: StoredStudents,
): Promise<void> {
  const { schoolId, today } = load;
  const stored = await findHistories(load, 'memberships', rowsById.keys());
  const students = [...rowsById].map(([id, given]): Student => {
    const before = stored.get(id) ?? [];
    const rows = withoutAdmissionDate(load, given, before).map((row) => {
      const { className, section = '' } = row;
      const held = nearestForm(before, row.validFrom ?? today);
      return {
        ...row,
        ...inClass(keepingAbsent(load, 'students', row, held, { className, section })),
      };
    });
    return { id, rows, before, movedOn: details.get(id)?.movedOn };
  });
  const spellings = await spellingsOf(
    load,
    students.flatMap(({ rows }) => rows),
  );
  const spelt = (form: InClass): InClass => inClass(spellings.get(form.classKey) ?? form);
  const postponed = postponements(load, students);

  for (const { id, rows, before } of students) {
    const longer = postponed.get(id);
    const history = alteredOn(longer ? withForm(before, longer) : before, ALWAYS, spelt);
    const statements = rows.map((row) => ({
      content: { schoolId, id, ...spelt(row) },
      validFrom: row.validFrom,
    }));
    const after = revise(history, statements, { today, reachesBack: true });
    if (sameHistory(before, after)) continue;
    load.plan.memberships.set(id, { index: rows[0]?.index ?? null, before, after });
  }
}
