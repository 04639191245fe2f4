import type { NoticeToggle } from '@/core/rules/notices';
import type { ThemeMode } from '@/src/theme/theme';

import { preferencesFrom1 } from './migrations/stores';
import { stored } from './stored';

type Preferences = {
  theme: ThemeMode;
  activeStudentId: string | null;
  hasAskedToNotify: boolean;
  /** A random id of this installation. Null until the first launch has run. */
  installationId: string | null;
  /** Format 1 kept one set of toggles for the phone. They wait here for their account. */
  earlierToggles?: Partial<Record<NoticeToggle, boolean>>;
};

export const usePreferences = stored<Preferences>(
  'preferences',
  {
    theme: 'system',
    activeStudentId: null,
    hasAskedToNotify: false,
    installationId: null,
  },
  { version: 2, migrate: preferencesFrom1, isPerTab: true },
);

export function chooseTheme(theme: ThemeMode): void {
  usePreferences.setState({ theme });
}

export function chooseStudent(activeStudentId: string | null): void {
  usePreferences.setState({ activeStudentId });
}
