import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Standalone } from '@/components/layout/Standalone';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Problem } from '@/components/ui/Problem';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/use-sign-in';
import { space } from '@/src/theme/spacing';

export function SignInScreen(): ReactNode {
  const { withPassword, withGoogle, isBusy, problem } = useSignIn();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const passwordField = useRef<TextInput>(null);

  const submit = (): void => {
    setHasTried(true);
    if (email.trim() && password && !isBusy) withPassword(email, password);
  };

  return (
    <Standalone>
      <Card look="lead" style={styles.welcome}>
        <Icon name="book" size={36} color="leadAccent" />
        <Text variant="label" color="leadAccent" centered>
          For students and parents
        </Text>
        <Text variant="title" color="onLead" role="heading" aria-level={1} centered>
          School Diary
        </Text>
      </Card>
      <Card style={styles.form}>
        <Field
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => passwordField.current?.focus()}
          problem={hasTried && !email.trim() ? 'Enter your email.' : undefined}
        />
        <Field
          ref={passwordField}
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          problem={hasTried && !password ? 'Enter your password.' : undefined}
        />
        <Problem message={problem} />
        <Button label="Sign in" busy={isBusy} onPress={submit} />
      </Card>
      <Button
        kind="secondary"
        icon="logo-google"
        label="Continue with school Google account"
        disabled={!withGoogle || isBusy}
        onPress={() => withGoogle?.()}
      />
    </Standalone>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: space.xxl },
  form: { gap: space.md, padding: space.lg },
});
