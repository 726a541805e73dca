import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../utils/errors';
import { colors, radii, spacing } from '../../utils/theme';
import { QuestionLimitBanner } from '../ask';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, EmptyState, ErrorState, ListSkeleton } from '../common';
import { AnswerActions } from './AnswerActions';
import { AnswerQuotes } from './AnswerQuotes';

const PENDING_LABEL = 'Finding the rule';

/** A question and its answer, in any state. `onRetry` is absent when no retry is possible. */
export const ExchangeView = memo(function ExchangeView({ exchange, onRetry }) {
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <AppText selectable>{exchange.question}</AppText>
      </View>
      <Answer exchange={exchange} onRetry={onRetry && (() => onRetry(exchange))} />
    </View>
  );
});

function Answer({ exchange, onRetry }) {
  const navigation = useNavigation();
  const openSearch = () =>
    navigation.popTo('Tabs', { screen: 'Search', params: { query: exchange.question } });

  switch (exchange.status) {
    case 'pending':
      return (
        <>
          <ListSkeleton variant="text" count={1} label={PENDING_LABEL} />
          <AppText aria-hidden variant="caption" color="textMuted" style={styles.centered}>
            {PENDING_LABEL}…
          </AppText>
        </>
      );
    case 'streaming':
      return (
        <>
          <AnswerQuotes citations={exchange.citations} />
          {Boolean(exchange.streamedText) && (
            <Card aria-busy>
              <AppText color="textSecondary">{exchange.streamedText.trim()}</AppText>
            </Card>
          )}
        </>
      );
    case 'done':
      return (
        <>
          <AnswerQuotes citations={exchange.citations} isWeakMatch={exchange.isWeakMatch} />
          <AnswerActions exchange={exchange} />
        </>
      );
    case 'no_source':
      return <NoSource missingPart={exchange.missingPart} onSearch={openSearch} />;
    case 'limited':
      return (
        <QuestionLimitBanner
          resetAt={exchange.resetAt}
          actionLabel="Search the library"
          onAction={openSearch}
        />
      );
    case 'interrupted':
      return (
        <ErrorState
          title="The answer did not arrive"
          message={getErrorMessage(exchange.error)}
          onRetry={onRetry}
        />
      );
    default:
      return (
        <ErrorState
          title="The assistant could not answer"
          message="Something went wrong on our side. This question did not count towards your daily limit."
          onRetry={onRetry}
        />
      );
  }
}

function NoSource({ missingPart, onSearch }) {
  const advice = missingPart
    ? `This looks like a question for ${missingPart}, which is not in this library. Check EASA’s own publication.`
    : 'Name the kind of operation, licence or approval, or search the library.';
  return (
    <EmptyState icon="reader-outline" title="No supporting rule found">
      <AppText color="textSecondary" style={styles.centered}>
        That does not mean that it is allowed, or that no rule applies.
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.centered}>
        {advice}
      </AppText>
      <Button variant="secondary" icon="search" label="Search the library" onPress={onSearch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.userBubble,
  },
  centered: { textAlign: 'center' },
});
