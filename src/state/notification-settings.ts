import type { Account } from '@/core/api/profile';
import type { NoticeToggle } from '@/core/rules/notices';

import { useStoredFamily } from './family';
import { usePreferences } from './preferences';
import { accountKey } from './scope';
import { stored } from './stored';

type Settings = Record<NoticeToggle | 'reminder', boolean> & {
  /** Minutes after midnight on the phone's clock. */
  reminderMinute: number;
};

const DEFAULTS: Settings = {
  remark: true,
  reply: true,
  homework: true,
  timetable: true,
  reminder: false,
  reminderMinute: 19 * 60,
};

/** By account. They outlast a sign-out. */
export const useNotificationSettings = stored<Record<string, Settings>>('notifications', {});

export function settingsOf(all: Record<string, Settings>, account: Account): Settings {
  return all[accountKey(account)] ?? DEFAULTS;
}

export function changeSettings(account: Account, change: Partial<Settings>): void {
  useNotificationSettings.setState((all) => ({
    [accountKey(account)]: { ...settingsOf(all, account), ...change },
  }));
}

/** The toggles of format 1 go to whoever is signed in at the upgrade, or else signs in first. */
export function claimEarlierToggles(): void {
  const account = useStoredFamily.getState().family?.account;
  const { earlierToggles } = usePreferences.getState();
  if (!account || !earlierToggles) return;
  changeSettings(account, earlierToggles);
  usePreferences.setState({ earlierToggles: undefined });
}
