import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { bodyStyles } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { AccountCard } from '@/components/settings/AccountCard';
import { NotificationsCard } from '@/components/settings/NotificationsCard';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/ChipGroup';
import { Label } from '@/components/ui/Label';
import { Segmented } from '@/components/ui/Segmented';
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
    <Screen eyebrow={school.name} title="Settings" hasBack hasChip={false}>
      <ScrollView contentContainerStyle={bodyStyles.content}>
        <Card style={styles.theme}>
          <Label>Theme</Label>
          <Segmented label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
        </Card>
        <NotificationsCard />
        <AccountCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ theme: { gap: 10, paddingBottom: space.lg } });
