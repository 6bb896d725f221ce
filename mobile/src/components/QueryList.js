import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefetchingAfterWrite } from '../services/queryClient';
import { spacing } from '../theme';
import { CompactQueryFallback } from './CompactQueryFallback';
import { ListCell } from './ListCell';
import { ListGroupItem } from './ListGroupItem';
import { NextPageStatus } from './NextPageStatus';
import { QueryFallback } from './QueryFallback';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useRefreshControl } from './useRefreshControl';

function getItemId(item) {
  return item.id;
}

/**
 * A virtualised list of a query whose `data` is a flat array; pass `items` to show a derived array instead.
 * Rows form one card unless `isGrouped` is false. A section starts wherever `getSectionTitle(item)` changes.
 * `firstSectionProps` go to the first SectionHeader.
 */
export function QueryList({
  query,
  items = query.data,
  renderItem,
  getSectionTitle,
  firstSectionProps,
  isGrouped = true,
  header,
  footer,
  empty,
  skeleton,
  unavailableProps,
  contentContainerStyle,
  onRefresh = query.refetch,
  ...listProps
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const isNarrowScreen = useIsNarrowScreen();
  const listRef = useRef(null);

  function isSameSection(item, adjacentItem) {
    return adjacentItem !== undefined && getSectionTitle?.(item) === getSectionTitle?.(adjacentItem);
  }

  function renderRow({ item, index }) {
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    const content = renderItem({ item, index });

    return (
      <>
        {isFirst && getSectionTitle && (
          <SectionHeader
            title={getSectionTitle(item)}
            style={index === 0 ? styles.firstSection : styles.section}
            {...(index === 0 && firstSectionProps)}
          />
        )}
        {isGrouped ? (
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            {content}
          </ListGroupItem>
        ) : (
          <View style={styles.separateItem}>{content}</View>
        )}
      </>
    );
  }

  function renderPlaceholder() {
    if (query.data !== undefined) {
      return empty && isRefetchingAfterWrite(query) ? <Skeleton rowCount={1} /> : empty;
    }
    // Under a header, the illustration would push the offline text off a small screen.
    if (header && isNarrowScreen && query.isPaused) return <CompactQueryFallback query={query} />;
    return <QueryFallback query={query} skeleton={skeleton} unavailableProps={unavailableProps} />;
  }

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page cancels a running refetch, and FlashList reports the end only once: wait for it.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  // Under a tall header, the error and its Retry button would be off the screen.
  function scrollToError() {
    if (header && query.isError && query.data === undefined) {
      // FlashList's own scrollToEnd() runs in a timeout, which throws if the list has unmounted.
      listRef.current?.getNativeScrollRef().scrollToEnd();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={items?.length > 0 ? null : renderPlaceholder()}
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </>
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default FlashList anchors the visible row, which hides rows that a new search adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onContentSizeChange={scrollToError}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // With flexGrow, an empty or error state is centred in the free height.
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  firstSection: { marginBottom: spacing.xs },
  section: { marginTop: spacing.md, marginBottom: spacing.xs },
  separateItem: { paddingBottom: spacing.md },
});
