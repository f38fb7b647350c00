import type { Page } from '@ideas/contract';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, use, useMemo, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadNextPage } from '@/shared/infra/load-next-page';
import { messageOf } from '../infra/errors';
import { itemsOf } from '../infra/paging';
import { Banner } from './banner';
import { SheetScroller } from './sheet';
import { Loaded, Skeleton } from './states';
import { FLOATING_BUTTON_ROOM, PAGE_MARGIN } from './theme';

function CardGap(): ReactElement {
  return <View className="h-2.5" />;
}

export interface ListProps<Item>
  extends Pick<FlashListProps<Item>, 'onEndReached' | 'onRefresh' | 'refreshing' | 'extraData'> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Cards stand apart inside the page margin. Rows touch, and bring their own padding. */
  layout?: 'cards' | 'rows';
}

/** Fills a `<Screen scroll={false}>` or a `<Sheet tall>`, and draws only what is in view. */
export function List<Item extends { id: string }>(props: ListProps<Item>): ReactElement {
  const { items, renderItem, header, footer, empty, layout = 'cards', ...listProps } = props;
  const sheetScroller = use(SheetScroller);
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ref={(list) => {
        if (sheetScroller) sheetScroller.current = list?.getNativeScrollRef() as ScrollView | null;
      }}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={layout === 'cards' ? CardGap : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      contentContainerStyle={{
        paddingHorizontal: layout === 'cards' ? PAGE_MARGIN : 0,
        paddingTop: 8,
        paddingBottom: sheetScroller ? PAGE_MARGIN : FLOATING_BUTTON_ROOM + bottom,
      }}
      {...listProps}
    />
  );
}

interface PagedListProps<Item>
  extends Pick<ListProps<Item>, 'renderItem' | 'header' | 'layout' | 'extraData'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  empty: ReactElement;
}

/** A `List` over an infinite query, with its loading, offline and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...props
}: PagedListProps<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const inSheet = use(SheetScroller) !== null;
  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  const loadMore = (): void => {
    void loadNextPage(query);
  };
  const more = query.isFetchNextPageError ? (
    <Banner title={messageOf(query.error)} action={{ label: 'Try again', onPress: loadMore }} />
  ) : (
    <Skeleton rows={1} />
  );
  return (
    <List
      items={items}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
      footer={
        query.isFetchingNextPage || query.isFetchNextPageError ? (
          <View className="pt-2.5">{more}</View>
        ) : undefined
      }
      onEndReached={loadMore}
      refreshing={refreshing}
      onRefresh={inSheet ? undefined : refresh}
      {...props}
    />
  );
}
