import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { Body } from '@/components/layout/Body';
import { MissingItem } from '@/components/layout/MissingItem';
import { Screen } from '@/components/layout/Screen';
import { AskAboutRemark, CategoryTag, RemarkByline } from '@/components/remarks/RemarkParts';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SchoolText } from '@/components/ui/SchoolText';
import type { MoreStackParams } from '@/hooks/routes';
import { useStudent } from '@/hooks/use-family';
import { useItemScreen } from '@/hooks/use-item-screen';
import { useRemarks } from '@/hooks/use-remarks';
import { useReading } from '@/hooks/use-unread';

type Props = NativeStackScreenProps<MoreStackParams, 'Remark'>;

export function RemarkScreen({ route }: Props): ReactNode {
  const { id } = route.params;
  const student = useStudent();
  const { belongsHere, leave } = useItemScreen(id, 'Remarks');
  const remark = useRemarks(student).data?.find((held) => held.id === id);
  useReading(student, belongsHere ? remark : undefined);

  if (!belongsHere) return null;
  return (
    <Screen title="Remark" hasBack>
      {remark ? (
        <Body>
          <Card>
            <Row>
              <CategoryTag remark={remark} />
            </Row>
            <SchoolText text={remark.text} foldable={false} />
            <RemarkByline remark={remark} />
          </Card>
          <AskAboutRemark remark={remark} />
        </Body>
      ) : (
        <MissingItem key={id} noun="remark" onGone={leave} />
      )}
    </Screen>
  );
}
