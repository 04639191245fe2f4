import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import { useSwitcher } from '@/src/state/switcher';

import { useStudent } from './use-family';

export type PageSlot = {
  index: number;
  /** False while it only holds the page's place. */
  isDrawn: boolean;
  takesInput: boolean;
};

/** The open page and its neighbours. They follow it after the paint, so that they never delay it. */
export function usePageWindow(open: number, lastIndex: number): PageSlot[] {
  const student = useStudent();
  const settled = useDeferredValue(open, -Infinity);
  const isSameStudent = useDeferredValue(student.id) === student.id;
  // Under the switcher or another screen the neighbours are let go, so only one page has to follow.
  const isUnderSwitcher = useSwitcher((switcher) => switcher.isOpen);
  const isFocused = useIsFocused();
  const isCovered = useDeferredValue(isUnderSwitcher || !isFocused);

  const anchor = Math.abs(open - settled) <= 1 ? settled : open;
  const first = Math.max(Math.min(open, anchor) - 1, 0);
  const last = Math.min(Math.max(open, anchor) + 1, lastIndex);
  const hasNeighbours = isSameStudent && !isCovered;
  return Array.from({ length: last - first + 1 }, (_, i) => first + i).map((index) => ({
    index,
    isDrawn: index === open || (hasNeighbours && Math.abs(index - settled) <= 1),
    takesInput: index === anchor,
  }));
}
