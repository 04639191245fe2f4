import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { List, type ListProps } from '@/components/ui/base/List';
import { Row } from '@/components/ui/Row';
import { column, GUTTER, space } from '@/src/theme/spacing';

import { RefreshButton, usePullToRefresh } from './Refresh';

type BodyProps = {
  /** Small buttons at the foot of the content. */
  actions?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
  children: ReactNode;
};

/** A screen's scrolling content, with refresh. */
export function Body({ actions, contentStyle, ref, children }: BodyProps): ReactNode {
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      ref={ref}
      refreshControl={refreshControl}
      contentContainerStyle={[bodyStyles.content, contentStyle]}
    >
      {children}
      <Row centered>
        {actions}
        <RefreshButton />
      </Row>
    </ScrollView>
  );
}

/** The same for a list that may be long. */
export function ListBody<Item>(list: Omit<ListProps<Item>, 'footer'>): ReactNode {
  const refreshControl = usePullToRefresh();
  return (
    <List
      {...list}
      footer={
        <Row centered>
          <RefreshButton />
        </Row>
      }
      refreshControl={refreshControl}
      contentContainerStyle={bodyStyles.content}
    />
  );
}

export const bodyStyles = StyleSheet.create({
  content: {
    ...column,
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
