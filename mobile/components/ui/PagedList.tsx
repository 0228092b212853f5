import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, READING_LANE } from '@/constants/layout';
import { useOnline } from '@/hooks/online';
import type { PagedQuery } from '@/hooks/queries';
import { Button } from './Button';
import { Column } from './Layout';
import { NotLoaded } from './NotLoaded';
import type { SkeletonProps } from './Skeleton';
import { SlideIn } from './SlideIn';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface PagedListProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  renderItem(item: Item, index: number): ReactElement;
  empty: StateMessageProps;
  header?: ReactNode;
  skeleton?: SkeletonProps;
  gap?: number;
  /** The list goes back to its top whenever this changes, as for a new search. */
  topWhen?: string;
}

// By default the list would hold its place and so hide a new first row.
const SHOW_NEW_ROWS = { disabled: true };
const FIRST_SCREENFUL = 8;
const STAGGER_MS = 45;

/** A server list with all its states: loading, failed, offline, empty, and more to come. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  gap = 12,
  topWhen,
}: PagedListProps<Item>): ReactNode {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  // Offline, the list kept from before a search is not that search's answer.
  const items = query.isPlaceholderData && !online ? undefined : query.data?.items;
  const canLoadMore = hasNextPage && !isFetching && !isFetchNextPageError && online;

  // A filtered page can be empty and still have a next one.
  const stuck = items?.length === 0 && canLoadMore;
  useEffect(() => {
    if (stuck) void fetchNextPage();
  }, [stuck, fetchNextPage]);

  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topWhen]);

  function refresh(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListRow index={index} gap={gap}>
          {renderItem(item, index)}
        </ListRow>
      )}
      ListHeaderComponent={
        <Column
          gap={16}
          style={[styles.lane, styles.header, Boolean(header) && { paddingBottom: 12 }]}
        >
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.lane}>
          {items && !hasNextPage ? (
            <StateMessage {...empty} />
          ) : (
            <NotLoaded query={query} {...skeleton} />
          )}
        </View>
      }
      ListFooterComponent={
        hasNextPage && online ? (
          <Button
            label="Show more"
            variant="link"
            busy={query.isFetchingNextPage}
            onPress={fetchNextPage}
          />
        ) : null
      }
      onEndReached={() => canLoadMore && fetchNextPage()}
      refreshing={pulled && online}
      onRefresh={refresh}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function ListRow({
  index,
  gap,
  children,
}: {
  index: number;
  gap: number;
  children: ReactNode;
}): ReactNode {
  // Rows are recycled, and only those of the first screenful make an entrance.
  const [firstIndex] = useState(index);
  const style = [styles.lane, { paddingBottom: gap }];
  return firstIndex < FIRST_SCREENFUL ? (
    <SlideIn delayMs={firstIndex * STAGGER_MS} style={style}>
      {children}
    </SlideIn>
  ) : (
    <View style={style}>{children}</View>
  );
}

const styles = StyleSheet.create({
  lane: READING_LANE,
  header: { paddingTop: GUTTER },
});
