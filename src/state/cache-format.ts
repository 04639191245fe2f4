import { monthOf, monthsApart } from '@/core/schedule/calendar';
import { schoolTime } from '@/core/schedule/clock';
import type { Expendable } from '@/src/services/storage';
import { monthOfResource } from '@/src/services/student-api';

import { isStudentKey, type StudentKey } from './scope';

// How cached answers lie in storage. A new format takes a new number and a migration.
export const CACHE_PREFIX = 'cache/';
const FORMAT_PREFIX = `${CACHE_PREFIX}2/`;

/** The name under which the time of a student's last complete sync is kept. */
export const CHECKED_AT = 'checked-at';

export type CachedValue = { savedAt: number; data: unknown };

function unlessDamaged<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

export function toStorageKey(key: StudentKey): string {
  return FORMAT_PREFIX + JSON.stringify(key);
}

export function fromStorageKey(storageKey: string): StudentKey | undefined {
  if (!storageKey.startsWith(FORMAT_PREFIX)) return undefined;
  const key: unknown = unlessDamaged(() => JSON.parse(storageKey.slice(FORMAT_PREFIX.length)));
  return isStudentKey(key) ? key : undefined;
}

// For each resource, its lists and a text field that every row of that list has.
const LISTS: Record<string, Record<string, string>> = {
  timetable: { slots: 'subject', teachers: 'name', holidays: 'date' },
  attendance: { records: 'date' },
  remarks: { remarks: 'text' },
  requests: { requests: 'subject' },
  diary: { entries: 'topic' },
};

type Fields = Record<string, unknown> | null | undefined;

function isIntact(name: string, data: unknown): boolean {
  if (name === CHECKED_AT) return typeof data === 'number';
  const lists = LISTS[monthOfResource(name) ? 'diary' : name];
  if (!lists) return false;
  return Object.entries(lists).every(([list, field]) => {
    const rows = (data as Fields)?.[list];
    return Array.isArray(rows) && rows.every((row: Fields) => typeof row?.[field] === 'string');
  });
}

/** Undefined for a damaged value. */
export function fromStorageValue(name: string, json: string | null): CachedValue | undefined {
  return unlessDamaged(() => {
    const { savedAt, data } = JSON.parse(json ?? '') as Record<string, unknown>;
    return typeof savedAt === 'number' && isIntact(name, data) ? { savedAt, data } : undefined;
  });
}

/** Months from today; -1 for anything that is not a diary month. */
function remoteness(storageKey: string): number {
  const month = monthOfResource(fromStorageKey(storageKey)?.[2] ?? '');
  return month ? monthsApart(month, monthOf(schoolTime(Date.now(), []).date)) : -1;
}

/** Only diary months make way, the farthest from today first, and never for a farther one. */
export function monthsFartherThan(storageKey: string): Expendable {
  return (keys) =>
    keys
      .filter((key) => remoteness(key) > remoteness(storageKey))
      .sort((a, b) => remoteness(b) - remoteness(a));
}
