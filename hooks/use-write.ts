import { useIsMutating, useMutation } from '@tanstack/react-query';

import { failureCode, failureMessage } from '@/src/services/failure';
import { isLinked, type LinkedStudent } from '@/src/state/family';
import { queryClient } from '@/src/state/query-client';
import { refreshStudent } from '@/src/state/sync';
import { dismissToast, showToast } from '@/src/state/toasts';

/** Runs only if the user is still on the screen that asked. */
type OnDone<Result> = ((result: Result) => void) | undefined;

export type Write<Result> = { run: (onDone?: OnDone<Result>) => void; isBusy: boolean };

/** One write at a time for a key. A failure that may pass offers a retry. */
export function useWrite<Result>(
  student: LinkedStudent,
  key: string,
  failed: string,
  write: () => Promise<Result>,
): Write<Result> {
  const mutationKey = [key, failed];
  const isBusy = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: write,
    // Not passed to `mutate`, whose callbacks are dropped if the user has left the screen.
    onError: (error, onDone: OnDone<Result>) => report(error, onDone),
    onSettled: () => void refreshStudent(student),
  });

  function run(onDone?: OnDone<Result>): void {
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    dismissToast();
    mutate(onDone, { onSuccess: onDone });
  }

  function report(error: Error, onDone: OnDone<Result>): void {
    const code = failureCode(error);
    // Whoever holds the phone now may not be the writer.
    if (code === 'unauthenticated' || !isLinked(student)) return;
    const mayPass = code === 'unreachable' || code === 'server_error';
    const action = mayPass ? { label: 'Retry', run: () => run(onDone) } : undefined;
    showToast(mayPass ? `${failed} Try again.` : failureMessage(error), { action, about: student });
  }

  return { run, isBusy };
}
