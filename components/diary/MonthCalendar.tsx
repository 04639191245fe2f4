import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dayOfMonth, fullDate, monthLabel, shortWeekday } from '@/core/rules/date-labels';
import { isInYear, monthOf, monthsOfYear, weekOf } from '@/core/schedule/calendar';
import { useToday } from '@/hooks/use-school-time';
import { radius, row, space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/themed-styles';

import type { DatePickerProps } from './date-picker-props';

// The library's own header and days fail ARIA checks, so it lays out the grid and these fill it.
const PickerContext = createContext<DatePickerProps | null>(null);
const NoHeader = (): null => null;

function Day({ date: day }: { date?: { dateString: string } }): ReactNode {
  const styles = useStyles();
  const picker = use(PickerContext);
  const today = useToday();
  if (!day || !picker) return null;

  const date = day.dateString;
  const isChosen = date === picker.date;
  const pick = (): void => {
    picker.onClose();
    picker.onPick(date);
  };
  return (
    <Touchable
      aria-label={fullDate(date)}
      aria-current={isChosen && 'date'}
      disabled={!isInYear(date, picker.year)}
      onPress={pick}
      style={[styles.day, date === today && styles.today, isChosen && styles.chosen]}
    >
      <Text variant="compactFigure" color={isChosen ? 'onSelected' : 'text'}>
        {dayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

export default function MonthCalendar(props: DatePickerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const months = monthsOfYear(props.year);
  const [index, setIndex] = useState(months.indexOf(monthOf(props.date)));
  const month = months[index] ?? monthOf(props.date);

  return (
    <PickerContext value={props}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={index <= 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text variant="heading" aria-live="polite" fill centered>
          {monthLabel(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={index >= months.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={row}>
          {weekOf(props.date).map((date) => (
            <Text key={date} variant="compact" color="muted" fill centered>
              {shortWeekday(date)}
            </Text>
          ))}
        </View>
        <Calendar
          key={`${month} ${scheme}`}
          current={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={{ calendarBackground: colors.ground, weekVerticalMargin: 2 }}
          style={styles.calendar}
        />
      </View>
    </PickerContext>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { ...row, gap: space.sm },
  // Room for six weeks, so that the month buttons stay under the finger.
  grid: { minHeight: 310, gap: space.xs, marginHorizontal: -10 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  today: { borderWidth: 1, borderColor: colors.controlEdge },
  chosen: { borderWidth: 0, backgroundColor: colors.selected },
}));
