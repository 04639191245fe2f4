import type { ReactNode } from 'react';

import { ListBody } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { RemarksTabs } from '@/components/remarks/RemarksTabs';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Pending';
import { useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useResource } from '@/hooks/use-resource';

export function RequestsScreen(): ReactNode {
  const open = useOpen();
  const { data, error, retry } = useResource(useStudent(), 'requests');
  return (
    <Screen title="Remarks" hasBack controls={<RemarksTabs open="Requests" />}>
      {data ? (
        <ListBody
          data={data.requests}
          keyOf={({ id }) => id}
          renderRow={(item) => (
            <RequestCard request={item} onPress={() => open.more('Request', { id: item.id })} />
          )}
          header={
            <Button
              icon="create-outline"
              label="Request Remark"
              onPress={() => open.more('NewRequest')}
            />
          }
          empty={
            <EmptyState
              icon="mail-outline"
              title="No requests yet"
              message="Write to a teacher or the administration, and their reply shows here."
            />
          }
          firstRows={6}
        />
      ) : (
        <Pending what="your requests" error={error} retry={retry} />
      )}
    </Screen>
  );
}
