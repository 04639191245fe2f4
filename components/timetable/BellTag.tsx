import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { BellState } from '@/core/schedule/timetable';

type Props = { bell: BellState | undefined };

export function BellTag({ bell }: Props): ReactNode {
  if (!bell) return null;
  return bell === 'now' ? <Tag tone="good" label="Now" /> : <Tag tone="info" label="Next" />;
}
