import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useFamily } from '@/hooks/use-family';
import { announce } from '@/src/services/announce';
import { askToNotify } from '@/src/services/notifications';
import {
  changeSettings,
  settingsOf,
  useNotificationSettings,
} from '@/src/state/notification-settings';

const STEP_MINUTES = 15;
const EARLIEST = 12 * 60;
const LATEST = 24 * 60 - STEP_MINUTES;

const EXPLANATION = Platform.select({
  web: 'If work for the next school day is unticked. In a browser it is only a message on this page, while the page is in view. The phone app also reminds you when it is closed.',
  default: 'A notification, only if work for the next school day is unticked.',
});

function timeLabel(minute: number): string {
  return `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
}

export function ReminderSetting(): ReactNode {
  const { account } = useFamily();
  const { reminder, reminderMinute } = useNotificationSettings((all) => settingsOf(all, account));

  const toggle = (isOn: boolean): void => {
    changeSettings(account, { reminder: isOn });
    if (isOn) askToNotify().catch(console.warn);
  };
  const shift = (minutes: number): void => {
    changeSettings(account, { reminderMinute: reminderMinute + minutes });
    announce(timeLabel(reminderMinute + minutes));
  };

  return (
    <>
      <Toggle label="Evening reminder" isOn={reminder} onChange={toggle} />
      {reminder && (
        <Row spread>
          <Text variant="strong">{`At ${timeLabel(reminderMinute)}`}</Text>
          <Row>
            <IconButton
              icon="remove"
              label="Remind earlier"
              disabled={reminderMinute <= EARLIEST}
              onPress={() => shift(-STEP_MINUTES)}
            />
            <IconButton
              icon="add"
              label="Remind later"
              disabled={reminderMinute >= LATEST}
              onPress={() => shift(STEP_MINUTES)}
            />
          </Row>
        </Row>
      )}
      <Text variant="small" color="muted">
        {EXPLANATION}
      </Text>
    </>
  );
}
