// The web build tells of news by its banner alone, so it has no system notifications to manage.

export async function notificationsAreBlocked(): Promise<boolean> {
  return false;
}

export async function askToNotify(): Promise<void> {}

export async function scheduleReminders(): Promise<void> {}

export async function clearNotifications(): Promise<void> {}

export function onNotificationTap(): () => void {
  return () => {};
}
