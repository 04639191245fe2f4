import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { DiaryPage } from '@/core/rules/page';
import { pageAsText } from '@/core/rules/share';
import { useStudent } from '@/hooks/use-family';
import { shareText } from '@/src/services/share-text';
import { showToast } from '@/src/state/toasts';

type Props = { page: DiaryPage };

export function ShareDayButton({ page }: Props): ReactNode {
  const student = useStudent();
  const share = (): void => {
    shareText(pageAsText(student.name, page)).then(
      (outcome) => outcome && showToast(outcome),
      () => showToast("Couldn't share this day."),
    );
  };
  return (
    <Button kind="secondary" small icon="share-outline" label="Share this day" onPress={share} />
  );
}
