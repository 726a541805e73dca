import { useNavigation } from '@react-navigation/native';

import { useOfflineDocuments } from '../../hooks/useDownloads';
import { getQueryStatus, MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../../utils/search';
import { Button } from '../buttons';
import { Banner, EmptyState, ErrorState, ListSkeleton } from '../common';
import { SearchSuggestions } from './SearchSuggestions';

/** What stands in for the hits. `onClearFilters` is set while a filter is. */
export function SearchPlaceholder({ query, hits, isLocal, onSelectQuery, onClearFilters }) {
  const navigation = useNavigation();
  const hasDownloads = useOfflineDocuments().byDocumentId.size > 0;
  const status = getQueryStatus(query);
  const assistantAction = !isLocal && {
    actionLabel: 'Ask the assistant',
    actionIcon: 'chatbubble-ellipses-outline',
    onAction: () => navigation.navigate('Ask', { question: query.trim() }),
  };

  if (isLocal && !hasDownloads) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="warning"
        title="Search needs a connection"
        message="Download documents in the Library to search them offline."
      />
    );
  }
  if (status === 'empty') return <SearchSuggestions onSelect={onSelectQuery} />;
  if (status === 'tooShort') {
    return <Banner tone="neutral" title={`Type at least ${MIN_QUERY_LENGTH} characters`} />;
  }
  if (status === 'tooLong') {
    return (
      <EmptyState
        icon="cut-outline"
        title={`Shorten your search to ${MAX_QUERY_LENGTH} characters`}
        message="A few words or a rule number work best. The assistant takes whole questions."
        {...assistantAction}
      />
    );
  }
  if (hits.isError) {
    return <ErrorState title="Could not search" error={hits.error} onRetry={hits.refetch} />;
  }
  if (hits.isPending || hits.isPlaceholderData) {
    return <ListSkeleton variant="text" label="Searching" />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={isLocal ? 'No matches in your downloads' : 'No matches; try the assistant'}
      message={
        isLocal
          ? 'Try other words, or search again when you are connected.'
          : 'It finds a rule from a question in your own words.'
      }
      {...assistantAction}
    >
      {onClearFilters && (
        <Button variant="ghost" label="Search without filters" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
