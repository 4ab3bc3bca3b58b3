import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Failure } from './Failure';
import { Unloaded } from './Unloaded';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { space } from '../../theme/tokens';

/** A query's result, paged or whole. */
export interface ListSource<Item> {
  data: Item[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: (options?: { cancelRefetch: boolean }) => unknown;
  hasNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

type Props<Item> = PropsWithChildren<{
  pages: ListSource<Item>;
  render: (item: Item) => ReactElement;
  blank: ReactElement;
}>;

/** A whole page that is one long list, with `children` above it. */
export function PagedList<Item extends { id: string }>({
  pages,
  render,
  blank,
  children,
}: Props<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useRefreshOnFocus(pages.refetch);
  const pull = usePullToRefresh(() => pages.refetch());
  return (
    <FlashList
      {...pull}
      data={pages.data}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled row from showing another item's state, such as a revealed code.
      renderItem={({ item }) => (
        <View key={item.id} style={styles.item}>
          {render(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {pages.data && <Failure of={pages} />}
        </View>
      }
      ListEmptyComponent={pages.data ? blank : <Unloaded query={pages} />}
      onEndReached={() => void (pages.hasNextPage && pages.fetchNextPage?.({ cancelRefetch: false }))}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, gap: space.md },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
