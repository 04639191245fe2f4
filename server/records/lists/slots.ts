import { groupBy } from '@/core/collections';

import { classKey, inClass } from '../../db/classes';
import { findHistories, replaceHistories } from '../../db/histories';
import type { Histories } from '../../db/histories';
import { LATEST } from '../../db/spans';
import type { Span, Tables } from '../../db/tables';
import { referencesTo } from '../context';
import type { Load } from '../context';
import type { Row } from '../document';
import { revise, sameHistory, without } from '../history';
import type { Statement } from '../history';
import { followSlots } from './entry-placement';

type SlotContent = Omit<Tables['slots'], keyof Span>;

function statementOf(schoolId: string, row: Row<'slots'>): Statement<SlotContent> {
  const {
    validFrom,
    validTo,
    teacherId = null,
    studentIds,
    wholeClass,
    corrected,
    ...fields
  } = row;
  const takers = studentIds ? JSON.stringify([...new Set(studentIds)].sort()) : null;
  return {
    content: {
      ...fields,
      ...inClass(row),
      kind: row.kind ?? 'lesson',
      week: row.week ?? null,
      lastPeriod: row.lastPeriod ?? row.period,
      shortName: row.shortName || null,
      group: row.group || null,
      room: row.room || null,
      schoolId,
      teacherId,
      studentIds: takers,
    },
    validFrom,
    validTo,
  };
}

async function checkReferences(load: Load): Promise<void> {
  const isTeacher = await referencesTo(load, 'teachers');
  const isStudent = await referencesTo(load, 'students');
  load.records.slots?.forEach((row, index) => {
    isTeacher('slots', index, 'teacherId', row.teacherId);
    for (const id of row.studentIds ?? []) isStudent('slots', index, 'studentIds', id);
  });
}

async function classesWithTimetable({ sql, schoolId }: Load): Promise<Set<string>> {
  const classes = await sql
    .selectFrom('slots')
    .select(['className', 'section'])
    .distinct()
    .where('schoolId', '=', schoolId)
    .execute();
  return new Set(classes.map(classKey));
}

export async function loadSlots(load: Load): Promise<void> {
  const { schoolId, records, today, effects } = load;
  const rowsById = groupBy(records.slots ?? [], (row) => row.id);
  const ids = new Set([...rowsById.keys(), ...(records.deleted?.slots ?? [])]);
  if (ids.size === 0) return;

  await checkReferences(load);
  const timetabled = await classesWithTimetable(load);
  const stored = await findHistories(load, 'slots', ids);
  const revised: Histories<'slots'> = new Map();

  for (const id of ids) {
    const before = stored.get(id) ?? [];
    const rows = rowsById.get(id);
    const after = rows
      ? revise(
          before,
          rows.map((row) => statementOf(schoolId, row)),
          {
            today,
            // A slot added to a timetable in use must not turn up on its past pages.
            reachesBack: !rows.some((row) => timetabled.has(classKey(row))),
          },
        )
      : without(before, { validFrom: today, validTo: LATEST });
    if (sameHistory(before, after)) continue;

    revised.set(id, after);
    load.result.counts.slots[!rows ? 'removed' : before.length > 0 ? 'changed' : 'added']++;
    for (const form of [...before, ...after]) effects.classes.add(classKey(form));
  }

  await replaceHistories(load, 'slots', revised);
  await followSlots(load, revised);
}
