import { isToday, isYesterday, parseISO } from 'date-fns';

import { formatRecentTime } from './dates';

const DEFAULT_CATEGORY_ICON = 'library-outline';
// Categories come from EASA's book titles, so a new one can appear at any time.
const CATEGORY_ICONS = [
  [/unmanned|drone/i, 'hardware-chip-outline'],
  [/continuing/i, 'construct-outline'],
  [/airworthiness/i, 'ribbon-outline'],
  [/aircrew|licens/i, 'id-card-outline'],
  [/rules of the air/i, 'compass-outline'],
  [/balloon/i, 'balloon-outline'],
  [/sailplane/i, 'paper-plane-outline'],
  [/aerodrome|ground/i, 'business-outline'],
  [/traffic|ATM/, 'radio-outline'],
  [/operat/i, 'airplane-outline'],
];

export function getCategoryIcon(name) {
  return CATEGORY_ICONS.find(([pattern]) => pattern.test(name))?.[1] ?? DEFAULT_CATEGORY_ICON;
}

/** Returns the categories that have documents, each with its `documents`. */
export function groupDocuments(categories, documents) {
  return categories
    .map((category) => ({
      ...category,
      documents: documents.filter(({ categoryId }) => categoryId === category.id),
    }))
    .filter((category) => category.documents.length > 0);
}

const getViewTime = ({ lastView }) => Date.parse(lastView.viewedAt);

export function findLastViewedDocument(documents) {
  return documents
    .filter(({ lastView }) => lastView)
    .sort((first, second) => getViewTime(second) - getViewTime(first))[0];
}

/** Returns "today", "yesterday" or "on 8 Jan". */
export function formatCheckDay(isoTime) {
  const time = parseISO(isoTime);
  if (isToday(time)) return 'today';
  return isYesterday(time) ? 'yesterday' : `on ${formatRecentTime(isoTime)}`;
}
