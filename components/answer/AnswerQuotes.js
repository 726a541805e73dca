import { Fragment } from 'react';

import { WEAK_MATCH_MESSAGE, WEAK_MATCH_TITLE } from '../../utils/exchanges';
import { Banner, SectionHeading } from '../common';
import { QuoteCard } from './QuoteCard';

function getQuoteHeading(citations, position) {
  if (position === 0) return null;
  if (citations[position].isParallel) return 'If this is your case instead';
  return position === 1 || citations[position - 1].isParallel ? 'Also relevant' : null;
}

export function AnswerQuotes({ citations, isWeakMatch }) {
  return (
    <>
      {isWeakMatch && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={WEAK_MATCH_TITLE}
          message={WEAK_MATCH_MESSAGE}
        />
      )}
      {citations.map((citation, position) => {
        const heading = getQuoteHeading(citations, position);
        return (
          <Fragment key={citation.id}>
            {heading && <SectionHeading title={heading} />}
            <QuoteCard citation={citation} />
          </Fragment>
        );
      })}
    </>
  );
}
