import { sameFields } from '@/core/collections';

import { findRows, rowKey } from '../../db/bulk';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import type { LessonName } from '../rows';
import { byKey, flagOf, keepingAbsent, numbered, planRemoval, planSave } from './compare';
import type { Numbered } from './compare';
import {
  candidatesFor,
  describeAmbiguity,
  describeNoLesson,
  namesPeriod,
  otherSubject,
  plannedLessons,
} from './lesson-names';
import type { LessonsOfClass } from './lesson-names';
import { addNote } from './plan';

type LessonChange = Tables['changes'];

/** The rows whose lesson can be told, each with its slot. The others are reported. */
function withSlots<Name extends LessonName>(
  load: Load,
  list: 'changes' | 'deleted.changes',
  names: Name[],
  lessonsOf: LessonsOfClass,
): (Numbered<Name> & { slotId: string })[] {
  return numbered(names).flatMap((name) => {
    const { index, slotId, date } = name;
    if (slotId) return { ...name, slotId };
    if (!namesPeriod(name)) {
      load.problems.add(list, index, 'slotId', 'Is required, or else className and period');
      return [];
    }
    const [lesson, ...others] = candidatesFor(name, lessonsOf);
    if (lesson && others.length === 0)
      return { ...name, slotId: lesson.slot.id, subject: otherSubject(name, lesson.slot) };
    if (lesson) load.problems.add(list, index, 'period', describeAmbiguity([lesson, ...others]));
    else if (list === 'changes') {
      // On a day that is over or off, no family misses anything.
      const matters = date >= load.today && lessonsOf(name, date).length > 0;
      if (matters) load.problems.add(list, index, 'period', describeNoLesson(name));
      else addNote(load, list, index, 'period', `Not loaded: ${describeNoLesson(name)}`);
    }
    return [];
  });
}

function changeOf(load: Load, row: Row<'changes'> & { slotId: string }): LessonChange {
  return {
    schoolId: load.schoolId,
    slotId: row.slotId,
    date: row.date,
    cancelled: flagOf(row.cancelled),
    subject: row.subject ?? null,
    teacherId: row.teacherId ?? null,
    room: row.room || null,
    startTime: row.startTime ?? null,
    endTime: row.endTime ?? null,
    note: (row.note && load.plainText(row.note).trim()) || null,
  };
}

export async function planChanges(load: Load): Promise<void> {
  const { changes = [], deleted: { changes: deletions = [] } = {} } = load.records;
  const lessonsOf = await plannedLessons(load, [...changes, ...deletions].filter(namesPeriod));
  const rows = withSlots(load, 'changes', changes, lessonsOf);
  const deleted = withSlots(load, 'deleted.changes', deletions, lessonsOf).map(
    ({ slotId, date }) => ({ slotId, date }),
  );
  const stored = byKey(
    'changes',
    await findRows(
      load,
      'changes',
      'slotId',
      [...rows, ...deleted].map((row) => row.slotId),
    ),
  );
  planRemoval(load, 'changes', stored.values(), deleted);

  const deletedKeys = new Set(deleted.map((key) => rowKey('changes', key)));
  const firsts = new Map<string, Numbered<LessonChange>>();
  for (const row of rows) {
    const { index } = row;
    const key = rowKey('changes', row);
    const [before, first] = [stored.get(key), firsts.get(key)];
    const after = keepingAbsent(load, 'changes', row, before, changeOf(load, row));
    if (deletedKeys.has(key))
      load.problems.add('changes', index, 'date', 'Is also in deleted.changes');
    if (!first) {
      firsts.set(key, { ...after, index });
      planSave(load, 'changes', index, before, after);
    } else if (!sameFields(after, first)) {
      // Rows that agree are the periods of one long lesson.
      load.problems.add(
        'changes',
        index,
        'date',
        `Changes the same lesson differently from row ${first.index + 1}`,
      );
    }
  }
}
