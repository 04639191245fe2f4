import type { InClass, SchoolClass } from './tables';

/** As a document's row gives it. */
export type NamedClass = { className?: string | null; section?: string | null };

/**
 * The same for every spelling of one class: `8` `A`, `08` `a`, and `08a` with no section.
 * It is stored, so a change here needs a migration.
 */
export function classKey({ className, section }: NamedClass): string {
  return `${className ?? ''} ${section ?? ''}`
    .normalize('NFC')
    .toLowerCase()
    .replace(/(?<=[\p{L}\d])[-./_](?=[\p{L}\d])/gu, ' ')
    .replace(/0*(\d+)/g, ' $1 ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function inClass(named: NamedClass): InClass {
  return {
    className: named.className ?? '',
    section: named.section ?? '',
    classKey: classKey(named),
  };
}

export function classLabel({ className, section }: SchoolClass): string {
  return `${className} ${section}`.trim();
}

/** The students that a slot or an entry is limited to, or null if it is for the whole class. */
export function takersOf(row: { studentIds: string | null }): string[] | null {
  return row.studentIds === null ? null : (JSON.parse(row.studentIds) as string[]);
}

export function storedTakers(ids: readonly string[] | null | undefined): string | null {
  return ids ? JSON.stringify([...new Set(ids)].sort()) : null;
}

export function isTakenBy(takers: readonly string[] | null, studentId: string): boolean {
  return takers?.includes(studentId) ?? true;
}
