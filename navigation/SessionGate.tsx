import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import { InactiveSchoolScreen } from '@/app/inactive-school';
import { LoadingProfileScreen } from '@/app/loading-profile';
import { NotLinkedScreen } from '@/app/not-linked';
import { SignInScreen } from '@/app/sign-in';
import { FamilyContext } from '@/hooks/use-family';
import { useIsInForeground } from '@/hooks/use-foreground';
import { useHasSettled } from '@/hooks/use-has-settled';
import { useRevocation } from '@/hooks/use-revocation';
import { useUpkeep } from '@/hooks/use-upkeep';
import { runClock } from '@/src/state/clock';
import { useAccess, useStoredFamily, type Family } from '@/src/state/family';

import { AppNavigation } from './AppNavigation';
import { forgetLaunchLink } from './launch-link';

type Props = { family: Family };

function Upkeep({ family }: Props): null {
  useUpkeep(family.students);
  return null;
}

function SignedIn({ family }: Props): ReactNode {
  const hasSettled = useHasSettled();
  const isInForeground = useIsInForeground();
  useLayoutEffect(() => (isInForeground ? runClock() : undefined), [isInForeground]);
  useEffect(
    () => () => {
      if (!useAccess.getState().token) forgetLaunchLink();
    },
    [],
  );
  return (
    <FamilyContext value={family}>
      {family.students.length > 0 ? <AppNavigation /> : <NotLinkedScreen />}
      {hasSettled && <Upkeep family={family} />}
    </FamilyContext>
  );
}

/** Chooses between signing in and the app. Nothing of one session stays mounted into the next. */
export function SessionGate(): ReactNode {
  const { token, endedBy } = useAccess();
  const family = useStoredFamily((session) => session.family);
  useRevocation();
  if (!token) return endedBy === 'school_inactive' ? <InactiveSchoolScreen /> : <SignInScreen />;
  return family ? <SignedIn family={family} /> : <LoadingProfileScreen />;
}
