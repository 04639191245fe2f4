import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';

export function PartialYearNote(): ReactNode {
  return (
    <Note tone="info" pinned>
      Some months are not downloaded yet, so this may be incomplete.
    </Note>
  );
}
