import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Entry } from '@/core/api/diary';
import { shortDate } from '@/core/rules/date-labels';
import { subjectOf } from '@/core/rules/diary';
import { hasHomework } from '@/core/rules/homework';
import { excerpt } from '@/core/rules/search';
import { useOpen } from '@/hooks/use-open';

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
