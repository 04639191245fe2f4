import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { Body } from '@/components/layout/Body';
import { MissingItem } from '@/components/layout/MissingItem';
import { Screen } from '@/components/layout/Screen';
import { CategoryTag, RemarkByline } from '@/components/remarks/RemarkParts';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SchoolText } from '@/components/ui/SchoolText';
import type { MoreStackParams } from '@/hooks/routes';
import { useStudent } from '@/hooks/use-family';
import { useItemScreen } from '@/hooks/use-item-screen';
import { useUnreadTest } from '@/hooks/use-remarks';
import { useResource } from '@/hooks/use-resource';
import { noteRead } from '@/src/state/remark-reads';
import { refreshStudent } from '@/src/state/sync';

type Props = NativeStackScreenProps<MoreStackParams, 'Remark'>;

export function RemarkScreen({ route }: Props): ReactNode {
  const { id } = route.params;
  const student = useStudent();
  const { belongsHere, leave } = useItemScreen(id, 'Remarks');
  const remark = useResource(student, 'remarks').data?.remarks.find((held) => held.id === id);
  const isUnread = useUnreadTest(student);

  const needsMarking = remark !== undefined && isUnread(remark);
  useEffect(() => {
    if (!needsMarking) return;
    noteRead(student, id);
    void refreshStudent(student);
  }, [needsMarking, student, id]);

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
        </Body>
      ) : (
        <MissingItem key={id} noun="remark" onGone={leave} />
      )}
    </Screen>
  );
}
