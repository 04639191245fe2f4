import type { SignIn } from '@/core/api/profile';
import { revokeSession } from '@/src/services/auth-api';
import type { Failure, FailureCode } from '@/src/services/failure';
import { clearNotifications } from '@/src/services/notifications';
import { eraseToken, saveToken } from '@/src/services/token-store';

import { dismissBanner } from './banner';
import { eraseCache } from './cache-storage';
import { eraseDrafts, isDraftOf } from './drafts';
import { NO_FAMILY, useAccess, useStoredFamily } from './family';
import { chooseStudent } from './preferences';
import { acceptProfile, denyStudent, forgetDenials } from './profile';
import { queryClient } from './query-client';
import { useUnsentReads } from './reads';
import { setSearchText } from './search';
import { keep } from './stored';
import { closeSwitcher } from './switcher';
import { dismissToast } from './toasts';

const SESSION_ENDERS: FailureCode[] = ['unauthenticated', 'account_disabled', 'school_inactive'];

export async function startSession({ accessToken, profile }: SignIn): Promise<void> {
  await keep('token', () => saveToken(accessToken));
  // An earlier session's profile is still here if its token could not be read at launch.
  useStoredFamily.setState(NO_FAMILY);
  acceptProfile(profile);
  useAccess.setState({ token: accessToken, endedBy: null });
}

/** Leaves the next person on this phone nothing to see. Preferences and marks stay. */
async function endSession(endedBy: FailureCode | null): Promise<void> {
  const account = useStoredFamily.getState().family?.account;
  useAccess.setState({ token: null, endedBy });
  const erasing = [eraseToken(), eraseCache(() => true), clearNotifications()];
  queryClient.clear();
  useStoredFamily.setState(NO_FAMILY);
  useUnsentReads.setState({}, true);
  // An expired session is not the writer's choice, so their drafts wait for the next sign-in.
  if (account && endedBy !== 'unauthenticated') {
    eraseDrafts((key) => isDraftOf(account, key));
  }
  chooseStudent(null);
  forgetDenials();
  dismissToast();
  dismissBanner();
  closeSwitcher();
  setSearchText('');
  await Promise.allSettled(erasing);
}

export function signOut(): Promise<void> {
  // Offline the server is not told, and the session, whose token is erased, expires unused.
  revokeSession().catch(() => {});
  return endSession(null);
}

export function handleFailure({ code }: Failure, studentId?: string): void {
  if (SESSION_ENDERS.includes(code)) void endSession(code);
  else if (code === 'access_denied' && studentId) denyStudent(studentId);
}
