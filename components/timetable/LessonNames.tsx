import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectName } from '@/components/subjects/SubjectName';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { detailsOf } from '@/core/rules/lesson-labels';
import { isCancelled, type PageLesson } from '@/core/rules/page-lesson';
import { widestWord } from '@/core/text/fit';
import { useTextScale } from '@/src/theme/text-scale';
import { fontSizeOf } from '@/src/theme/typography';

/** In em: the subject's square, and the least room that a name of short words keeps. */
const SQUARE = 1;
const NARROWEST_NAME = 6;

type Props = { item: PageLesson };

function Usual({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" color="muted" struck>
      {text}
    </Text>
  );
}

/** `children` are tags, which keep to the right of the name while there is room. */
type SubjectProps = Props & { namesGroup?: boolean; children: ReactNode };

export function LessonSubject({ item, namesGroup, children }: SubjectProps): ReactNode {
  const { value, usual } = item.subject;
  const group = namesGroup && (item.group ?? item.teacher)?.value;
  const flexBasis =
    Math.max(widestWord(value) + SQUARE, NARROWEST_NAME) * fontSizeOf('strong', useTextScale());
  return (
    <Row style={styles.line}>
      <View style={[styles.name, { flexBasis }]}>
        <SubjectName name={value} hue={item.hue} struck={isCancelled(item)}>
          {usual && ' '}
          {usual && <Usual text={usual} />}
          {group && <Text variant="small" color="muted">{` ${group}`}</Text>}
        </SubjectName>
      </View>
      {children}
    </Row>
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

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', columnGap: 6 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
