import { byId, groupBy } from '@/core/collections';

import { classLabel } from '../../db/classes';
import type { Load } from '../context';
import { inDateOrder } from '../history';
import { numbered } from '../plan/compare';
import { addNote } from '../plan/plan';
import { studentNames } from '../plan/planned';

// An id never passes to another person or record.

type Named = { name: string; previousName?: string | null };

const TITLES = /\b(mr|mrs|ms|miss|mx|dr|prof|herr|frau|mme|shri|smt|family|and)\b/gi;
const letters = new Intl.Collator('en', { sensitivity: 'base' });

function wordsOf(name: string): string[] {
  return name.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function shareWord(a: string, b: string): boolean {
  if (a === b) return true;
  const others = wordsOf(b);
  return wordsOf(a).some((word) => others.some((other) => letters.compare(word, other) === 0));
}

function continues({ name, previousName }: Named, earlier: string): boolean {
  return shareWord(name, earlier) || shareWord(previousName ?? '', earlier);
}

function describeTakeover(id: string, earlier: string, name: string): string {
  return `"${id}" is ${earlier}, not ${name}. Give another person a new id. If this is the same person, give "${earlier}" as previousName`;
}

function judgeStudents(load: Load): void {
  const { records, plan, problems } = load;
  const stored = byId(plan.students.saved.flatMap(({ before }) => before ?? []));
  for (const [id, given] of groupBy(numbered(records.students), (row) => row.id)) {
    const rows = inDateOrder(given);
    const storedName = stored.get(id)?.name;
    // An export that repeats the student's past may reach the stored name only in a later row.
    const isKnown = storedName === undefined || rows.some((row) => continues(row, storedName));
    rows.forEach((row, i) => {
      const earlier = rows[i - 1]?.name ?? (isKnown ? row.name : storedName);
      if (!continues(row, earlier))
        problems.add('students', row.index, 'name', describeTakeover(id, earlier, row.name));
    });
  }
  for (const { index, before, after } of plan.students.saved) {
    if (before && before.name !== after.name)
      addNote(load, 'students', index, 'name', `${before.name} is now called ${after.name}`);
  }
}

function judgeAccounts({ records, plan, problems }: Load): void {
  for (const { index, before } of plan.accounts.saved) {
    const row = records.accounts?.[index ?? -1];
    if (!before || !row || [row.displayName, row.previousName].includes(before.displayName))
      continue;
    // "Mrs Nair" may become "Mrs Shah", but with another email too, the title proves nothing.
    const earlier =
      before.email === row.email ? before.displayName : before.displayName.replace(TITLES, ' ');
    if (continues({ ...row, name: row.displayName }, earlier)) continue;
    problems.add(
      'accounts',
      index,
      'displayName',
      describeTakeover(row.id, before.displayName, row.displayName),
    );
  }
}

const USE_NEW_ID = 'Give a new record a new id. To replace the stored one, delete it first';

async function judgeRemarks(load: Load): Promise<void> {
  const rewritten = load.plan.remarks.saved.flatMap(({ index, before, after }) =>
    before && before.text !== after.text ? { index, before, after } : [],
  );
  const redated = rewritten.filter(({ before, after }) => before.createdAt !== after.createdAt);
  const restarted = new Set(redated.length > 1 ? redated : []);
  const reused = rewritten.filter(
    (change) => change.before.studentId !== change.after.studentId || restarted.has(change),
  );
  const ids = reused.flatMap(({ before, after }) => [before.studentId, after.studentId]);
  const nameOf = await studentNames(load, ids);
  for (const { index, before, after } of reused) {
    const cause = `"${after.id}" is a remark about ${nameOf(before.studentId)}, and this is another, about ${nameOf(after.studentId)}`;
    load.problems.add('remarks', index, 'id', `${cause}. ${USE_NEW_ID}`);
  }
}

function judgeEntries({ plan, problems, today }: Load): void {
  const replaced = plan.entries.saved.flatMap(({ index, before, after }) => {
    if (!before || before.date === after.date) return [];
    const isSameText =
      before.topic === after.topic && (after.topic !== '' || before.homework === after.homework);
    return isSameText ? [] : { index, before, after };
  });
  // A weekly export that is numbered from 1 again meets the same slots.
  const idsRestart = replaced.filter(({ before }) => before.date < today).length > 1;
  for (const { index, before, after } of replaced) {
    const isSameSlot =
      before.slotId === after.slotId &&
      (after.slotId !== null || before.classKey === after.classKey);
    if (isSameSlot && !idsRestart) continue;
    const cause = `"${after.id}" is an entry of ${classLabel(before)} on ${before.date}, and this has another ${isSameSlot ? '' : 'slot, '}date and text`;
    problems.add('entries', index, 'id', `${cause}. ${USE_NEW_ID}`);
  }
}

export async function judgeIdentities(load: Load): Promise<void> {
  judgeStudents(load);
  judgeAccounts(load);
  judgeEntries(load);
  await judgeRemarks(load);
}
