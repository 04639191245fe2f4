import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonDetails, LessonSubject } from '@/components/timetable/LessonNames';
import { LessonTags } from '@/components/timetable/LessonTags';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Entry } from '@/core/api/diary';
import { shortDate } from '@/core/rules/date-labels';
import { spokenLesson } from '@/core/rules/lesson-labels';
import type { PageLesson } from '@/core/rules/page-lesson';
import type { BellState } from '@/core/schedule/bells';
import { joined } from '@/core/text/text';

import { AskAboutContext } from './ask-about';

function AskButton({ item, entry }: { item: PageLesson; entry: Entry }): ReactNode {
  const askAbout = use(AskAboutContext);
  const { subject, teacherId, teacher } = item;
  const ask = (): void =>
    askAbout?.({
      teacherId,
      teacherName: entry.teacherName ?? teacher?.value ?? null,
      subject: joined(
        [`${subject.value}, ${shortDate(entry.date)}`, entry.topic.trim().split('\n')[0]],
        ': ',
      ),
    });
  return (
    <Touchable aria-label={`Ask about this: ${subject.value}`} onPress={ask} style={styles.ask}>
      <Icon name="chatbubble-ellipses-outline" size={17} color="accent" />
    </Touchable>
  );
}

type Props = { item: PageLesson; bell?: BellState };

/** Read as one sentence, the margin's period and times included. */
export function LessonHeading({ item, bell }: Props): ReactNode {
  const [entry] = item.entries;
  return (
    <View style={styles.heading}>
      <View
        role="heading"
        aria-level={2}
        aria-label={spokenLesson(item, bell)}
        style={styles.names}
        accessible
      >
        <LessonSubject item={item}>
          <LessonTags item={item} bell={bell} />
        </LessonSubject>
        <LessonDetails item={item} />
      </View>
      {entry && <AskButton item={item} entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  names: { flex: 1 },
  // The target keeps its full size but lends the page back its empty edges.
  ask: { alignItems: 'center', justifyContent: 'center', margin: -10, marginLeft: -6 },
});
