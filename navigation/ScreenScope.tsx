import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { LinkParams } from '@/hooks/routes';
import { StudentContext, useActiveStudent, useFamily } from '@/hooks/use-family';
import { chooseStudent } from '@/src/state/preferences';
import { closeSwitcher } from '@/src/state/switcher';
import { checkStudent } from '@/src/state/sync';
import { showToast } from '@/src/state/toasts';
import { ThemeContext, useTheme } from '@/src/theme/theme';

// Long enough for the screen to have painted first.
const CHECK_DELAY_MS = 250;

type Props = { children: ReactNode };

/** Gives a screen its student, obeys a link's `?student=`, and refreshes behind the screen. */
export function ScreenScope({ children }: Props): ReactNode {
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const isFocused = useIsFocused();
  const { students } = useFamily();
  const active = useActiveStudent();

  const linkedId = (useRoute().params as LinkParams | undefined)?.student;
  const linked = students.find(({ id }) => id === linkedId);
  useLayoutEffect(() => {
    if (linked) chooseStudent(linked.id);
  }, [linked]);
  useEffect(() => {
    if (linkedId === undefined) return;
    if (!linked) showToast('Access denied');
    navigation.setParams({ student: undefined });
  }, [linkedId, linked, navigation]);

  // Screens out of sight catch up after the one in view has painted.
  const lateStudent = useDeferredValue(active);
  const theme = useTheme();
  const lateTheme = useDeferredValue(theme);
  const student = linked ?? (isFocused || !students.includes(lateStudent) ? active : lateStudent);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => void checkStudent(student), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, student]);

  // The browser's Back button can take a screen away from under the open sheet.
  useEffect(() => (isFocused ? closeSwitcher : undefined), [isFocused]);

  return (
    <StudentContext value={student}>
      <ThemeContext value={isFocused ? theme : lateTheme}>
        <View style={[styles.screen, !isFocused && styles.behind]}>{children}</View>
      </ThemeContext>
    </StudentContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Phones detach a screen that is behind another. A browser would leave it in the keyboard's reach.
  behind: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
