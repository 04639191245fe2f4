import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { EntryCard } from '@/components/diary/EntryCard';
import { PartialYearNote } from '@/components/diary/PartialYearNote';
import { ListBody } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { Entry } from '@/core/api/diary';
import { dayHeading, shortDate } from '@/core/rules/date-labels';
import { subjectOf, writtenEntries, type Diary } from '@/core/rules/diary';
import { revisionFor } from '@/core/rules/school-tests';
import { counted, joined } from '@/core/text/text';
import type { DiaryStackParams } from '@/hooks/routes';
import { useDiary, useHasWholeYear } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';

function Topics({ diary, test }: { diary: Diary; test: Entry }): ReactNode {
  const today = useToday();
  const { previousTest, topics } = revisionFor(diary, test);
  const since = previousTest
    ? `since the test on ${shortDate(previousTest.date)}`
    : 'this school year';
  return (
    <ListBody
      data={topics}
      keyOf={({ id }) => id}
      renderRow={(entry) => <EntryCard schedule={diary.schedule} entry={entry} />}
      header={
        <Card look="lead">
          <Text variant="label" color="leadAccent">
            {dayHeading(test.date, today)}
          </Text>
          <Text variant="heading" color="onLead" role="heading" aria-level={2}>
            {joined([subjectOf(test), test.topic], ': ')}
          </Text>
          <Text
            variant="small"
            color="onLead"
          >{`${counted(topics.length, 'topic')} ${since}`}</Text>
        </Card>
      }
      firstRows={6}
    />
  );
}

type Props = NativeStackScreenProps<DiaryStackParams, 'Test'>;

export function TestTopicsScreen({ route }: Props): ReactNode {
  const student = useStudent();
  const diary = useDiary(student);
  const hasWholeYear = useHasWholeYear([student]);
  const test = diary && writtenEntries(diary.months).find(({ id }) => id === route.params.id);
  return (
    <Screen title="Test topics" hasBack controls={!hasWholeYear && <PartialYearNote />}>
      {diary && test?.test ? (
        <Topics diary={diary} test={test} />
      ) : (
        <EmptyState
          icon="flag"
          title={`This test is not in ${student.shortName}'s diary`}
          message="Coming tests are listed at the top of Homework."
        />
      )}
    </Screen>
  );
}
