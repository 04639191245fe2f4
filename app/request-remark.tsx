import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { KeyboardSpace } from '@/components/layout/KeyboardSpace';
import { Screen } from '@/components/layout/Screen';
import { RequestForm } from '@/components/requests/RequestForm';
import type { MoreStackParams } from '@/hooks/routes';
import { useStudent } from '@/hooks/use-family';

type Props = NativeStackScreenProps<MoreStackParams, 'NewRequest'>;

export function RequestRemarkScreen({ navigation }: Props): ReactNode {
  const student = useStudent();
  return (
    <KeyboardSpace>
      <Screen title="Request Remark" smallTitle hasBack>
        <RequestForm key={student.id} onSent={() => navigation.popTo('Requests')} />
      </Screen>
    </KeyboardSpace>
  );
}
