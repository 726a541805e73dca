import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDocuments } from '../../hooks/useDocuments';
import { useFollowedDocuments } from '../../hooks/useFollows';
import { ListSkeleton, QueryPlaceholder } from '../common';
import { FollowButton, NoFollowsState } from '../library';
import { DocumentList } from './DocumentList';
import { SheetRow } from './SheetRow';

const MAX_NAMED_COUNT = 3;

function describeFollows(documents) {
  if (documents.length === 0) return 'None yet';
  const codes = documents.slice(0, MAX_NAMED_COUNT).map(({ code }) => code);
  const otherCount = documents.length - codes.length;
  return codes.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

export function FollowedDocumentsRow() {
  const documents = useDocuments();
  const followedDocuments = useFollowedDocuments();
  return (
    <SheetRow
      icon="star-outline"
      title="Followed documents"
      subtitle={followedDocuments && describeFollows(followedDocuments)}
    >
      {documents.data ? (
        <FollowedDocuments documents={documents.data} />
      ) : (
        <QueryPlaceholder query={documents} skeleton={<ListSkeleton count={2} />} />
      )}
    </SheetRow>
  );
}

function FollowedDocuments({ documents }) {
  const navigation = useNavigation();
  // An unfollowed document stays until the sheet closes, so that it can be followed again.
  const [listedIds] = useState(() =>
    documents.filter((entry) => entry.isFollowed).map(({ id }) => id),
  );
  const listedDocuments = documents.filter(
    ({ id, isFollowed }) => isFollowed || listedIds.includes(id),
  );

  if (listedDocuments.length === 0) {
    return <NoFollowsState onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })} />;
  }
  return (
    <DocumentList
      documents={listedDocuments}
      getRowProps={(document) => ({
        subtitle: document.title,
        trailing: <FollowButton document={document} />,
      })}
    />
  );
}
