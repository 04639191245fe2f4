import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { OwnRequest } from '@/core/api/requests';
import { useIsOffline } from '@/hooks/use-connection';
import { useStudent } from '@/hooks/use-family';
import { useRequestDeletion } from '@/hooks/use-requests';

type Props = { request: OwnRequest; onDeleted: () => void };

export function DeleteRequestButton({ request, onDeleted }: Props): ReactNode {
  const student = useStudent();
  const isOffline = useIsOffline(student);
  const deletion = useRequestDeletion(student, request, onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        small
        icon="trash-outline"
        label="Delete request"
        busy={deletion.isBusy}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this request?"
          message="The school will no longer see it."
          confirmLabel="Delete"
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
