import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { dismissToast, useToast } from '@/src/state/toasts';

import { Floating } from './Floating';

const TAB_BAR_AND_BUTTON = 136;

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  // The keyboard would cover the offer to retry.
  useEffect(() => {
    if (toast?.action) Keyboard.dismiss();
  }, [toast]);
  if (!toast) return null;

  const { id, message, action } = toast;
  return (
    <Floating
      key={id}
      spoken={message}
      lifetimeMs={action ? 10_000 : 5000}
      onExpire={dismissToast}
      isPassive={!action}
      place={{ bottom: insets.bottom + TAB_BAR_AND_BUTTON }}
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
