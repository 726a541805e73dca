import { StyleSheet, View } from 'react-native';

import { EmptyState, GradientHeader, ListSkeleton, Screen, StateList } from '../components/common';
import {
  CategoryCard,
  LastCheckCaption,
  MissingEditionsBanner,
  ReadingShortcuts,
} from '../components/library';
import { useBookmarks } from '../hooks/useBookmarks';
import { useLibrary, useLibraryStatus } from '../hooks/useLibrary';
import { usePreference } from '../hooks/usePreference';
import { formatCheckDay } from '../utils/library';
import { spacing } from '../utils/theme';

export function LibraryScreen({ navigation }) {
  const library = useLibrary();
  const status = useLibraryStatus();
  const bookmarks = useBookmarks();
  const [expandedIds, setExpandedIds] = usePreference('expandedCategoryIds', []);
  const documents = library.data?.flatMap((category) => category.documents) ?? [];
  const lastCheckedAt = status.data?.lastCheckedAt;
  const checkLabel = lastCheckedAt ? `, checked ${formatCheckDay(lastCheckedAt)}` : '';

  const openReader = (location) => navigation.navigate('Reader', location);

  function renderCategory({ item: category }) {
    const isExpanded = expandedIds.includes(category.id);
    const otherIds = expandedIds.filter((id) => id !== category.id);
    return (
      <CategoryCard
        category={category}
        isExpanded={isExpanded}
        onToggle={() => setExpandedIds(isExpanded ? otherIds : [...otherIds, category.id])}
        onOpenDocument={({ id }) => openReader({ documentId: id })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <MissingEditionsBanner />
      <ReadingShortcuts documents={documents} onOpenLocation={openReader} />
    </View>
  );

  return (
    <Screen>
      <GradientHeader title="Library" subtitle={`Easy Access Rules${checkLabel}`} />
      <StateList
        query={library}
        renderItem={renderCategory}
        onRefresh={() => Promise.all([library.refetch(), status.refetch(), bookmarks.refetch()])}
        ListHeaderComponent={documents.length > 0 ? header : null}
        ListFooterComponent={library.data && <LastCheckCaption />}
        skeleton={<ListSkeleton count={6} />}
        errorTitle="Could not load the library"
        empty={
          <EmptyState
            icon="library-outline"
            title="The library is empty"
            message="Documents appear here as soon as the first book is loaded."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
