import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { HomeworkNote } from '@/components/homework/HomeworkNote';
import { SchoolText } from '@/components/ui/SchoolText';
import { Text } from '@/components/ui/Text';
import { substituteOf, taughtBy, type Lesson } from '@/core/rules/diary';
import { hasHomework } from '@/core/rules/homework';
import type { BellState, Period } from '@/core/schedule/timetable';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { EntryTargetContext } from './entry-target';
import { LessonHeading } from './LessonHeading';

type Props = { lesson: Lesson; period?: Period; bell?: BellState; children?: ReactNode };

/** One slot with everything that was written for it. */
export function LessonView({ lesson, period, bell, children }: Props): ReactNode {
  const styles = useStyles();
  const target = use(EntryTargetContext);
  const isTarget = lesson.entries.some(({ id }) => id === target?.id);
  const teacher = taughtBy(lesson);

  return (
    <View style={styles.lesson}>
      {isTarget && (
        <View key={target?.id} ref={target?.reveal} testID="linked-entry" style={styles.marker} />
      )}
      <LessonHeading period={period} subject={lesson.subject} teacher={teacher} bell={bell} />
      {lesson.entries.map((entry, index) => {
        const substitute = substituteOf(lesson, entry);
        return (
          <View key={entry.id} style={index > 0 && styles.later}>
            {substitute && substitute !== teacher && (
              <Text variant="small" color="muted">
                {substitute}
              </Text>
            )}
            {entry.topic !== '' && <SchoolText text={entry.topic} color="secondary" />}
            {hasHomework(entry) && <HomeworkNote homework={entry} />}
          </View>
        );
      })}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lesson: { gap: 2 },
  later: { marginTop: 6 },
  marker: {
    position: 'absolute',
    top: -6,
    right: -6,
    bottom: -6,
    left: -6,
    borderRadius: space.md,
    borderWidth: 2,
    borderColor: colors.controlEdge,
    pointerEvents: 'none',
  },
}));
