import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

const HEADROOM = 28;

type Measurable = Pick<View, 'measureLayout'>;

type Reveal = { scroller: RefObject<ScrollView | null>; reveal: (view: Measurable | null) => void };

/** Give `reveal` as the ref of a view inside the scroller, and it is scrolled to as it appears. */
export function useReveal(): Reveal {
  const scroller = useRef<ScrollView>(null);
  const reveal = (view: Measurable | null): void => {
    // A frame later, when the scroller's own ref is set and the screen is in view.
    requestAnimationFrame(() => {
      const content = scroller.current?.getInnerViewRef();
      if (!content) return;
      view?.measureLayout(content, (_, y) =>
        scroller.current?.scrollTo({ y: y - HEADROOM, animated: false }),
      );
    });
  };
  return { scroller, reveal };
}
