import type { InClass, SchoolClass } from './tables';

/**
 * The same for every spelling of one class: `8` `A`, `08` `a`, and `08a` with no section.
 * It is stored, so a change here needs a migration.
 */
export function classKey({ className, section }: SchoolClass): string {
  return `${className} ${section}`
    .normalize('NFC')
    .toLowerCase()
    .replace(/(?<=[\p{L}\d])[-./_](?=[\p{L}\d])/gu, ' ')
    .replace(/0*(\d+)/g, ' $1 ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function inClass({ className, section }: SchoolClass): InClass {
  return { className, section, classKey: classKey({ className, section }) };
}

export function classLabel({ className, section }: SchoolClass): string {
  return `${className} ${section}`.trim();
}

/** The students that a slot or an entry is limited to, or null if it is for the whole class. */
export function takersOf(row: { studentIds: string | null }): string[] | null {
  return row.studentIds === null ? null : (JSON.parse(row.studentIds) as string[]);
}

export function isTakenBy(takers: readonly string[] | null, studentId: string): boolean {
  return takers?.includes(studentId) ?? true;
}
