import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { DiaryPage } from '@/core/rules/diary';
import type { Homework } from '@/core/rules/homework';
import { pageAsText } from '@/core/rules/share';
import { useStudent } from '@/hooks/use-family';
import { shareText } from '@/src/services/share-text';
import { showToast } from '@/src/state/toasts';

type Props = { page: DiaryPage; due: Homework[] };

export function ShareDayButton({ page, due }: Props): ReactNode {
  const student = useStudent();
  const share = (): void => {
    shareText(pageAsText(student.name, page, due)).then(
      (outcome) => outcome && showToast(outcome),
      () => showToast("Couldn't share this day."),
    );
  };
  return (
    <Button kind="secondary" small icon="share-outline" label="Share this day" onPress={share} />
  );
}
