import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { useStaleness } from '@/hooks/use-connection';
import { useStudent } from '@/hooks/use-family';

export function ConnectionBar(): ReactNode {
  const staleness = useStaleness(useStudent());
  if (!staleness) return null;
  return (
    <Note pinned role="status" tone="warning" icon="cloud-offline-outline">
      {staleness}
    </Note>
  );
}
