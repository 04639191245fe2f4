import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { newPasswordProblem } from '@/core/rules/passwords';
import { changePassword } from '@/src/services/auth-api';
import { failureCode, failureMessage } from '@/src/services/failure';
import { showToast } from '@/src/state/toasts';

const FIELDS = [
  ['current', 'Current password', 'current-password'],
  ['next', 'New password', 'new-password'],
  ['again', 'New password again', 'new-password'],
] as const;

const BLANK = { current: '', next: '', again: '' };

export function PasswordForm(): ReactNode {
  const [typed, setTyped] = useState(BLANK);
  const [hasTried, setHasTried] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: changePassword,
    onSuccess: () => {
      setTyped(BLANK);
      showToast('Password changed');
    },
  });

  const { current, next, again } = typed;
  const problems = {
    current: current ? undefined : 'Enter your current password.',
    next: newPasswordProblem(next, current),
    again: again === next ? undefined : 'The two new passwords differ.',
  };
  const refusal = error ? failureMessage(error) : undefined;
  const isWrongPassword = failureCode(error) === 'wrong_current_password';
  const shown = { ...(isWrongPassword && { current: refusal }), ...(hasTried && problems) };

  const submit = (): void => {
    const isValid = !Object.values(problems).some(Boolean);
    setHasTried(!isValid);
    if (isValid && !isPending) mutate({ current, next });
  };

  return (
    <>
      <Text variant="small" color="muted">
        This signs the account out on its other devices. If you have no password, ask the school
        office for one.
      </Text>
      {FIELDS.map(([name, label, autoComplete]) => (
        <Field
          key={name}
          label={label}
          // Brings the unfolded form into view.
          autoFocus={name === 'current'}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={autoComplete}
          value={typed[name]}
          onChangeText={(text) => setTyped((before) => ({ ...before, [name]: text }))}
          onSubmitEditing={name === 'again' ? submit : undefined}
          problem={shown[name]}
        />
      ))}
      <Problem message={isWrongPassword ? undefined : refusal} />
      <Button label="Save password" busy={isPending} onPress={submit} />
    </>
  );
}
