import type { ReactNode } from 'react';

import { CategoryTag, RemarkByline } from '@/components/remarks/RemarkParts';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useRemarks } from '@/hooks/use-remarks';

export function LatestRemarkCard(): ReactNode {
  const open = useOpen();
  const { data } = useRemarks(useStudent());
  const latest = data?.[0];
  return (
    <Card onPress={() => open.more('Remarks')}>
      <Row spread>
        <Label>Latest remark</Label>
        {latest && <CategoryTag remark={latest} />}
      </Row>
      <Text color={latest ? 'secondary' : 'muted'} numberOfLines={3}>
        {latest?.text ?? (data ? 'No remarks yet' : 'Not downloaded yet')}
      </Text>
      {latest && <RemarkByline remark={latest} />}
    </Card>
  );
}
