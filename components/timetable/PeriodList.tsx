import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HomeworkLine } from '@/components/homework/HomeworkLine';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { homeworkId } from '@/core/rules/homework';
import { breakLabel, hoursLabel, periodLabel, spokenLesson } from '@/core/rules/lesson-labels';
import type { DiaryPage } from '@/core/rules/page';
import type { PageLesson } from '@/core/rules/page-lesson';
import type { BellState } from '@/core/schedule/bells';
import { periodsOf, type Period } from '@/core/schedule/periods';
import { useBell } from '@/hooks/use-bell';
import { useRowsInSight } from '@/hooks/use-rows-in-sight';
import { space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';

import { LessonDetails, LessonSubject } from './LessonNames';
import { LessonTags } from './LessonTags';

const SIGN_WIDTH = 8.5;
const LARGEST_PERIOD_SCALE = 1.3;

type LessonProps = {
  item: PageLesson;
  bell?: BellState;
  time?: string;
  hasTwin: boolean;
  detailed?: boolean;
};

function ListedLesson({ item, bell, time, hasTwin, detailed }: LessonProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View role="group" aria-label={spokenLesson(item, bell)} accessible>
        <LessonSubject item={item} namesGroup={hasTwin && !detailed}>
          <LessonTags item={item} bell={bell} namesRoom={!detailed} />
          {time && (
            <Text variant="small" color="muted">
              {time}
            </Text>
          )}
        </LessonSubject>
        {detailed && <LessonDetails item={item} />}
      </View>
      {detailed && item.lesson?.note && (
        <Text variant="small" color="secondary">
          {item.lesson.note}
        </Text>
      )}
      {!detailed && item.due.length > 0 && (
        <View style={styles.work}>
          {item.due.map((homework) => (
            <HomeworkLine key={homeworkId(homework)} homework={homework} />
          ))}
        </View>
      )}
    </>
  );
}

/** `detailed` gives teachers, rooms, breaks and end times. Otherwise each lesson has the work due in it. */
type Props = { page: DiaryPage; detailed?: boolean };

function ListedPeriod({
  page,
  detailed,
  period,
  width,
}: Props & { period: Period<PageLesson>; width: number }): ReactNode {
  const styles = useStyles();
  const { bell, on } = useBell(page, period);
  const time = detailed ? hoursLabel(period) : period.startTime;
  return (
    <View
      role="listitem"
      aria-current={bell === 'now' && 'time'}
      style={[styles.row, detailed && bell === 'now' && styles.current]}
    >
      <Text variant="pinnedStrong" color="accent" style={[styles.period, { width }]}>
        {periodLabel(period)}
      </Text>
      <View style={styles.lessons}>
        {period.lessons.map((item, index) => (
          <ListedLesson
            key={index}
            item={item}
            bell={item === on ? bell : undefined}
            hasTwin={period.lessons.some(
              (own) => own !== item && own.subject.value === item.subject.value,
            )}
            time={index === 0 ? time : undefined}
            detailed={detailed}
          />
        ))}
      </View>
    </View>
  );
}

export function PeriodList({ page, detailed }: Props): ReactNode {
  const styles = useStyles();
  const scale = Math.min(useTextScale(), LARGEST_PERIOD_SCALE);
  const periods = periodsOf(page.rows);
  const rows = useRowsInSight(detailed ? page.rows : periods);
  const width =
    Math.max(...periods.map((period) => periodLabel(period).length)) * SIGN_WIDTH * scale +
    space.sm;
  return (
    <View role="list">
      {rows.map((row, place) =>
        row.kind === 'period' ? (
          <ListedPeriod key={place} page={page} period={row} width={width} detailed={detailed} />
        ) : (
          <Row key={place} role="listitem" spread style={[styles.pause, { paddingLeft: width }]}>
            <Text variant="small" color="muted">
              {breakLabel(row)}
            </Text>
            <Text variant="small" color="muted">
              {hoursLabel(row)}
            </Text>
          </Row>
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  pause: { paddingVertical: 3, borderTopWidth: 1, borderColor: colors.rule },
  current: { marginHorizontal: -14, paddingHorizontal: 14, backgroundColor: colors.note },
  period: { paddingTop: 2 },
  lessons: { flex: 1, gap: space.xs },
  // The ticks keep their full height but lend the card back their empty edges.
  work: { marginTop: -space.md, marginBottom: -10 },
}));
