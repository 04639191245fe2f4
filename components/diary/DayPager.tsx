import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { SchoolDate } from '@/core/api/common';
import { addDays, daysBetween } from '@/core/schedule/calendar';
import { useFamily } from '@/hooks/use-family';
import { usePageWindow } from '@/hooks/use-page-window';

type Props = {
  date: SchoolDate;
  onTurn: (date: SchoolDate) => void;
  renderDay: (date: SchoolDate) => ReactNode;
};

/** The year as one strip under the system's own paging. Only the open day and its neighbours exist. */
export function DayPager({ date, onTurn, renderDay }: Props): ReactNode {
  const { academicYearStart, academicYearEnd } = useFamily().school;
  const { width } = useWindowDimensions();
  const index = daysBetween(academicYearStart, date);
  const lastIndex = daysBetween(academicYearStart, academicYearEnd);
  const pages = usePageWindow(index, lastIndex);

  const strip = useRef<ScrollView>(null);
  const position = useRef({ index: -1, isJumping: false });
  const [contentOffset] = useState({ x: index * width, y: 0 });

  const jumpToOpenDay = (): void => {
    position.current = { index, isJumping: true };
    strip.current?.scrollTo({ x: index * width, animated: false });
  };
  const endJump = (): void => {
    position.current.isJumping = false;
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
    if (seen === position.current.index) endJump();
    // Most likely a late report from before the jump. Jumping again is right even if it is not.
    else if (position.current.isJumping) jumpToOpenDay();
    else {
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
        paddingLeft: (pages[0]?.index ?? 0) * width,
      }}
      scrollEventThrottle={16}
      onScroll={followSwipe}
      // A jump may report no scroll at all.
      onScrollBeginDrag={endJump}
      onLayout={jumpToOpenDay}
    >
      {pages.map((page) => (
        <View
          key={page.index}
          style={{ width, height: '100%' }}
          inert={!page.takesInput}
          aria-hidden={page.index !== index}
        >
          {page.isDrawn && renderDay(addDays(academicYearStart, page.index))}
        </View>
      ))}
    </ScrollView>
  );
}
