import { idsOf } from '@/core/collections';

import { findRows } from '../../db/bulk';
import { findLookalikes, looseId } from '../../db/lookalikes';
import type { IdTable } from '../../db/lookalikes';
import type { Load } from '../context';
import type { ListName } from '../document';

/** The fields that hold another list's ids. */
const REFERENCES: Record<IdTable, [ListName, string][]> = {
  teachers: [
    ['slots', 'teacherId'],
    ['entries', 'teacherId'],
    ['changes', 'teacherId'],
    ['remarks', 'teacherId'],
  ],
  students: [
    ['slots', 'studentIds'],
    ['attendance', 'studentId'],
    ['remarks', 'studentId'],
    ['links', 'studentId'],
  ],
  accounts: [['links', 'accountId']],
  slots: [
    ['entries', 'slotId'],
    ['changes', 'slotId'],
  ],
  entries: [],
  remarks: [],
};

type Place = { list: string; index: number | null; field: string | null };
type Mention = Place & { id: string };

/** Where each id first comes in one field of a list: a wrong one may be on thousands of rows. */
function mentionsIn(list: string, rows: readonly unknown[] = [], field: string | null): Mention[] {
  const mentions = new Map<string, Mention>();
  rows.forEach((row, index) => {
    const value = (field ? Reflect.get(Object(row), field) : row) as string | string[] | null;
    if (!value || (typeof value === 'string' && mentions.has(value))) return;
    for (const id of [value].flat())
      if (!mentions.has(id)) mentions.set(id, { list, index, field, id });
  });
  return [...mentions.values()];
}

function newIds({ plan }: Load, list: IdTable): Mention[] {
  const added =
    list === 'slots'
      ? [...plan.slots].flatMap(([id, { before, index }]) =>
          before.length === 0 ? { id, index } : [],
        )
      : plan[list].saved.flatMap(({ before, after, index }) =>
          before ? [] : { id: after.id, index },
        );
  return added.map(({ id, index }) => ({ list, index, field: 'id', id }));
}

async function judgeIdsOf(load: Load, table: IdTable): Promise<void> {
  const { records, plan, problems } = load;
  const refuse = ({ list, index, field }: Place, cause: string): void =>
    problems.add(list, index, field, cause);
  const references = REFERENCES[table].flatMap(([list, field]) => [
    ...mentionsIn(list, records[list], field),
    ...mentionsIn(`deleted.${list}`, records.deleted?.[list], field),
  ]);
  const deletions = mentionsIn(`deleted.${table}`, records.deleted?.[table], null);
  const added = newIds(load, table);

  const stored = new Set(
    idsOf(await findRows(load, table, 'id', idsOf([...references, ...deletions]))),
  );
  const unmatched = [...references, ...deletions].filter(({ id }) => !stored.has(id));
  const lookalikes = await findLookalikes(load, table, idsOf([...added, ...unmatched]));
  const deleted = new Set(idsOf(deletions));
  const twinOf = (id: string): string | undefined =>
    lookalikes.get(looseId(id))?.find((other) => other !== id && !deleted.has(other));
  const describeTwin = (id: string, twin: string): string =>
    `"${id}" differs from "${twin}" only in case or leading zeros`;

  for (const mention of added) {
    const { id } = mention;
    const twin = twinOf(id);
    if (twin)
      refuse(
        mention,
        `${describeTwin(id, twin)}. Write it the same way, or give another record a distinct id`,
      );
    else lookalikes.set(looseId(id), [id]);
  }
  if (references.length + deletions.length === 0) return;

  const given = new Set(idsOf(records[table] ?? []));
  // Teachers and slots outlive their deletion.
  const erased = new Set(
    table === 'students' || table === 'accounts' ? idsOf(plan[table].removed) : [],
  );
  for (const mention of [...references, ...deletions]) {
    const { id, list } = mention;
    if (given.has(id) || (stored.has(id) && !erased.has(id))) continue;
    const twin = stored.has(id) ? undefined : twinOf(id);
    // A list that has the twin and deletes this id tells the two apart.
    if (twin && !(mention.field === null && given.has(twin))) {
      refuse(mention, `${describeTwin(id, twin)}. Write it the same way, or take this row out`);
    } else if (!list.startsWith('deleted.') && !(list === 'entries' && table === 'slots')) {
      refuse(mention, `"${id}" is not among the school's ${table}`);
    }
  }
}

/** Every reference names a record, and no id is a near miss for another. */
export async function judgeIds(load: Load): Promise<void> {
  for (const table of Object.keys(REFERENCES) as IdTable[]) await judgeIdsOf(load, table);
}
