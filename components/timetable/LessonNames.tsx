import { Fragment, type ReactNode } from 'react';

import { SubjectName } from '@/components/subjects/SubjectName';
import { Text } from '@/components/ui/Text';
import { detailsOf } from '@/core/rules/lesson-labels';
import { isCancelled, type PageLesson } from '@/core/rules/page-lesson';

type Props = { item: PageLesson };

function Usual({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" color="muted" struck>
      {text}
    </Text>
  );
}

export function LessonSubject({ item }: Props): ReactNode {
  const { value, usual } = item.subject;
  return (
    <SubjectName name={value} hue={item.hue} struck={isCancelled(item)}>
      {usual && (
        <>
          {' '}
          <Usual text={usual} />
        </>
      )}
    </SubjectName>
  );
}

/** Teacher, group and room. What changed stands beside its old value, struck through. */
export function LessonDetails({ item }: Props): ReactNode {
  const details = detailsOf(item);
  if (details.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      {details.map(({ value, usual, isChanged }, index) => (
        <Fragment key={index}>
          {index > 0 && ' • '}
          {usual && <Usual text={usual} />}
          {usual && ' '}
          {isChanged ? (
            <Text variant="smallStrong" color="info">
              {value}
            </Text>
          ) : (
            value
          )}
        </Fragment>
      ))}
    </Text>
  );
}
