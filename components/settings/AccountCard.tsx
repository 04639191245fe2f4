import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Label } from '@/components/ui/Label';
import { Text } from '@/components/ui/Text';
import { capitalised } from '@/core/text/text';
import { useFamily } from '@/hooks/use-family';
import { isWritten, useDrafts } from '@/src/state/drafts';
import { signOut } from '@/src/state/session';
import { space } from '@/src/theme/spacing';

export function AccountCard(): ReactNode {
  const { account, school } = useFamily();
  const hasDrafts = useDrafts((drafts) => Object.values(drafts).some(isWritten));
  const [isConfirming, setIsConfirming] = useState(false);
  const leave = (): void => void signOut();

  return (
    <Card>
      <Label>Account</Label>
      <Text variant="strong">{account.displayName}</Text>
      <Text color="secondary" selectable>
        {account.email}
      </Text>
      <Text variant="small" color="muted">{`${capitalised(account.role)} • ${school.name}`}</Text>
      <Button
        kind="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={hasDrafts ? () => setIsConfirming(true) : leave}
        style={styles.signOut}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="You have a message that is not sent. Signing out erases it."
          confirmLabel="Sign out"
          onConfirm={leave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ signOut: { marginTop: space.sm } });
