import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, type ListRenderItem, RefreshControl } from 'react-native';
import { TabScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Column } from '@/src/components/ui/Stack';
import { useScreenStyles } from '@/src/styles/useScreenStyles';
import { usePalette } from '@/src/theme/usePalette';
import type { FeedState } from '@/src/types/feed.types';
import { FeedPlaceholder } from './FeedPlaceholder';
import { OfflineBanner } from './OfflineBanner';

interface FeedListProps<Item> {
  feed: FeedState;
  items: Item[];
  header: ReactNode;
  emptyView: ReactNode;
  renderItem: ListRenderItem<Item>;
  getItemKey(item: Item): string;
}

/** A tab screen that lists a feed, with pull to refresh and every loading state. */
export function FeedList<Item>({
  feed,
  items,
  header,
  emptyView,
  renderItem,
  getItemKey,
}: FeedListProps<Item>): ReactElement {
  const styles = useScreenStyles();
  const palette = usePalette();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <TabScreenContainer>
      <FlatList
        ref={listRef}
        testID={`${feed.name}-list`}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        windowSize={7}
        contentContainerStyle={styles.listContent}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <Column>
            {header}
            <OfflineBanner feed={feed} />
          </Column>
        }
        ListEmptyComponent={<FeedPlaceholder feed={feed}>{emptyView}</FeedPlaceholder>}
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={feed.refreshFeed}
            tintColor={palette.accent}
            colors={[palette.accent]}
            progressBackgroundColor={palette.surface}
          />
        }
      />
    </TabScreenContainer>
  );
}
