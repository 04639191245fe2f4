import AsyncStorage from '@react-native-async-storage/async-storage';

import type { School } from '@/core/api/profile';
import type { Remark } from '@/core/api/remarks';
import { withVersion } from '@/core/rules/remarks';

import { CHECKED_AT } from '../cache-format';
import { storeCached } from '../cache-storage';
import { isLinked } from '../family';
import type { StudentKey } from '../scope';

const PREFIX_1 = 'cache/1/';

type Answer1 = Record<'teachers' | 'holidays' | 'requests', object[]> & {
  slots: { period: number }[];
  remarks: Omit<Remark, 'version'>[];
  /** Each row holds, for each field, a position in `values`. */
  entries: { fields: string[]; values: unknown[]; rows: number[][] };
};

function timetableFrom1(old: Answer1, school: School): object {
  const plain = { kind: 'lesson', week: null, shortName: null, group: null, room: null };
  const noCycle = { weekNames: [], weeksSkipHolidays: false, weeks: [] };
  return {
    slots: old.slots.map((slot) => ({
      lastPeriod: slot.period,
      ...plain,
      ...slot,
    })),
    teachers: old.teachers.map((teacher) => ({ ...teacher, active: true })),
    holidays: old.holidays.map((holiday) => ({ ...holiday, forClass: false })),
    weekPatterns: [{ validFrom: null, validTo: null, workingDays: school.workingDays, ...noCycle }],
    specialDays: [],
    changes: [],
  };
}

function answerFrom1(name: string, old: Answer1, school: School): object {
  if (name === 'attendance') return old;
  if (name === 'timetable') return timetableFrom1(old, school);
  if (name === 'remarks') return { remarks: old.remarks.map(withVersion) };
  if (name === 'requests')
    return { requests: old.requests.map((request) => ({ ...request, unreadReplyId: null })) };
  const { fields, values, rows } = old.entries;
  const unpacked = (row: number[]): object =>
    Object.fromEntries(row.map((position, column) => [fields[column], values[position]]));
  return { entries: rows.map((row) => ({ ...unpacked(row), test: false })) };
}

/** Rewrites what format 1 cached. The blank versions have the next sync fetch it all afresh. */
export async function migrateCache(school: School): Promise<void> {
  const migrate = async (storageKey: string): Promise<void> => {
    const key = JSON.parse(storageKey.slice(PREFIX_1.length)) as StudentKey;
    const [account, id, name] = key;
    if (!isLinked({ account, id })) return;
    const json = await AsyncStorage.getItem(storageKey);
    const { savedAt, data: old } = JSON.parse(json ?? '') as { savedAt: number; data: Answer1 };
    const data = name === CHECKED_AT ? old : { ...answerFrom1(name, old, school), version: '' };
    await storeCached(key, { savedAt, data });
    await AsyncStorage.removeItem(storageKey);
  };
  const storageKeys = await AsyncStorage.getAllKeys();
  // What is damaged or someone else's stays behind, and `restoreCache` drops it.
  await Promise.allSettled(storageKeys.filter((key) => key.startsWith(PREFIX_1)).map(migrate));
}
