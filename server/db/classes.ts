import { keyOf } from '@/core/collections';

import type { SchoolClass } from './tables';

export function classKey({ className, section }: SchoolClass): string {
  return keyOf(className, section);
}

/** The students that a slot or an entry is limited to, or null if it is for the whole class. */
export function takersOf(row: { studentIds: string | null }): string[] | null {
  return row.studentIds === null ? null : (JSON.parse(row.studentIds) as string[]);
}

export function isTakenBy(takers: readonly string[] | null, studentId: string): boolean {
  return takers?.includes(studentId) ?? true;
}
