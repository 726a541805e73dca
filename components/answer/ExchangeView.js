import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../utils/errors';
import { colors, radii, spacing } from '../../utils/theme';
import { QuestionLimitBanner } from '../ask';
import { Card } from '../cards';
import { AppText, EmptyState, ErrorState, ListSkeleton } from '../common';
import { AnswerActions } from './AnswerActions';
import { AnswerQuotes } from './AnswerQuotes';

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
      return <ListSkeleton variant="text" count={1} label="Finding the rule" />;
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
  return (
    <EmptyState
      icon="reader-outline"
      title="No supporting rule found"
      message={
        missingPart
          ? `This looks like a question for ${missingPart}, which is not in this library. Check EASA’s own publication.`
          : 'Name the kind of operation, licence or approval, or search the library.'
      }
      actionLabel="Search the library"
      actionIcon="search"
      onAction={onSearch}
    >
      <AppText variant="caption" color="warning" style={styles.caveat}>
        This does not mean that it is allowed, or that no rule applies.
      </AppText>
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
  caveat: { textAlign: 'center' },
});
