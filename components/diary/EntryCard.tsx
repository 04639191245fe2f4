import type { ReactNode } from 'react';

import { SubjectName } from '@/components/subjects/SubjectName';
import { TestTag } from '@/components/timetable/LessonTags';
import { Card } from '@/components/ui/Card';
import { Preview } from '@/components/ui/Preview';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Entry } from '@/core/api/diary';
import { shortDate } from '@/core/rules/date-labels';
import { hasHomework, subjectOf } from '@/core/rules/diary';
import { hueOf } from '@/core/rules/hues';
import { excerpt } from '@/core/rules/search';
import { isInHiddenCourse, type StudentSchedule } from '@/core/schedule/courses';
import { useOpenEntry } from '@/hooks/use-open-entry';

type Props = { schedule: StudentSchedule; entry: Entry; query?: string };

/** An entry away from its page, which it opens. */
export function EntryCard({ schedule, entry, query = '' }: Props): ReactNode {
  const openEntry = useOpenEntry();
  const subject = subjectOf(entry);
  return (
    <Card onPress={() => openEntry(entry)}>
      <Row spread>
        <SubjectName name={subject} hue={hueOf(schedule, subject)} />
        <Row>
          {entry.test && <TestTag />}
          {isInHiddenCourse(schedule, entry) && <Tag label="Hidden" />}
          <Text variant="small" color="muted">
            {shortDate(entry.date)}
          </Text>
        </Row>
      </Row>
      {entry.topic !== '' && <Preview>{excerpt(entry.topic, query)}</Preview>}
      {hasHomework(entry) && (
        <Preview variant="smallStrong" color="accent">
          {`Homework: ${excerpt(entry.homework, query)}`}
        </Preview>
      )}
    </Card>
  );
}
