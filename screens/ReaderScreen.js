import { useEffect } from 'react';

import { Screen } from '../components/common';
import { DocumentReader, ReaderPlaceholder } from '../components/reader';
import { useOpenRevision } from '../hooks/useOpenRevision';

export function ReaderScreen({ navigation, route: { params } }) {
  const { content, ...loadState } = useOpenRevision(params.documentId, params.revisionId);
  const { document, retry } = loadState;

  useEffect(() => {
    if (document) navigation.setOptions({ title: document.code });
  }, [navigation, document]);

  return (
    <Screen>
      {content ? (
        <DocumentReader
          key={content.revision.id}
          document={document}
          content={content}
          params={params}
          onRetry={retry}
        />
      ) : (
        <ReaderPlaceholder {...loadState} params={params} />
      )}
    </Screen>
  );
}
