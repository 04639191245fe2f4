import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BellTag } from '@/components/timetable/BellTag';
import { Text } from '@/components/ui/Text';
import { spokenPeriod, type BellState, type Period } from '@/core/schedule/timetable';
import { space } from '@/src/theme/spacing';

type Props = { period?: Period; subject: string; teacher?: string; bell?: BellState };

/** Read as one sentence, the margin's period and times included. */
export function LessonHeading({ period, subject, teacher, bell }: Props): ReactNode {
  if (!subject && !teacher) return null;
  const sentence = period && spokenPeriod(period, subject, teacher, bell);
  return (
    <View role="heading" aria-level={2} aria-label={sentence} style={styles.heading} accessible>
      <View style={styles.names}>
        {subject !== '' && <Text variant="strong">{subject}</Text>}
        {teacher && (
          <Text variant="small" color="muted">
            {teacher}
          </Text>
        )}
      </View>
      <BellTag bell={bell} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
