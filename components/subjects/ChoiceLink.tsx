import type { ReactNode } from 'react';

import { PageLink } from '@/components/diary/PageLink';

type Props = { isInDiary?: boolean };

/** Offered wherever lessons run side by side and the family has not said which is theirs. */
export function ChoiceLink({ isInDiary }: Props): ReactNode {
  return (
    <PageLink
      label="Choose in My subjects"
      onPress={(open) => (isInDiary ? open.diary('Subjects') : open.more('Subjects'))}
    />
  );
}
