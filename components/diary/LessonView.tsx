import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { HomeworkNote } from '@/components/homework/HomeworkNote';
import { SchoolText } from '@/components/ui/SchoolText';
import { Text } from '@/components/ui/Text';
import { homeworkId } from '@/core/rules/homework';
import type { PageLesson } from '@/core/rules/page-lesson';
import type { BellState } from '@/core/schedule/bells';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

import { EntryTargetContext } from './entry-target';
import { LessonHeading } from './LessonHeading';
import { PageLink } from './PageLink';

/** `blank` is what to say in place of an entry. */
type Props = { item: PageLesson; bell?: BellState; blank?: string };

/** One lesson with everything that was written for it, and the work due in it. */
export function LessonView({ item, bell, blank }: Props): ReactNode {
  const styles = useStyles();
  const target = use(EntryTargetContext);
  const { lesson, entries, due, set } = item;
  const isTarget = entries.some(({ id }) => id === target?.id);
  const test = entries.find((entry) => entry.test);

  return (
    <View style={styles.lesson}>
      {isTarget && (
        <View key={target?.id} ref={target?.reveal} testID="linked-entry" style={styles.marker} />
      )}
      <LessonHeading item={item} bell={bell} />
      {lesson?.note && <SchoolText text={lesson.note} variant="small" color="secondary" />}
      {entries.map(({ id, topic }) => topic.trim() !== '' && <SchoolText key={id} text={topic} />)}
      {blank && <Text color="muted">{blank}</Text>}
      {test && (
        <PageLink
          label="Topics for this test"
          onPress={(open) => open.diary('Test', { id: test.id })}
        />
      )}
      {[...due, ...set].map((homework) => (
        <HomeworkNote
          key={homeworkId(homework)}
          homework={homework}
          isDueHere={due.includes(homework)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lesson: { gap: 2 },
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
