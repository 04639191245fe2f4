import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import type { Standing } from '@/core/rules/attendance';

type Props = { standing: Standing | undefined };

export function standingTone({ isMet }: Standing): 'good' | 'bad' {
  return isMet ? 'good' : 'bad';
}

export function StandingTag({ standing }: Props): ReactNode {
  if (!standing) return <Tag label="No attendance yet" />;
  return (
    <Tag
      tone={standingTone(standing)}
      label={standing.isMet ? 'Threshold met' : 'Below threshold'}
    />
  );
}
