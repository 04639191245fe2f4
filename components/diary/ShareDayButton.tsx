import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useStudent } from '@/hooks/use-family';
import type { DiaryPage } from '@/src/domain/diary';
import type { Homework } from '@/src/domain/homework';
import { pageAsText } from '@/src/domain/share';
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
