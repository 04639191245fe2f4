import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { momentLabel } from '@/core/rules/date-labels';
import { schoolTime } from '@/core/schedule/clock';
import { useTrouble } from '@/hooks/use-connection';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';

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
