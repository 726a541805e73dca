import { isToday, isYesterday, parseISO } from 'date-fns';

function getGroupTitle({ updatedAt }) {
  const time = parseISO(updatedAt);
  if (isToday(time)) return 'Today';
  return isYesterday(time) ? 'Yesterday' : 'Earlier';
}

/** Marks where each day's group starts and ends, in a list that is sorted newest first. */
export function groupConversations(conversations) {
  // Paging by offset repeats a row when another device adds a conversation between two pages.
  const uniqueConversations = [...new Map(conversations.map((item) => [item.id, item])).values()];
  const titles = uniqueConversations.map(getGroupTitle);
  return uniqueConversations.map((conversation, index) => ({
    conversation,
    groupTitle: titles[index],
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));
}
