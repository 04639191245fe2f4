import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { activeAmong } from '@/core/rules/siblings';
import { connectClient } from '@/src/services/client';
import { watchConnection } from '@/src/services/connectivity';
import { scheduleReminders } from '@/src/services/notifications';
import { randomId } from '@/src/services/random';
import { eraseToken, readToken } from '@/src/services/token-store';

import { eraseStoredCache, persistCache, restoreCache } from './cache-storage';
import { useDrafts } from './drafts';
import { isLinked, linkedStudents, NO_FAMILY, useAccess, useStoredFamily } from './family';
import { useMarks } from './marks';
import { migrateCache } from './migrations/cache';
import { claimEarlierToggles, useNotificationSettings } from './notification-settings';
import { usePreferences } from './preferences';
import { useUnsentReads } from './reads';
import { useRevocations } from './revocations';
import { handleFailure } from './session';
import { followCache } from './years';

async function restoreSession(): Promise<void> {
  if (!usePreferences.getState().installationId) {
    // On iOS the keychain outlives an uninstall, and the phone may have changed hands.
    if ((await AsyncStorage.getAllKeys()).length === 0) await eraseToken();
    usePreferences.setState({ installationId: randomId() });
  }
  const { family } = useStoredFamily.getState();
  if (family) await migrateCache(family.school);
  const token = await readToken();
  // Also finishes a sign-out that was cut short.
  if (!token) {
    if (family) useStoredFamily.setState(NO_FAMILY);
    await Promise.all([eraseStoredCache(() => true), scheduleReminders([])]);
  }
  useAccess.setState({ token });
  const active = activeAmong(linkedStudents(), usePreferences.getState().activeStudentId);
  await restoreCache((scope) => isLinked(scope) && scope.id === active?.id);
}

async function restore(): Promise<void> {
  connectClient({ token: () => useAccess.getState().token, onFailure: handleFailure });
  onlineManager.setEventListener(watchConnection);
  followCache();
  const stores = [
    usePreferences,
    useStoredFamily,
    useMarks,
    useDrafts,
    useUnsentReads,
    useNotificationSettings,
    useRevocations,
  ];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
  claimEarlierToggles();
  // Storage that cannot be read costs the offline copy, never the launch.
  await restoreSession().catch(console.warn);
  persistCache(isLinked);
}

let launching: Promise<void> | undefined;

/** Reads what the first screen needs from the phone, once. Never touches the network. */
export function launch(): Promise<void> {
  return (launching ??= restore());
}

/** Reads the other children's years, and drops anyone else's. Syncs wait for this. */
export async function finishLaunch(): Promise<void> {
  await launch();
  await Promise.all([restoreCache(isLinked), eraseStoredCache((scope) => !isLinked(scope))]).catch(
    console.warn,
  );
}
