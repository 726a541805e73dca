import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import * as conversationService from '../services/conversationService';
import { askQuestion, clearExchanges, useAnswerStore } from '../stores/answerStore';
import { appendExchange, isAnswering, isStoredOnServer, mergeExchanges } from '../utils/exchanges';
import { createPagedQuery } from './queryConfig';
import { QUOTA_KEY } from './useAccount';

const LIST_KEY = ['conversations'];
const getConversationKey = (conversationId) => ['conversation', conversationId];
const PENDING_POLL_INTERVAL_MS = 1000;

export function useConversations() {
  return useInfiniteQuery(
    createPagedQuery({ queryKey: LIST_KEY, fetchPage: conversationService.fetchConversations }),
  );
}

/** Returns the conversation's query and its exchanges, the one that is streaming included. */
export function useConversation(conversationId) {
  const query = useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: ({ signal }) => conversationService.fetchConversation(conversationId, signal),
    // An answer that another device or an earlier run started has no stream here.
    refetchInterval: ({ state }) =>
      state.data?.messages.some(isAnswering) && PENDING_POLL_INTERVAL_MS,
  });
  const liveExchanges = useAnswerStore((state) => state.exchangesByConversation[conversationId]);
  const messages = query.data?.messages;
  const exchanges = useMemo(
    () => (messages ? mergeExchanges(messages, liveExchanges ?? []) : []),
    [messages, liveExchanges],
  );
  return { query, exchanges };
}

/** Returns a function of `{conversationId, question, requestId?}`, which never rejects. */
export function useAskQuestion() {
  const queryClient = useQueryClient();
  return useCallback(
    async (request) => {
      const exchange = await askQuestion(request);
      const conversationKey = getConversationKey(request.conversationId);
      // Cached at once, so that the answer opens offline even if the connection ends right after it.
      if (exchange && isStoredOnServer(exchange)) {
        queryClient.setQueryData(
          conversationKey,
          (cached) => cached && { ...cached, messages: appendExchange(cached.messages, exchange) },
        );
      }
      queryClient.invalidateQueries({ queryKey: conversationKey });
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
      queryClient.invalidateQueries({ queryKey: QUOTA_KEY });
    },
    [queryClient],
  );
}

/** Creates a conversation and sends its first question. It resolves before the answer arrives. */
export function useStartConversation() {
  const queryClient = useQueryClient();
  const sendQuestion = useAskQuestion();
  return useMutation({
    mutationFn: ({ scopes }) => conversationService.createConversation(scopes),
    onSuccess: (conversation, { question }) => {
      queryClient.setQueryData(getConversationKey(conversation.id), {
        ...conversation,
        messages: [],
      });
      sendQuestion({ conversationId: conversation.id, question });
    },
  });
}

export function useDeleteConversation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: conversationService.deleteConversation,
    onSuccess: (_, conversationId) => {
      clearExchanges(conversationId);
      queryClient.removeQueries({ queryKey: getConversationKey(conversationId) });
      queryClient.setQueryData(
        LIST_KEY,
        (list) =>
          list && {
            ...list,
            pages: list.pages.map((page) => page.filter(({ id }) => id !== conversationId)),
          },
      );
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}
