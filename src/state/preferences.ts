import type { Notice } from '@/core/api/events';
import type { ThemeMode } from '@/src/theme/theme';

import { stored } from './stored';

type Preferences = {
  theme: ThemeMode;
  notify: Record<Notice['kind'], boolean>;
  activeStudentId: string | null;
  hasAskedToNotify: boolean;
  /** A random id of this installation. Null until the first launch has run. */
  installationId: string | null;
};

export const usePreferences = stored<Preferences>(
  'preferences',
  {
    theme: 'system',
    notify: { remark: true, reply: true, homework: true, test: true, timetable: true },
    activeStudentId: null,
    hasAskedToNotify: false,
    installationId: null,
  },
  { version: 1, isPerTab: true },
);

export function chooseTheme(theme: ThemeMode): void {
  usePreferences.setState({ theme });
}

export function chooseStudent(activeStudentId: string | null): void {
  usePreferences.setState({ activeStudentId });
}

export function setNotify(kind: Notice['kind'], isOn: boolean): void {
  usePreferences.setState(({ notify }) => ({ notify: { ...notify, [kind]: isOn } }));
}
