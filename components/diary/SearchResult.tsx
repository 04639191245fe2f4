import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOpen } from '@/hooks/use-open';
import { shortDate } from '@/src/domain/date-labels';
import { subjectOf } from '@/src/domain/diary';
import { hasHomework } from '@/src/domain/homework';
import { excerpt } from '@/src/domain/search';
import type { Entry } from '@/src/types/diary';

type Props = { entry: Entry; query: string };

export function SearchResult({ entry, query }: Props): ReactNode {
  const open = useOpen();
  return (
    <Card onPress={() => open.diary('Diary', { date: entry.date, entry: entry.id })}>
      <Row spread>
        <Text variant="strong">{subjectOf(entry)}</Text>
        <Text variant="small" color="muted">
          {shortDate(entry.date)}
        </Text>
      </Row>
      <Text color="secondary" numberOfLines={3}>
        {excerpt(entry.topic, query)}
      </Text>
      {hasHomework(entry) && (
        <Text variant="smallStrong" color="accent" numberOfLines={3}>
          {`Homework: ${excerpt(entry.homework, query)}`}
        </Text>
      )}
    </Card>
  );
}
