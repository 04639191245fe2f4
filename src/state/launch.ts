import { onlineManager } from '@tanstack/react-query';

import { connectClient } from '@/src/services/client';
import { watchConnection } from '@/src/services/connectivity';
import { randomId } from '@/src/services/random';
import { eraseToken, readToken } from '@/src/services/token-store';

import { persistCache, restoreCache } from './cache-storage';
import { useDrafts } from './drafts';
import { isLinked, NO_SESSION, useAccess, useSession } from './family';
import { useMarks } from './marks';
import { usePreferences } from './preferences';
import { useUnsentReads } from './remark-reads';
import { handleFailure } from './session';
import { followCache } from './years';

async function restoreSession(): Promise<void> {
  if (!usePreferences.getState().installationId) {
    // On iOS the keychain outlives an uninstall, and the phone may have changed hands.
    await eraseToken();
    usePreferences.setState({ installationId: randomId() });
  }
  const token = await readToken().catch(() => null);
  // Also finishes a sign-out that was cut short.
  if (!token && useSession.getState().family) useSession.setState(NO_SESSION);
  useAccess.setState({ token });
  await restoreCache(isLinked);
}

async function restore(): Promise<void> {
  connectClient({ token: () => useAccess.getState().token, onFailure: handleFailure });
  onlineManager.setEventListener(watchConnection);
  followCache();
  const stores = [usePreferences, useSession, useMarks, useDrafts, useUnsentReads];
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
  // Storage that cannot be read costs the offline copy, never the launch.
  await restoreSession().catch(console.warn);
  persistCache(isLinked);
}

let launching: Promise<void> | undefined;

/** Reads all that the phone holds, once. Never touches the network. */
export function launch(): Promise<void> {
  return (launching ??= restore());
}
