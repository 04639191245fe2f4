import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DateBar } from '@/components/diary/DateBar';
import { DayPage } from '@/components/diary/DayPage';
import { DayPager } from '@/components/diary/DayPager';
import { LinkedEntryCheck } from '@/components/diary/LinkedEntryCheck';
import { WeekStrip } from '@/components/diary/WeekStrip';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import type { SchoolDate } from '@/core/api/common';
import { fullDate } from '@/core/rules/date-labels';
import { classLabel } from '@/core/rules/siblings';
import { classOn } from '@/core/schedule/timetable';
import type { DiaryStackParams } from '@/hooks/routes';
import { useDiaryAround } from '@/hooks/use-diary';
import { useDiaryDate } from '@/hooks/use-diary-date';
import { useStudent } from '@/hooks/use-family';
import { announce } from '@/src/services/announce';
import { softShadow } from '@/src/theme/shadows';
import { space } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

type Props = NativeStackScreenProps<DiaryStackParams, 'Diary'>;

export function DiaryScreen({ navigation, route }: Props): ReactNode {
  const styles = useStyles();
  const student = useStudent();
  const { params } = route;
  const entryId = params?.entry;

  const turnTo = (day?: SchoolDate): void => {
    navigation.setParams({ date: day, entry: undefined });
    announce(day ? fullDate(day) : 'Back to today');
  };
  const { date, isHome, explanation } = useDiaryDate(params?.date, turnTo);
  const diary = useDiaryAround(student, date);

  return (
    <Screen
      title="Diary"
      eyebrow={classLabel((diary && classOn(diary, date)) ?? student)}
      actions={
        <>
          <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
          <IconButton
            icon="checkbox-outline"
            label="Homework"
            onPress={() => navigation.navigate('Homework')}
          />
        </>
      }
      controls={
        <>
          {explanation && <Note tone="info">{explanation}</Note>}
          <DateBar date={date} onTurn={turnTo} />
          <WeekStrip date={date} onPick={turnTo} marksWork />
        </>
      }
    >
      <DayPager
        date={date}
        onTurn={turnTo}
        renderDay={(day) => (
          <DayPage date={day} entryId={day === date ? entryId : undefined} onTurn={turnTo} />
        )}
      />
      {!isHome && (
        <Button
          kind="secondary"
          small
          icon="today-outline"
          label="Today"
          onPress={turnTo}
          style={styles.today}
        />
      )}
      {entryId && <LinkedEntryCheck key={entryId} date={date} entryId={entryId} />}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  today: {
    position: 'absolute',
    bottom: space.md,
    right: space.md,
    borderColor: colors.controlEdge,
    ...softShadow(colors),
  },
}));
