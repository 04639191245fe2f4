import { Fragment, startTransition, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ListProps } from './List';

// Stands for the rows to come, and reaches a screen up so that they are drawn before they are seen.
const REST = {
  flexShrink: 0,
  height: '200vh',
  marginTop: '-100vh',
  pointerEvents: 'none',
} as const;

/** Grows as it is scrolled. `FlatList` would keep measuring and redrawing its rows between taps. */
export function List<Item>({
  data,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  firstRows,
  filter,
  contentContainerStyle,
}: ListProps<Item>): ReactNode {
  const [grown, setGrown] = useState({ filter, rows: firstRows });
  if (grown.filter !== filter) setGrown({ filter, rows: firstRows });

  const growOnSight = (rest: HTMLDivElement): (() => void) => {
    const observer = new IntersectionObserver((sightings) => {
      if (!sightings.some(({ isIntersecting }) => isIntersecting)) return;
      startTransition(() => setGrown({ filter, rows: grown.rows + firstRows }));
    });
    observer.observe(rest);
    return () => observer.disconnect();
  };

  return (
    <ScrollView contentContainerStyle={contentContainerStyle}>
      {header}
      {data.length === 0 && empty}
      {data.slice(0, grown.rows).map((item) => (
        <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>
      ))}
      {grown.rows < data.length ? <div key={grown.rows} ref={growOnSight} style={REST} /> : footer}
    </ScrollView>
  );
}
