import { useEffect, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  ConversationRow,
  DeleteConversationDialog,
  ExampleQuestions,
  QuestionBox,
  QuestionLimitBanner,
  ScopeChips,
} from '../components/ask';
import { GradientHeader, Screen, StateList } from '../components/common';
import { useProfile } from '../hooks/useAccount';
import { useAssistantAvailability } from '../hooks/useAssistantAvailability';
import { useConversations, useStartConversation } from '../hooks/useConversations';
import { useQuestionForm } from '../hooks/useQuestionForm';
import { groupConversations } from '../utils/conversationGroups';
import { getErrorMessage } from '../utils/errors';
import { formatCount } from '../utils/text';
import { spacing } from '../utils/theme';

const LOW_QUOTA_COUNT = 10;

function describeLowQuota(quota) {
  const isLow = quota?.remaining > 0 && quota.remaining <= LOW_QUOTA_COUNT;
  return isLow ? `${formatCount(quota.remaining, 'question')} left` : null;
}

export function AskScreen({ navigation, route }) {
  const conversations = useConversations();
  const startConversation = useStartConversation();
  const { quota, isAtLimit, disabledReason } = useAssistantAvailability();
  const scopes = useProfile().data?.scopes ?? [];
  const [removedScopes, setRemovedScopes] = useState([]);
  const [deletingId, setDeletingId] = useState(null);
  const form = useQuestionForm(sendQuestion);
  const { resetForm } = form;
  const activeScopes = scopes.filter((scope) => !removedScopes.includes(scope));
  const rows = useMemo(() => groupConversations(conversations.data ?? []), [conversations.data]);
  const suggestedQuestion = route.params?.question;

  useEffect(() => {
    if (!suggestedQuestion) return;
    resetForm({ question: suggestedQuestion });
    navigation.setParams({ question: undefined });
  }, [suggestedQuestion, resetForm, navigation]);

  const openConversation = (conversationId) => navigation.navigate('Answer', { conversationId });

  function sendQuestion(question, clearQuestion) {
    if (startConversation.isPending) return;
    Keyboard.dismiss();
    startConversation.mutate(
      { question, scopes: activeScopes },
      {
        onSuccess: ({ id }) => {
          clearQuestion?.();
          openConversation(id);
        },
      },
    );
  }

  function toggleScope(scope) {
    setRemovedScopes((removed) =>
      removed.includes(scope) ? removed.filter((item) => item !== scope) : [...removed, scope],
    );
  }

  return (
    <Screen>
      <GradientHeader title="Ask" subtitle="Answers quote the Easy Access Rules">
        <QuestionBox
          isTall
          form={form}
          label="Question"
          placeholder="What do you need to know?"
          disabledReason={disabledReason}
          hint={describeLowQuota(quota)}
          error={startConversation.isError && getErrorMessage(startConversation.error)}
          isBusy={startConversation.isPending}
        />
        <ScopeChips scopes={scopes} activeScopes={activeScopes} onToggle={toggleScope} />
      </GradientHeader>
      <StateList
        query={conversations}
        data={rows}
        gap={0}
        errorTitle="Could not load your conversations"
        ListHeaderComponent={
          isAtLimit ? <QuestionLimitBanner resetAt={quota.resetAt} style={styles.limit} /> : null
        }
        empty={<ExampleQuestions onSelect={disabledReason ? undefined : sendQuestion} />}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item }) => (
          <ConversationRow
            {...item}
            onOpen={() => openConversation(item.conversation.id)}
            onDelete={() => setDeletingId(item.conversation.id)}
          />
        )}
      />
      <DeleteConversationDialog conversationId={deletingId} onClose={() => setDeletingId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  limit: { marginBottom: spacing.md },
});
