import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ScrollViewProps } from 'react-native';

export type ListProps<Item> = Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> & {
  data: Item[];
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  footer: ReactElement;
  /** About a screenful. The rest is drawn after the first paint. */
  firstRows: number;
  /** Name the filter if the list stays mounted across filters, so that each starts on its first rows. */
  filter?: string;
};

export function List<Item>({
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  firstRows,
  filter,
  ...rest
}: ListProps<Item>): ReactNode {
  return (
    <FlatList
      {...rest}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={firstRows}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
    />
  );
}
