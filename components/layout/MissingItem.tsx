import type { ReactNode } from 'react';

import { Pending } from '@/components/ui/Pending';
import { useStudent } from '@/hooks/use-family';
import { useMissingItem } from '@/hooks/use-missing-item';
import { refreshStudent } from '@/src/state/sync';
import { showToast } from '@/src/state/toasts';

type Props = { noun: string; onGone: () => void };

/** Waits for an item that a link names, and says so if the server does not have it. */
export function MissingItem({ noun, onGone }: Props): ReactNode {
  const student = useStudent();
  const error = useMissingItem(student, () => {
    showToast(`That ${noun} is no longer there.`);
    onGone();
  });
  return <Pending what={`the ${noun}`} error={error} retry={() => void refreshStudent(student)} />;
}
