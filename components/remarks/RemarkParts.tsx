import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Remark, RemarkCategory } from '@/core/api/remarks';
import { relativeDay, shortDate } from '@/core/rules/date-labels';
import { capitalised, joined } from '@/core/text/text';
import { useAskAbout } from '@/hooks/use-ask-about';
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

export function AskAboutRemark({ remark }: Props): ReactNode {
  const askAbout = useAskAbout();
  const { date } = useSchoolTimeOf(remark.createdAt);
  const subject = `${capitalised(remark.category)} remark of ${shortDate(date)}`;
  return (
    <Button
      kind="secondary"
      icon="create-outline"
      label="Ask about this"
      onPress={() => askAbout({ ...remark, subject })}
    />
  );
}
