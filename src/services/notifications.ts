import * as Notifications from 'expo-notifications';

import type { Notice } from '@/core/api/events';
import { noticeKey, type NoticeText } from '@/core/rules/notices';
import type { Reminder } from '@/core/rules/reminders';

// Local notifications only. Asking this library for a push token would bring in a vendor.

const CHANNEL_ID = 'school';

export type Tapped = Notice | { kind: 'reminder' };

export async function notificationsAreBlocked(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).status === 'denied';
}

export async function askToNotify(): Promise<void> {
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'School news and reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.requestPermissionsAsync();
}

export async function showNotification(notice: Notice, text: NoticeText): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    // It takes the place of an earlier one that says the same.
    identifier: noticeKey(notice),
    content: { ...text, data: notice },
    trigger: { channelId: CHANNEL_ID },
  });
}

async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  const missing = new Map(
    reminders.map((reminder) => [`${reminder.at} ${reminder.body}`, reminder]),
  );
  // Those that are still right stay, for Android may be about to deliver one late.
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { at, ...text }] of missing) {
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...text, data: { kind: 'reminder' } satisfies Tapped },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

let scheduling = Promise.resolve();

/** Leaves exactly these with the system. One change at a time, so that the last one holds. */
export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  scheduling = scheduling.then(() => replaceScheduled(reminders)).catch(console.warn);
  return scheduling;
}

export async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Promise.all([scheduleReminders([]), Notifications.dismissAllNotificationsAsync()]);
}

/** Also delivers, once, the tap that started the app. */
export function onNotificationTap(handler: (tapped: Tapped) => void): () => void {
  const deliver = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data as Tapped);
  };
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
