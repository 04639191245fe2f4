import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { joined } from '@/core/text/text';
import { usePreferences } from '@/src/state/preferences';
import { dismissToast, useToast } from '@/src/state/toasts';

import { Floating } from './Floating';

// What a toast stays clear of: a form's button, over the tab bar or the keyboard.
const BUTTON_HEIGHT = 72;
const TAB_BAR_HEIGHT = 64;
const READING_MS_PER_CHARACTER = 110;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);
  const isAboutSibling = usePreferences(
    ({ activeStudentId }) => toast?.about && toast.about.id !== activeStudentId,
  );
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  if (!toast) return null;

  const { id, action, about } = toast;
  const message = joined([isAboutSibling && `About ${about?.shortName}`, toast.message], ': ');
  return (
    <Floating
      key={id}
      spoken={message}
      lifetimeMs={Math.max(action ? 10_000 : 5000, message.length * READING_MS_PER_CHARACTER)}
      onExpire={dismissToast}
      isPassive={!action}
      place={{ bottom: insets.bottom + Math.max(keyboardHeight, TAB_BAR_HEIGHT) + BUTTON_HEIGHT }}
    >
      <Text variant="strong" color="onLead" fill>
        {message}
      </Text>
      {action && (
        <Button
          small
          label={action.label}
          onPress={() => {
            dismissToast();
            action.run();
          }}
        />
      )}
    </Floating>
  );
}
