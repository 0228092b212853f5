import type { Menu, MenuItem } from '@bluehour/core/api/menus';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { AppText } from '@/components/ui/AppText';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { Column, Row } from '@/components/ui/Layout';
import { FLOATING_ACTION_CLEARANCE } from '@/components/ui/FloatingAction';
import { NotLoaded } from '@/components/ui/NotLoaded';
import { ScrollBody, Toolbar } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { READING_LANE } from '@/constants/layout';
import { type MenuRow, searchMenu, toMenuRows } from '@/utils/menu-rows';

interface MenuListProps {
  query: UseQueryResult<Menu>;
  header: ReactNode;
  /** Shows categories that have photos as cards, two to a row. */
  withCards?: boolean;
  renderItem(item: MenuItem, layout: 'card' | 'row'): ReactNode;
}

// A tapped chip stays lit while the list jumps, even if its category cannot reach the top.
const JUMP_MS = 700;

/** A searchable menu, with category chips that follow the scroll. */
export function MenuList({ query, header, withCards, renderItem }: MenuListProps): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const [categoryId, setCategoryId] = useState<string>();
  const list = useRef<FlashListRef<MenuRow>>(null);
  const jumping = useRef(false);
  const endJump = useDebouncedCallback(() => (jumping.current = false), JUMP_MS);

  const allCategories = query.data?.categories ?? [];
  const categories = searchMenu(allCategories, search);
  const pictured = allCategories.filter(
    ({ items }) => withCards && items.some(({ imageKey }) => imageKey),
  );
  const rows = toMenuRows(categories, (category) => pictured.some(({ id }) => id === category.id));

  function type(text: string): void {
    setTyped(text);
    list.current?.scrollToTop({ animated: false });
  }

  function jumpTo(id: string): void {
    jumping.current = true;
    endJump();
    setCategoryId(id);
    void list.current?.scrollToIndex({ index: rows.findIndex(({ key }) => key === id) });
  }

  function followScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    if (!list.current || jumping.current) return;
    const atEnd =
      contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    setCategoryId(
      rows.at(atEnd ? -1 : Math.max(0, list.current.getFirstVisibleIndex()))?.categoryId,
    );
  }

  function renderRow(row: MenuRow): ReactNode {
    if (row.kind === 'heading')
      return (
        <AppText variant="title" heading={2} style={styles.heading}>
          {row.name}
        </AppText>
      );
    if (row.kind === 'compact') return renderItem(row.item, 'row');
    return (
      <Row gap={12} style={styles.pair}>
        {[row.items[0], row.items[1]].map((item, side) => (
          <Column key={side} fill>
            {item && renderItem(item, 'card')}
          </Column>
        ))}
      </Row>
    );
  }

  if (!query.data)
    return (
      <ScrollBody>
        <NotLoaded query={query} photoHeight={100} />
      </ScrollBody>
    );
  return (
    <>
      <Toolbar>
        <Row>
          <SearchField label="Search the menu" value={typed} onChange={type} />
        </Row>
        {categories.length > 1 && (
          <ChipStrip
            label="Categories"
            chips={categories.map(({ id, name }) => ({ value: id, label: name }))}
            value={(categories.find(({ id }) => id === categoryId) ?? categories[0]!).id}
            onChange={jumpTo}
          />
        )}
      </Toolbar>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
        ListHeaderComponent={
          <Column gap={12} style={styles.header}>
            {!search && header}
          </Column>
        }
        ListEmptyComponent={
          search ? (
            <StateMessage
              icon="search-outline"
              title="Nothing matches that"
              hint="Try another word."
            />
          ) : (
            <StateMessage
              icon="restaurant-outline"
              title="No menu yet"
              hint="Ask at the bar what is on."
            />
          )
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
  header: { ...READING_LANE, paddingTop: 12 },
  row: { ...READING_LANE, paddingTop: 12 },
  heading: { paddingTop: 6 },
  pair: { alignItems: 'stretch' },
});
