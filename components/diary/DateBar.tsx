import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SchoolDate } from '@/core/api/common';
import { distanceLabel, fullDate, longDate, mediumDate } from '@/core/rules/date-labels';
import { progressLabel, weekLabelOn } from '@/core/rules/day-labels';
import { diaryPage } from '@/core/rules/page';
import { addDays } from '@/core/schedule/calendar';
import { joined } from '@/core/text/text';
import { useDiary } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { row, space } from '@/src/theme/spacing';

import { DatePicker } from './DatePicker';

/** The letters of a date that fit beside the Today button. */
const BESIDE_TODAY = 19;

type Props = { date: SchoolDate; isHome: boolean; onTurn: (date?: SchoolDate) => void };

export function DateBar({ date, isHome, onTurn }: Props): ReactNode {
  const { school } = useFamily();
  const today = useToday();
  const diary = useDiary(useStudent());
  const [isPicking, setIsPicking] = useState(false);

  const title = longDate(date);
  const facts = [
    distanceLabel(date, today),
    diary && weekLabelOn(diary.schedule, date),
    diary && progressLabel(diaryPage(diary, date), today),
  ].filter(Boolean);

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label="Pick a date"
        accessibilityHint={`${fullDate(date)}. ${joined(facts)}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <View style={styles.title}>
          <Text variant="dateline" shrink>
            {isHome || title.length <= BESIDE_TODAY ? title : mediumDate(date)}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </View>
        <Text variant="smallPinned" color="muted">
          {joined(isHome ? facts : facts.slice(-2))}
        </Text>
      </Touchable>
      <View style={styles.buttons}>
        {!isHome && (
          <Button kind="secondary" pinned label="Today" onPress={onTurn} style={styles.today} />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous day"
          disabled={date <= school.academicYearStart}
          onPress={() => onTurn(addDays(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next day"
          disabled={date >= school.academicYearEnd}
          onPress={() => onTurn(addDays(date, 1))}
        />
      </View>
      {isPicking && (
        <DatePicker date={date} year={school} onPick={onTurn} onClose={() => setIsPicking(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: space.xs, justifyContent: 'flex-end' },
  date: { flexGrow: 1, flexBasis: 125, justifyContent: 'center' },
  title: { ...row, gap: space.xs },
  buttons: { ...row, gap: 6 },
  today: { paddingHorizontal: 10 },
});
