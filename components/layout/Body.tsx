import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { column, GUTTER, space } from '@/src/theme/spacing';

import { RefreshButton, usePullToRefresh } from './Refresh';

type BodyProps = {
  /** Small buttons at the foot of the content. */
  actions?: ReactNode;
  ref?: Ref<ScrollView>;
  children: ReactNode;
};

/** A screen's scrolling content, with refresh. */
export function Body({ actions, ref, children }: BodyProps): ReactNode {
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      ref={ref}
      refreshControl={refreshControl}
      contentContainerStyle={bodyStyles.content}
    >
      {children}
      <Row centered>
        {actions}
        <RefreshButton />
      </Row>
    </ScrollView>
  );
}

type ListProps<Item> = {
  data: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement | null;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** About a screenful. The rest is drawn after the first paint. */
  firstRows: number;
};

/** The same for a list that may be long. */
export function ListBody<Item>({
  data,
  keyOf,
  renderRow,
  header,
  empty,
  firstRows,
}: ListProps<Item>): ReactNode {
  const refreshControl = usePullToRefresh();
  return (
    <FlatList
      data={data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Row centered>
          <RefreshButton />
        </Row>
      }
      initialNumToRender={firstRows}
      maxToRenderPerBatch={firstRows}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={bodyStyles.content}
    />
  );
}

export const bodyStyles = StyleSheet.create({
  content: {
    ...column,
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
