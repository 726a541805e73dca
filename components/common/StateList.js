import { useState } from 'react';
import { ActivityIndicator, FlatList, Platform, RefreshControl, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { colors, layout, spacing } from '../../utils/theme';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

const INITIAL_ITEM_COUNT = 20;
const OFFLINE_TEXT = {
  title: 'Not available offline',
  message: 'This loads as soon as you are connected again.',
};

/**
 * A virtualised list with its loading, error, offline, empty, refreshing and paging states.
 * `query` is a useQuery or useInfiniteQuery result; a list of local data has none.
 */
export function StateList({
  query,
  data = query?.data,
  empty,
  skeleton = <ListSkeleton />,
  errorTitle,
  offlineText,
  onRefresh = query?.refetch,
  gap = spacing.md,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}) {
  const { bottom } = useScreenInsets();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    // Offline, a refetch stays pending until the connection returns.
    if (!isOnline) return;
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={data}
      initialNumToRender={INITIAL_ITEM_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      indicatorStyle="white"
      onEndReached={loadNextPage}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            onRefresh={refreshList}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        )
      }
      ListEmptyComponent={
        <ListPlaceholder {...{ query, empty, skeleton, errorTitle, offlineText }} />
      }
      ListFooterComponent={
        <>
          {query && <ListStatus query={query} />}
          {ListFooterComponent}
        </>
      }
      contentContainerStyle={[
        layout.content,
        styles.content,
        { gap, paddingBottom: bottom + spacing.xxl },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

function ListPlaceholder({ query, empty = null, ...placeholderProps }) {
  if (!query || query.data !== undefined) return empty;
  return <QueryPlaceholder query={query} {...placeholderProps} />;
}

/** What stands in for a query that has no data yet: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton, errorTitle, offlineText = OFFLINE_TEXT }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState icon="cloud-offline-outline" iconColor="warning" {...offlineText} />;
  }
  if (query.isError) {
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}

function ListStatus({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.status} />
    );
  }
  if (!query.isError || query.data === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={query.isFetchNextPageError ? 'Could not load more' : 'Could not refresh this list'}
      actionLabel="Retry"
      onAction={() => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  status: { marginVertical: spacing.sm },
});
