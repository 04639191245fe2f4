import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SignIn } from '@/core/api/profile';
import { signInWithPassword } from '@/src/services/auth-api';
import { Failure, failureCode, failureMessage } from '@/src/services/failure';
import {
  prepareGoogleAttempt,
  signInWithGoogle,
  type GoogleAttempt,
} from '@/src/services/google-sign-in';
import { useAccess } from '@/src/state/family';
import { startSession } from '@/src/state/session';

type SignInControls = {
  withPassword: (email: string, password: string) => void;
  /** Undefined until the attempt is prepared. */
  withGoogle: (() => void) | undefined;
  isBusy: boolean;
  problem: string | undefined;
};

type Begun = { signingIn: Promise<SignIn | null>; isFromGoogle: boolean };

export function useSignIn(): SignInControls {
  const endedBy = useAccess((access) => access.endedBy);
  const [attempt, setAttempt] = useState<GoogleAttempt>();

  useEffect(() => {
    if (!attempt) prepareGoogleAttempt().then(setAttempt, console.warn);
  }, [attempt]);

  const { mutate, isPending, error } = useMutation({
    // Takes a sign-in already begun, so that Google's popup opens within the tap itself.
    mutationFn: async ({ signingIn, isFromGoogle }: Begun) => {
      useAccess.setState({ endedBy: null });
      const signIn = await signingIn;
      if (signIn) await startSession(signIn, isFromGoogle);
    },
    onError: (failure) => {
      if (failureCode(failure) === 'school_inactive')
        useAccess.setState({ endedBy: 'school_inactive' });
    },
  });

  const failure = error ?? (endedBy && new Failure(endedBy));
  return {
    withPassword: (email, password) =>
      mutate({ signingIn: signInWithPassword(email, password), isFromGoogle: false }),
    withGoogle:
      attempt &&
      (() => {
        mutate({ signingIn: signInWithGoogle(attempt), isFromGoogle: true });
        setAttempt(undefined);
      }),
    isBusy: isPending,
    problem: failure ? failureMessage(failure) : undefined,
  };
}
