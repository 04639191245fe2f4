import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { failureMessage } from '@/src/services/failure';
import { space } from '@/src/theme/spacing';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

type Props = { what: string; error?: Error | null; retry?: () => void };

/** Stands in for data that is not on the phone: loading, or an error. Never an empty state. */
export function Pending({ what, error, retry }: Props): ReactNode {
  if (!error) {
    return <Spinner aria-label={`Loading ${what}`} color="accent" style={styles.loading} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Couldn't load ${what}`}
      message={failureMessage(error)}
    >
      {retry && <Button label="Try again" onPress={retry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xxxl } });
