import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeKeys, writeMakingRoom } from '@/src/services/storage';

import {
  CACHE_PREFIX,
  fromStorageKey,
  fromStorageValue,
  monthsFartherThan,
  toStorageKey,
  type CachedValue,
} from './cache-format';
import { queryClient } from './query-client';
import { isStudentKey, type Scope, type StudentKey } from './scope';

type ScopeTest = (scope: Scope) => boolean;

function passes(key: StudentKey | undefined, test: ScopeTest): boolean {
  return key !== undefined && test({ account: key[0], id: key[1] });
}

// What was just read must not be written straight back.
let isRestoring = false;

/** False if the stored value is damaged. */
async function restore(key: StudentKey, isWanted: ScopeTest): Promise<boolean> {
  const isNeeded = (): boolean => passes(key, isWanted) && !queryClient.getQueryData(key);
  if (!isNeeded()) return true;
  // Read singly: on Android one oversized value would fail a whole batch.
  const json = await AsyncStorage.getItem(toStorageKey(key)).catch(() => null);
  // A fresh answer, or a sign-out, may have come meanwhile.
  if (!isNeeded()) return true;
  const value = fromStorageValue(key[2], json);
  if (!value) return false;
  isRestoring = true;
  queryClient.setQueryData(key, value.data, { updatedAt: value.savedAt });
  isRestoring = false;
  return true;
}

/** Fills the query cache from storage for some students, and drops what is damaged. */
export async function restoreCache(isWanted: ScopeTest): Promise<void> {
  const damaged = new Set<string>();
  const storageKeys = await AsyncStorage.getAllKeys();
  await Promise.all(
    storageKeys.map(async (storageKey) => {
      if (!storageKey.startsWith(CACHE_PREFIX)) return;
      const key = fromStorageKey(storageKey);
      if (!key || !(await restore(key, isWanted))) damaged.add(storageKey);
    }),
  );
  if (damaged.size > 0) await removeKeys((storageKey) => damaged.has(storageKey));
}

export async function storeCached(key: StudentKey, value: CachedValue): Promise<void> {
  const storageKey = toStorageKey(key);
  const json = JSON.stringify(value);
  const write = (): Promise<void> => AsyncStorage.setItem(storageKey, json);
  if (await writeMakingRoom(write, monthsFartherThan(storageKey))) return;
  // The older copy would pass for current on the next launch.
  await removeKeys((stored) => stored === storageKey);
}

/** From now on, stores each answer as it arrives, under its own key. */
export function persistCache(isLinked: ScopeTest): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (isRestoring || event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    if (!isStudentKey(queryKey) || !passes(queryKey, isLinked)) return;
    storeCached(queryKey, { savedAt: state.dataUpdatedAt, data: state.data }).catch(console.warn);
  });
}

export function eraseStoredCache(isUnwanted: ScopeTest): Promise<void> {
  return removeKeys((storageKey) => passes(fromStorageKey(storageKey), isUnwanted));
}

/** Erases from memory and storage all that is cached about the students who pass the test. */
export function eraseCache(isUnwanted: ScopeTest): Promise<void> {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => isStudentKey(queryKey) && passes(queryKey, isUnwanted),
  });
  return eraseStoredCache(isUnwanted);
}

export function eraseCached(queryKey: StudentKey): Promise<void> {
  queryClient.removeQueries({ queryKey });
  return removeKeys((storageKey) => storageKey === toStorageKey(queryKey));
}
