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

/** Fills the query cache from storage, and drops what is damaged or not this family's. */
export async function restoreCache(isLinked: ScopeTest): Promise<void> {
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((k) => k.startsWith(CACHE_PREFIX));
  const unwanted = new Set(storageKeys);
  await Promise.all(
    storageKeys.map(async (storageKey) => {
      const key = fromStorageKey(storageKey);
      if (!key || !passes(key, isLinked)) return;
      // Read singly: on Android one oversized value would fail a whole batch.
      const json = await AsyncStorage.getItem(storageKey).catch(() => null);
      const value = fromStorageValue(key[2], json);
      if (!value) return;
      queryClient.setQueryData(key, value.data, { updatedAt: value.savedAt });
      unwanted.delete(storageKey);
    }),
  );
  if (unwanted.size > 0) await removeKeys((storageKey) => unwanted.has(storageKey));
}

async function store(key: StudentKey, value: CachedValue): Promise<void> {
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
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, state } = event.query;
    if (!isStudentKey(queryKey) || !passes(queryKey, isLinked)) return;
    store(queryKey, { savedAt: state.dataUpdatedAt, data: state.data }).catch(console.warn);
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
