import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Dot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { dayOff } from '@/core/rules/day-labels';
import { classOn } from '@/core/rules/siblings';
import { hoursOn } from '@/core/schedule/bells';
import { joined } from '@/core/text/text';
import { useDiary, useHasWholeYear } from '@/hooks/use-diary';
import { useCountLeft, useHomeworkList } from '@/hooks/use-homework';
import { useToday } from '@/hooks/use-school-time';
import { useUnread } from '@/hooks/use-unread';
import type { LinkedStudent } from '@/src/state/family';
import { radius, row, space } from '@/src/theme/spacing';

import { Avatar } from './Avatar';
import { StaleMark } from './StaleMark';

type Props = { student: LinkedStudent; isActive: boolean; onPress: () => void };

/** One child's day at a glance. */
export function SiblingRow({ student, isActive, onPress }: Props): ReactNode {
  const today = useToday();
  const diary = useDiary(student);
  const list = useHomeworkList(student);
  const left = useCountLeft(student, list?.coming?.work);
  const hasWholeYear = useHasWholeYear([student]);
  const unread = useUnread(student).label;

  const hours = diary && hoursOn(diary.schedule, today);
  const isUnknown = diary && dayOff(diary.schedule, today).kind === 'unknown';
  const day =
    diary && (hours ? `ends ${hours.endTime}` : isUnknown ? 'no timetable yet' : 'no school today');
  const due = list?.coming && `${left || 'Nothing'} due ${list.coming.when}`;
  // "Nothing due" is a promise that part of a year cannot make.
  const work = list && (hasWholeYear || left) ? due : 'Not downloaded yet';
  const news = joined([work, unread]);

  return (
    <Card
      look={isActive ? 'tinted' : 'plain'}
      aria-current={isActive}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <Avatar student={student} size={44} />
        {unread !== '' && <Dot />}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{student.name}</Text>
        <Text variant="small" color="muted">
          {joined([`Class ${classOn(student, today)}`, day])}
        </Text>
        {news !== '' && (
          <Text variant="captionStrong" color="accent">
            {news}
          </Text>
        )}
        <StaleMark student={student} />
      </View>
      <Icon
        name={isActive ? 'checkmark-circle' : 'chevron-forward'}
        size={isActive ? 24 : 18}
        color={isActive ? 'accent' : 'muted'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.md, borderRadius: radius.row, paddingVertical: space.md },
  words: { flex: 1, gap: 1 },
});
