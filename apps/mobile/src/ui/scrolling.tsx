import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, RefreshControl, ScrollView, StyleSheet, type FlatListProps } from 'react-native';
import { SPACING } from './tokens.ts';

export type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** The scrolling body of a screen, with a section gap between its children. */
export function ScrollContent({
  refresh,
  children,
}: {
  refresh?: PullToRefresh;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <RefreshControl {...refresh} />}
      contentContainerStyle={[styles.content, { gap: SPACING.section }]}
    >
      {children}
    </ScrollView>
  );
}

export type ListContentProps<Item> = FlatListProps<Item> & {
  ref?: Ref<FlatList<Item>>;
  refresh?: PullToRefresh;
};

/** The virtualized body of a screen. */
export function ListContent<Item>({ refresh, ...listProps }: ListContentProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.content, { gap: SPACING.medium }]}
      {...refresh}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.section,
  },
});
