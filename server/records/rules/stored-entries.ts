import { classLabel, isTakenBy, takersOf } from '../../db/classes';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { plannedHistories } from '../plan/planned';
import { membersOf } from './groups';

// A stored entry reaches other readers only by an explicit word.

type Entry = Tables['entries'];

async function readersOf(load: Load, entry: Entry): Promise<string> {
  return entry.studentIds ? membersOf(load, entry) : classLabel(entry);
}

function gainsMembers(before: Entry, after: Entry): boolean {
  return takersOf(after)?.some((id) => !isTakenBy(takersOf(before), id)) ?? false;
}

/** Whether a slot's past has become another lesson's, as when its id is reused. */
function changesHands(before: Entry, after: Entry): boolean {
  if (before.classKey !== after.classKey) return true;
  const readers = takersOf(before) ?? [];
  const losesAll = readers.length > 0 && !readers.some((id) => isTakenBy(takersOf(after), id));
  return gainsMembers(before, after) && (losesAll || before.slotSubject !== after.slotSubject);
}

async function judgeMovedEntry(
  load: Load,
  index: number,
  before: Entry,
  after: Entry,
): Promise<void> {
  const row = load.records.entries?.[index];
  const opens = before.studentIds !== null && after.studentIds === null;
  if (opens ? row?.wholeClass : row?.corrected) return;
  if (!opens && before.slotId === after.slotId) return;

  // A teacher may move an entry to the right class. It is otherwise if the slots swapped their ids.
  const slotId = after.slotId ?? '';
  const forms =
    before.classKey === after.classKey
      ? []
      : (await plannedHistories(load, 'slots', [slotId])).get(slotId);
  const isRenumbered = forms?.some((form) => form.classKey === before.classKey);
  if (!opens && !isRenumbered && !gainsMembers(before, after)) return;

  const cause = `"${after.id}" is only for ${await readersOf(load, before)}, in the slot "${before.slotId}"`;
  const wayOn = `Give that slotId, or set ${opens ? 'wholeClass' : 'corrected'} to show it to ${await readersOf(load, after)}`;
  load.problems.add('entries', index, 'slotId', `${cause}. ${wayOn}`);
}

export async function judgeStoredEntries(load: Load): Promise<void> {
  const { plan, records, problems, today } = load;
  const settled = new Set(records.slots?.flatMap((row) => (row.corrected ? row.id : [])));
  for (const { index, before, after } of plan.entries.saved) {
    if (!before || (before.studentIds === after.studentIds && before.classKey === after.classKey))
      continue;
    const slotId = after.slotId ?? '';
    const revision =
      before.slotId === slotId && before.date === after.date && plan.slots.get(slotId);
    if (!revision) {
      if (index !== null) await judgeMovedEntry(load, index, before, after);
    } else if (!settled.has(slotId) && after.date <= today && changesHands(before, after)) {
      settled.add(slotId);
      const cause = `Would show the entries of ${before.slotSubject}, for ${await readersOf(load, before)}, to ${await readersOf(load, after)}`;
      const wayOn = 'Give another lesson a new id or a later validFrom, or set corrected';
      problems.add('slots', revision.index, 'id', `${cause}. ${wayOn}`);
    }
  }
}
