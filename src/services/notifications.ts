import * as Notifications from 'expo-notifications';

import type { Notice } from '@/core/api/events';
import { noticeKey, type NoticeText } from '@/core/rules/notices';

// Local notifications only. Asking this library for a push token would bring in a vendor.

const CHANNEL_ID = 'school';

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

export async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also delivers, once, the tap that started the app. */
export function onNotificationTap(handler: (notice: Notice) => void): () => void {
  const deliver = (response: Notifications.NotificationResponse | null): void => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data as Notice);
  };
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
