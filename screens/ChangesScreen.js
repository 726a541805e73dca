import { useEffect } from 'react';

import { RevisionChanges } from '../components/changes';
import { EmptyState, FlatBar, ListSkeleton, Screen, StateList } from '../components/common';
import { useComparison } from '../hooks/useChanges';

const UNKNOWN_REVISION = {
  title: 'Revision not found',
  message: 'The link may be incomplete. The Updates tab lists every revision.',
};

/** Refusals that a retry cannot change, by error code. */
const FINAL_ERRORS = {
  not_found: UNKNOWN_REVISION,
  invalid_request: UNKNOWN_REVISION,
  no_earlier_revision: {
    title: 'Nothing to compare with',
    message: 'This is the earliest revision of its document in the library.',
  },
};

/** The filters live in the route's params, so that a filtered list has an address. */
export function ChangesScreen({ navigation, route }) {
  const { revisionId, ...filters } = route.params;
  const comparison = useComparison(revisionId);
  const documentCode = comparison.data?.documentCode;
  const finalError = FINAL_ERRORS[comparison.error?.code];

  useEffect(() => {
    if (documentCode) navigation.setOptions({ title: `${documentCode} changes` });
  }, [navigation, documentCode]);

  if (comparison.data) {
    return (
      <Screen>
        <RevisionChanges key={revisionId} comparison={comparison.data} filters={filters} />
      </Screen>
    );
  }
  return (
    <Screen>
      <FlatBar title="Changes" />
      <StateList
        query={finalError ? undefined : comparison}
        skeleton={<ListSkeleton variant="text" />}
        errorTitle="Could not load the changes"
        empty={
          <EmptyState
            icon="git-compare-outline"
            {...finalError}
            actionLabel="Open Updates"
            onAction={() => navigation.popTo('Tabs', { screen: 'Updates' })}
          />
        }
      />
    </Screen>
  );
}
