import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Note } from '@/components/ui/Note';
import { Toggle } from '@/components/ui/Toggle';
import { useFamily } from '@/hooks/use-family';
import { useIsInForeground } from '@/hooks/use-foreground';
import { notificationsAreBlocked } from '@/src/services/notifications';
import {
  changeSettings,
  settingsOf,
  useNotificationSettings,
} from '@/src/state/notification-settings';

import { ReminderSetting } from './ReminderSetting';

const KINDS = [
  ['remark', 'New remarks'],
  ['reply', 'Replies to requests'],
  ['homework', 'New homework'],
  ['timetable', 'Timetable changes'],
] as const;

export function NotificationsCard(): ReactNode {
  const { account } = useFamily();
  const settings = useNotificationSettings((all) => settingsOf(all, account));
  const isInForeground = useIsInForeground();
  const [isBlocked, setIsBlocked] = useState(false);

  // Asked again on coming back, which may be from the phone's settings.
  useEffect(() => {
    if (isInForeground) notificationsAreBlocked().then(setIsBlocked, console.warn);
  }, [isInForeground]);

  return (
    <Card>
      <Label>Notifications</Label>
      {KINDS.map(([kind, label]) => (
        <Toggle
          key={kind}
          label={label}
          isOn={settings[kind]}
          onChange={(isOn) => changeSettings(account, { [kind]: isOn })}
        />
      ))}
      <ReminderSetting />
      {isBlocked && (
        <>
          <Note tone="warning" icon="notifications-off-outline">
            This phone blocks the notifications of this app.
          </Note>
          <Button
            kind="secondary"
            label="Open phone settings"
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </Card>
  );
}
