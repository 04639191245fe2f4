import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { KeyboardSpace } from '@/components/layout/KeyboardSpace';
import { MissingItem } from '@/components/layout/MissingItem';
import { Screen } from '@/components/layout/Screen';
import { RequestThread } from '@/components/requests/RequestThread';
import type { MoreStackParams } from '@/hooks/routes';
import { useStudent } from '@/hooks/use-family';
import { useItemScreen } from '@/hooks/use-item-screen';
import { useResource } from '@/hooks/use-resource';
import { useReading } from '@/hooks/use-unread';

type Props = NativeStackScreenProps<MoreStackParams, 'Request'>;

export function RequestScreen({ route }: Props): ReactNode {
  const { id } = route.params;
  const { belongsHere, leave } = useItemScreen(id, 'Requests');
  const student = useStudent();
  const request = useResource(student, 'requests').data?.requests.find((held) => held.id === id);
  useReading(student, request);
  if (!belongsHere) return null;
  return (
    <KeyboardSpace>
      <Screen title="Request" hasBack>
        {request ? (
          <RequestThread key={id} request={request} onDeleted={leave} />
        ) : (
          <MissingItem key={id} noun="request" onGone={leave} />
        )}
      </Screen>
    </KeyboardSpace>
  );
}
