import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AskAboutContext } from '@/components/diary/ask-about';
import { DateBar } from '@/components/diary/DateBar';
import { DayPage } from '@/components/diary/DayPage';
import { DayPager } from '@/components/diary/DayPager';
import { HomeworkButton } from '@/components/diary/HomeworkButton';
import { LinkedEntryCheck } from '@/components/diary/LinkedEntryCheck';
import { WeekStrip } from '@/components/diary/WeekStrip';
import { Screen } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import type { SchoolDate } from '@/core/api/common';
import { fullDate } from '@/core/rules/date-labels';
import type { DiaryStackParams } from '@/hooks/routes';
import { useAskAbout } from '@/hooks/use-ask-about';
import { useDiaryDate } from '@/hooks/use-diary-date';
import { announce } from '@/src/services/announce';
import { useTextScale } from '@/src/theme/text-scale';

/** With the largest text on the smallest phone, the week strip would leave no room for the page. */
const CRAMPED_HEIGHT = 300;

type Props = NativeStackScreenProps<DiaryStackParams, 'Diary'>;

export function DiaryScreen({ navigation, route }: Props): ReactNode {
  const askAbout = useAskAbout();
  const hasRoom = useWindowDimensions().height / useTextScale() > CRAMPED_HEIGHT;
  const { params } = route;
  const entryId = params?.entry;

  const turnTo = (day?: SchoolDate): void => {
    navigation.setParams({ date: day, entry: undefined });
    announce(day ? fullDate(day) : 'Back to today');
  };
  const { date, isHome, explanation } = useDiaryDate(params?.date, turnTo);
  // A page opened from a list lies over it, and leads back there.
  const isOverList = navigation.getState().routes[0]?.key !== route.key;

  return (
    <Screen
      title="Diary"
      date={date}
      hasBack={isOverList}
      actions={
        !isOverList && (
          <>
            <HomeworkButton onPress={() => navigation.navigate('Homework')} />
            <IconButton
              icon="search"
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
          </>
        )
      }
      controls={
        <>
          {explanation && (
            <Note tone="info" pinned>
              {explanation}
            </Note>
          )}
          <DateBar date={date} isHome={isHome} onTurn={turnTo} />
          {hasRoom && <WeekStrip date={date} onPick={turnTo} marksWork />}
        </>
      }
    >
      <AskAboutContext value={askAbout}>
        <DayPager
          date={date}
          onTurn={turnTo}
          renderDay={(day) => (
            <DayPage date={day} entryId={day === date ? entryId : undefined} onTurn={turnTo} />
          )}
        />
      </AskAboutContext>
      {entryId && <LinkedEntryCheck key={entryId} date={date} entryId={entryId} />}
    </Screen>
  );
}
