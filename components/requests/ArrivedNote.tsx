import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { NewRequest, OwnRequest } from '@/core/api/requests';
import { isSameRecipient, recipientName } from '@/core/rules/requests';
import { useStudent } from '@/hooks/use-family';
import { moveEditToThread } from '@/src/state/sending';
import { space } from '@/src/theme/spacing';

type Props = { draft: NewRequest; arrived: OwnRequest };

/** Says that an earlier wording of the draft has arrived, and offers the edit as a follow-up. */
export function ArrivedNote({ draft, arrived }: Props): ReactNode {
  const student = useStudent();
  const navigation = useNavigation();
  const followUp = (): void => {
    moveEditToThread(student, arrived);
    navigation.dispatch(StackActions.replace('Request', { id: arrived.id }));
  };
  return (
    <Card look="tinted" style={styles.card}>
      <Text variant="strong">Your first version arrived</Text>
      <Text color="secondary">
        {`“${arrived.subject}” is with ${recipientName(arrived)}. Your edit below is not sent yet.`}
      </Text>
      {isSameRecipient(draft, arrived) && (
        <Button label="Add it as a follow-up" onPress={followUp} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
