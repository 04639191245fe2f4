import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/core/collections';
import { lessonsOf, type DiaryPage } from '@/core/rules/page';
import { isCancelled } from '@/core/rules/page-lesson';
import { shortSubject } from '@/core/rules/short-names';
import { joined } from '@/core/text/text';
import { row, space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';

type Props = { page: DiaryPage };

/** What to pack for a day: each subject once, in the day's order. */
export function SubjectChips({ page }: Props): ReactNode {
  const { colors, hues } = useTheme();
  return (
    <Row role="list" aria-label="Subjects" style={styles.chips}>
      {[...groupBy(lessonsOf(page), ({ subject }) => subject.value)].map(([subject, lessons]) => {
        const isOff = lessons.every(isCancelled);
        const hasTest = lessons.some(({ isTest }) => isTest);
        const hue = isOff ? undefined : hues[lessons[0].hue];
        return (
          <View
            key={subject}
            role="listitem"
            aria-label={joined([subject, hasTest && 'test', isOff && 'cancelled'], ', ')}
            style={[styles.chip, { backgroundColor: hue?.tint }]}
            accessible
          >
            <Text
              variant="captionStrong"
              struck={isOff}
              shrink
              style={{ color: hue?.ink ?? colors.bad }}
            >
              {shortSubject(page.schedule, lessons[0])}
            </Text>
            {hasTest && <Icon name="flag" size={12} color="warning" />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.xs },
  chip: {
    ...row,
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: 7,
  },
});
