import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { SchoolEvent } from '@/core/api/events';
import { noticeText, withoutRepeats } from '@/core/rules/notices';
import { showNotification } from '@/src/services/notifications';
import { takeEvents } from '@/src/services/push-channel';

import { useAccess } from './family';
import { finishLaunch } from './launch';
import { eventCursor, isWorthTelling, studentOf } from './news';
import { planReminders } from './reminders';
import { checkFamily } from './sync';

const TASK_NAME = 'school-news';
const ANDROID_SHORTEST_MINUTES = 15;

async function tellNews(): Promise<void> {
  let page: SchoolEvent[];
  do {
    page = await takeEvents(eventCursor, 0);
    for (const notice of withoutRepeats(page.filter(isWorthTelling))) {
      const student = studentOf(notice);
      if (student) await showNotification(notice, noticeText(notice, student.shortName));
    }
  } while (page.length > 0);
}

async function pollOnce(): Promise<void> {
  await finishLaunch();
  if (AppState.currentState === 'active' || !useAccess.getState().token) return;
  try {
    await tellNews();
    // So that a notification opens its item with no signal. Also with no news, as the system may
    // have ended the last poll between the two.
    await checkFamily();
  } finally {
    await planReminders();
  }
}

// At module scope, because the system may start the app for this task alone.
defineTask(TASK_NAME, () =>
  pollOnce().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

/** Has the system poll now and then. The returned function stops it after a sign-out. */
export function scheduleBackgroundPoll(): () => void {
  const options = { minimumInterval: ANDROID_SHORTEST_MINUTES };
  BackgroundTask.registerTaskAsync(TASK_NAME, options).catch(console.warn);
  return () => {
    // The screens also go away when Android closes the activity, which is when the poll is needed.
    if (!useAccess.getState().token)
      BackgroundTask.unregisterTaskAsync(TASK_NAME).catch(console.warn);
  };
}
