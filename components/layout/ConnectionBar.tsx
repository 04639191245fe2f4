import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { useTrouble } from '@/hooks/use-connection';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { schoolTime } from '@/src/domain/clock';
import { momentLabel } from '@/src/domain/date-labels';

export function ConnectionBar(): ReactNode {
  const { utcOffsets } = useFamily().school;
  const today = useToday();
  const trouble = useTrouble(useStudent());
  if (!trouble) return null;

  const state = trouble.kind === 'offline' ? 'Offline' : "Couldn't refresh";
  const age = trouble.updatedAt
    ? `last updated at ${momentLabel(schoolTime(trouble.updatedAt, utcOffsets), today)}`
    : 'nothing downloaded yet';
  return (
    <Note role="status" tone="warning" icon="cloud-offline-outline">
      {`${state} – ${age}`}
    </Note>
  );
}
