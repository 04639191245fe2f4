import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormBody } from '@/components/layout/FormBody';
import { KeyboardSpace } from '@/components/layout/KeyboardSpace';
import { Screen } from '@/components/layout/Screen';
import { AccountCard } from '@/components/settings/AccountCard';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { PasswordForm } from '@/components/settings/PasswordForm';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { Label } from '@/components/ui/Label';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useFamily } from '@/hooks/use-family';
import { chooseTheme, usePreferences } from '@/src/state/preferences';
import { space } from '@/src/theme/spacing';
import type { ThemeMode } from '@/src/theme/theme';

const THEMES: Option<ThemeMode>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const { school } = useFamily();
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <KeyboardSpace>
      <Screen eyebrow={school.name} title="Settings" hasBack hasChip={false}>
        <FormBody>
          <Card style={styles.theme}>
            <Label>Theme</Label>
            <Segmented label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
          </Card>
          <NotificationsCard />
          <Card style={styles.password}>
            <Disclosure
              summary={
                <Text variant="strong" fill>
                  Change password
                </Text>
              }
            >
              <PasswordForm />
            </Disclosure>
          </Card>
          <AccountCard />
        </FormBody>
      </Screen>
    </KeyboardSpace>
  );
}

const styles = StyleSheet.create({
  theme: { gap: 10, paddingBottom: space.lg },
  password: { gap: space.md },
});
