import { useIsFocused } from '@react-navigation/native';
import {
  useDeferredValue,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { View } from '@/components/ui/base/View';
import { inertProps, outOfSight, selfContained } from '@/components/ui/platform-props';
import { useFamily, useStudent } from '@/hooks/use-family';
import { addDays, daysBetween } from '@/src/domain/calendar';
import { useSwitcher } from '@/src/state/switcher';
import type { SchoolDate } from '@/src/types/common';

type Props = {
  date: SchoolDate;
  onTurn: (date: SchoolDate) => void;
  renderDay: (date: SchoolDate) => ReactNode;
};

/** The year as one strip under the system's own paging. Only the open day and its neighbours exist. */
export function DayPager({ date, onTurn, renderDay }: Props): ReactNode {
  const { academicYearStart, academicYearEnd } = useFamily().school;
  const student = useStudent();
  const { width } = useWindowDimensions();
  const index = daysBetween(academicYearStart, date);
  const lastIndex = daysBetween(academicYearStart, academicYearEnd);

  // Neighbours come and go after the open page has painted, so they never delay it.
  const settledIndex = useDeferredValue(index, -Infinity);
  const settledStudent = useDeferredValue(student.id);
  const hasSettledInView = useDeferredValue(useIsFocused());
  // Under the switcher they are let go, so that a switch has only the open page to change.
  const isCovered = useDeferredValue(useSwitcher((switcher) => switcher.isOpen));
  const anchor = Math.abs(index - settledIndex) <= 1 ? settledIndex : index;
  const first = Math.max(Math.min(index, anchor) - 1, 0);
  const last = Math.min(Math.max(index, anchor) + 1, lastIndex);
  const indexes = Array.from({ length: last - first + 1 }, (_, i) => first + i);
  const isReady = (i: number): boolean =>
    i === index || (!isCovered && settledStudent === student.id && Math.abs(i - settledIndex) <= 1);

  const strip = useRef<ScrollView>(null);
  const position = useRef({ index: -1, isJumping: false });
  const [contentOffset] = useState({ x: index * width, y: 0 });

  const jumpToOpenDay = (): void => {
    position.current = { index, isJumping: true };
    strip.current?.scrollTo({ x: index * width, animated: false });
  };
  const followDate = useEffectEvent(() => {
    // After a swipe the strip is already on its way there.
    if (position.current.index !== index) jumpToOpenDay();
  });
  useLayoutEffect(() => followDate(), [index]);

  const followSwipe = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    // A hidden or resizing strip reports offsets that mean nothing.
    if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) return;
    const seen = Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), lastIndex);
    if (seen === position.current.index) position.current.isJumping = false;
    else if (!position.current.isJumping) {
      position.current.index = seen;
      onTurn(addDays(academicYearStart, seen));
    }
  };

  return (
    <ScrollView
      ref={strip}
      testID="day-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      contentOffset={contentOffset}
      contentContainerStyle={{
        width: (lastIndex + 1) * width,
        paddingLeft: first * width,
      }}
      scrollEventThrottle={16}
      onScroll={followSwipe}
      onLayout={jumpToOpenDay}
    >
      {indexes.map((i) => (
        <View
          key={i}
          style={[
            { width, height: '100%' },
            selfContained,
            i !== index && !hasSettledInView && outOfSight,
          ]}
          {...inertProps(i !== anchor)}
          aria-hidden={i !== index}
        >
          {isReady(i) && renderDay(addDays(academicYearStart, i))}
        </View>
      ))}
    </ScrollView>
  );
}
