import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';
import { relativeDay } from '@/src/domain/date-labels';
import { capitalised, joined } from '@/src/domain/text';
import type { Tone } from '@/src/theme/colors';
import type { Remark, RemarkCategory } from '@/src/types/remarks';

const TONES: Record<RemarkCategory, Tone> = {
  academic: 'info',
  behavioral: 'warning',
  discipline: 'bad',
};

type Props = { remark: Remark };

export function CategoryTag({ remark: { category } }: Props): ReactNode {
  return <Tag tone={TONES[category]} label={capitalised(category)} />;
}

export function RemarkByline({ remark }: Props): ReactNode {
  const today = useToday();
  const { date } = useSchoolTimeOf(remark.createdAt);
  return (
    <Text variant="small" color="muted">
      {joined([remark.teacherName, relativeDay(date, today)])}
    </Text>
  );
}
