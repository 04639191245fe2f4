import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Remark, RemarkCategory } from '@/core/api/remarks';
import { relativeDay } from '@/core/rules/date-labels';
import { capitalised, joined } from '@/core/text/text';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';
import type { Tone } from '@/src/theme/colors';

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
