import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ExchangeList, FollowUpBar } from '../components/answer';
import { DeleteConversationDialog, QuestionLimitBanner } from '../components/ask';
import { IconButton } from '../components/buttons';
import { EmptyState, FlatBar, ListSkeleton, QueryPlaceholder, Screen } from '../components/common';
import { useAssistantAvailability } from '../hooks/useAssistantAvailability';
import { useAskQuestion, useConversation } from '../hooks/useConversations';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useSharing } from '../hooks/useSharing';
import { formatExchange, isAnswering } from '../utils/exchanges';
import { SCOPE_LABELS } from '../utils/scopes';
import { layout, spacing } from '../utils/theme';

const ANNOUNCEMENTS = { done: 'Answer ready', no_source: 'No supporting rule found' };

export function AnswerScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { query, exchanges } = useConversation(conversationId);
  const askQuestion = useAskQuestion();
  const { isOnline, isAtLimit, quota, disabledReason } = useAssistantAvailability();
  const { shareText } = useSharing();
  const { bottom } = useScreenInsets();
  const [isDeleting, setIsDeleting] = useState(false);
  const isMissing = ['not_found', 'invalid_request'].includes(query.error?.code);
  const lastExchange = isMissing ? undefined : exchanges.at(-1);
  const lastStatus = lastExchange?.status;
  const answeredExchanges = exchanges.filter(({ status }) => status === 'done');
  const scopeLabels = query.data?.scopes.map((scope) => SCOPE_LABELS[scope]).join(', ');
  const openAsk = () => navigation.popTo('Tabs', { screen: 'Ask' });

  function retryExchange({ question, status, requestId }) {
    // The id of a failed answer would replay the failure.
    askQuestion({
      conversationId,
      question,
      requestId: status === 'failed' ? undefined : requestId,
    });
  }

  const resumeInterruptedAnswer = useEffectEvent(() => {
    if (lastStatus === 'interrupted') retryExchange(lastExchange);
  });

  useEffect(() => {
    if (isOnline) resumeInterruptedAnswer();
  }, [isOnline]);

  useEffect(() => {
    if (ANNOUNCEMENTS[lastStatus])
      AccessibilityInfo.announceForAccessibility(ANNOUNCEMENTS[lastStatus]);
  }, [lastStatus]);

  return (
    <Screen>
      <FlatBar title="Answer" subtitle={scopeLabels && `For: ${scopeLabels}`}>
        {lastExchange && (
          <IconButton
            icon="trash-outline"
            label="Delete conversation"
            size={20}
            onPress={() => setIsDeleting(true)}
          />
        )}
        {lastExchange && answeredExchanges.length > 0 && (
          <IconButton
            icon="share-outline"
            label="Share conversation"
            onPress={() => shareText(answeredExchanges.map(formatExchange).join('\n\n\n'))}
          />
        )}
      </FlatBar>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={layout.fill}
      >
        {lastExchange ? (
          <ExchangeList
            key={conversationId}
            exchanges={exchanges}
            onRetry={isOnline ? retryExchange : undefined}
          />
        ) : (
          <ConversationPlaceholder query={query} isMissing={isMissing} onAsk={openAsk} />
        )}
        <FollowUpBar
          hasQuestionBox={Boolean(lastExchange)}
          disabledReason={disabledReason}
          isBusy={Boolean(lastExchange) && isAnswering(lastExchange)}
          onSubmit={(question) => askQuestion({ conversationId, question })}
        >
          {isAtLimit && lastStatus !== 'limited' && (
            <QuestionLimitBanner resetAt={quota.resetAt} message={null} />
          )}
        </FollowUpBar>
      </KeyboardAvoidingView>
      <DeleteConversationDialog
        conversationId={isDeleting ? conversationId : null}
        onClose={() => setIsDeleting(false)}
        onDeleted={openAsk}
      />
    </Screen>
  );
}

function ConversationPlaceholder({ query, isMissing, onAsk }) {
  const isEmpty = query.data !== undefined && !query.isFetching;
  return (
    <ScrollView contentContainerStyle={[layout.content, styles.placeholder]}>
      {isMissing || isEmpty ? (
        <EmptyState
          icon="chatbubble-outline"
          title="Conversation not found"
          message="It was deleted, or it belongs to another account."
          actionLabel="Ask a question"
          onAction={onAsk}
        />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle="Could not load this conversation"
          skeleton={<ListSkeleton variant="text" count={2} />}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.lg },
});
