import { useDeferredValue } from 'react';

import type { DayRow } from '@/core/schedule/periods';

import { useStudent } from './use-family';

const LESSONS_ON_A_SCREEN = 8;

function firstScreenOf<Item>(rows: DayRow<Item>[]): DayRow<Item>[] {
  let lessons = 0;
  for (const [index, row] of rows.entries()) {
    if (lessons >= LESSONS_ON_A_SCREEN) return rows.slice(0, index);
    if (row.kind === 'period') lessons += row.lessons.length;
  }
  return rows;
}

/** A day of many parallel groups runs far below the screen. That part follows the first paint. */
export function useRowsInSight<Item>(rows: DayRow<Item>[], needsAll = false): DayRow<Item>[] {
  const { id } = useStudent();
  const hasPainted = useDeferredValue(id, '') === id;
  return hasPainted || needsAll ? rows : firstScreenOf(rows);
}
