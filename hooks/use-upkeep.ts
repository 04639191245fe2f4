import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { askToNotify } from '@/src/services/notifications';
import { scheduleBackgroundPoll } from '@/src/state/background-poll';
import type { LinkedStudent } from '@/src/state/family';
import { listenForNews, pushChannel } from '@/src/state/news';
import { settingsOf, useNotificationSettings } from '@/src/state/notification-settings';
import { usePreferences } from '@/src/state/preferences';
import { keepReminders } from '@/src/state/reminders';
import { checkFamily, syncQuery } from '@/src/state/sync';

import { useIsOnline } from './use-connection';
import { useFamily } from './use-family';
import { useIsInForeground } from './use-foreground';
import { useToday } from './use-school-time';

const RETRY_MS = 15_000;

/** True once every student's year has been downloaded. */
function useSyncs(students: LinkedStudent[], isInForeground: boolean): boolean {
  return useQueries({
    queries: students.map((student) => ({
      ...syncQuery(student),
      // Resuming and reconnecting reload the profile too, in the effect below.
      refetchOnWindowFocus: false,
      refetchInterval: ({ state }: { state: { error: unknown } }) =>
        isInForeground && state.error ? RETRY_MS : false,
    })),
    combine: (syncs) => syncs.length > 0 && syncs.every(({ data }) => data !== undefined),
  });
}

function useReminders(isInForeground: boolean): void {
  const { account } = useFamily();
  const { reminder, reminderMinute } = useNotificationSettings((all) => settingsOf(all, account));
  useEffect(
    () => (reminder && isInForeground ? keepReminders(reminderMinute) : undefined),
    [reminder, reminderMinute, isInForeground],
  );
}

/** Keeps a signed-in account current: the profile, every child's year, the news and the reminders. */
export function useUpkeep(students: LinkedStudent[]): void {
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  // A new day can bring a planned class move, or the next school year.
  const today = useToday();
  const hasDownloaded = useSyncs(students, isInForeground);

  useReminders(isInForeground);
  useEffect(scheduleBackgroundPoll, []);

  useEffect(() => {
    if (!isInForeground || !isOnline) return;
    void checkFamily();
    const { installationId } = usePreferences.getState();
    // The next resume tries again, and events arrive by cursor either way.
    if (installationId) pushChannel.register(installationId).catch(() => {});
    return listenForNews();
  }, [isInForeground, isOnline, today]);

  // By now the user has seen what the notifications would be about.
  useEffect(() => {
    if (!hasDownloaded || usePreferences.getState().hasAskedToNotify) return;
    usePreferences.setState({ hasAskedToNotify: true });
    askToNotify().catch(console.warn);
  }, [hasDownloaded]);
}
