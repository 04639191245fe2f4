import { Platform } from 'react-native';

import type { SignIn } from '@/core/api/profile';
import { revokeSession } from '@/src/services/auth-api';
import type { Failure, FailureCode } from '@/src/services/failure';
import { clearNotifications } from '@/src/services/notifications';
import { eraseToken, saveToken } from '@/src/services/token-store';

import { forgetNotices } from './banner';
import { eraseCache } from './cache-storage';
import { useDrafts } from './drafts';
import { NO_FAMILY, useAccess, useStoredFamily } from './family';
import { claimEarlierToggles } from './notification-settings';
import { chooseStudent } from './preferences';
import { acceptProfile, denyStudent, forgetDenials } from './profile';
import { queryClient } from './query-client';
import { useUnsentReads } from './reads';
import { queueRevocation } from './revocations';
import { setSearchText } from './search';
import { keep } from './stored';
import { closeSwitcher } from './switcher';
import { dismissToast, showToast } from './toasts';

const SESSION_ENDERS: FailureCode[] = ['unauthenticated', 'account_disabled', 'school_inactive'];

export async function startSession(
  { accessToken, profile }: SignIn,
  isFromGoogle: boolean,
): Promise<void> {
  await keep('token', () => saveToken(accessToken));
  // An earlier session's profile is still here if its token could not be read at launch.
  useStoredFamily.setState({ ...NO_FAMILY, isFromGoogle });
  acceptProfile(profile);
  claimEarlierToggles();
  useAccess.setState({ token: accessToken, endedBy: null });
}

/** Leaves the next person on this phone nothing to see. Preferences and marks stay. */
async function endSession(endedBy: FailureCode | null): Promise<void> {
  useAccess.setState({ token: null, endedBy });
  const erasing = [eraseToken(), eraseCache(() => true), clearNotifications()];
  queryClient.clear();
  useStoredFamily.setState(NO_FAMILY);
  useUnsentReads.setState({}, true);
  // An expired session is not the writer's choice, so the drafts wait to see who signs in next.
  if (endedBy !== 'unauthenticated') useDrafts.setState({}, true);
  chooseStudent(null);
  forgetDenials();
  dismissToast();
  forgetNotices(() => true);
  closeSwitcher();
  setSearchText('');
  await Promise.allSettled(erasing);
}

export async function signOut(): Promise<void> {
  const { token } = useAccess.getState();
  const { isFromGoogle } = useStoredFamily.getState();
  if (!token) return;
  // Queued whatever becomes of the call, since the app may be closed before that is known.
  const ending = [revokeSession(), queueRevocation(token), endSession(null)];
  // Only iOS has a private session for the sign-in, and Google has no option to ask again.
  if (isFromGoogle && Platform.OS !== 'ios') {
    showToast('Your browser is still signed in to Google. On a shared device, sign out there too.');
  }
  await Promise.allSettled(ending);
}

export function handleFailure({ code }: Failure, studentId?: string): void {
  if (SESSION_ENDERS.includes(code)) void endSession(code);
  else if (code === 'access_denied' && studentId) denyStudent(studentId);
}
