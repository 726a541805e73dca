import { useEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { GradientHeader, Screen, StateList } from '../components/common';
import { SearchInput } from '../components/inputs';
import { HitCard, LocalSearchBanner, SearchFilters, SearchPlaceholder } from '../components/search';
import { useDocuments } from '../hooks/useDocuments';
import { useRecentQueries, useSearch, useSearchText } from '../hooks/useSearch';
import { getQueryStatus } from '../utils/search';
import { colors, spacing } from '../utils/theme';

const STALE_HIT_OPACITY = 0.6;

/** The query and the filters live in the route's params, so that a search has an address. */
export function SearchScreen({ navigation, route }) {
  const { query = '', category: categoryId, part: documentCode } = route.params ?? {};
  const setQuery = (nextQuery) => navigation.setParams({ query: nextQuery || undefined });
  const [text, setText] = useSearchText(query, setQuery);
  const { hits, isLocal, retryServer } = useSearch({ query, categoryId, documentCode });
  const { saveRecentQuery } = useRecentQueries();
  const { data: documents } = useDocuments();
  const listRef = useRef(null);
  const hasHits = getQueryStatus(query) === 'valid' && hits.data?.length > 0;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, categoryId, documentCode]);

  function setFilters(filters) {
    navigation.setParams({ category: filters.categoryId, part: filters.documentCode });
  }

  function selectQuery(nextQuery) {
    Keyboard.dismiss();
    setQuery(nextQuery);
  }

  function openHit({ documentId, revisionId, page, sectionId, sectionRef, blockIndex }) {
    Keyboard.dismiss();
    saveRecentQuery(query);
    const location = { documentId, revisionId, page, sectionId, sectionRef, blockIndex };
    navigation.navigate('Reader', location);
  }

  function renderHit({ item: hit }) {
    const document = documents?.find(({ id }) => id === hit.documentId);
    const isSuperseded = isLocal && document?.currentRevision.id !== hit.revisionId;
    return (
      <View style={hits.isPlaceholderData && styles.staleHit}>
        <HitCard hit={hit} isSuperseded={isSuperseded} onOpen={openHit} />
      </View>
    );
  }

  return (
    <Screen>
      <GradientHeader title="Search" subtitle="Words, phrases or a rule number">
        <SearchInput
          label="Search the library"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => saveRecentQuery(text)}
        />
      </GradientHeader>
      <StateList
        ref={listRef}
        query={hasHits ? hits : undefined}
        keyExtractor={({ sectionId }) => sectionId}
        renderItem={renderHit}
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={
          <View style={styles.header}>
            {isLocal && <LocalSearchBanner onRetry={retryServer} />}
            <View style={styles.filters}>
              <SearchFilters {...{ categoryId, documentCode }} onChange={setFilters} />
              {hasHits && hits.isPlaceholderData && (
                <ActivityIndicator
                  aria-label="Searching"
                  color={colors.accent}
                  style={styles.progress}
                />
              )}
            </View>
          </View>
        }
        empty={
          <SearchPlaceholder
            {...{ query, hits, isLocal }}
            onSelectQuery={selectQuery}
            onClearFilters={categoryId || documentCode ? () => setFilters({}) : undefined}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Chips have padding of their own, for their touch target.
  header: { gap: spacing.sm, marginVertical: -spacing.xs },
  filters: { justifyContent: 'center' },
  progress: { position: 'absolute', right: spacing.xs },
  staleHit: { opacity: STALE_HIT_OPACITY },
});
