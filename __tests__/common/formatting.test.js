import { formatBlocks } from '../../utils/blocks';
import { formatReference } from '../../utils/citations';
import { groupConversations } from '../../utils/conversationGroups';
import {
  formatDate,
  formatRecentTime,
  formatResetTime,
  isFutureDate,
  isPastDate,
} from '../../utils/dates';
import { joinDigitGroups } from '../../utils/text';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 15, 0) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['ORO.FTL.210', '(a)(2)', 'ORO.FTL.210(a)(2)'],
  ['ORO.FTL.210', '', 'ORO.FTL.210'],
  ['AMC1 ORO.FTL.210(c)', '(a)', 'AMC1 ORO.FTL.210(c), point (a)'],
  ['66.A.20', '2.', '66.A.20, point 2.'],
])('formats %s with paragraph "%s" as %s', (sectionRef, paragraph, expected) => {
  expect(formatReference({ sectionRef, paragraph })).toBe(expected);
});

it('keeps markers, indentation, omissions and dates in copied text', () => {
  const blocks = [
    { index: 0, depth: 1, marker: '(a)', text: 'The limit is:' },
    { index: 2, depth: 2, marker: '(2)', text: '900 hours.', applicableFrom: '2028-03-27' },
  ];

  expect(formatBlocks(blocks)).toBe(
    '(a) The limit is:\n  […]\n  (2) 900 hours. [Applies from 27 March 2028]',
  );
});

it('keeps the digit groups of a number on one line', () => {
  expect(joinDigitGroups('3 050 m in 28 days of 2027')).toBe('3\u00A0050 m in 28 days of 2027');
});

it('reads a date without a time as that local day', () => {
  expect(formatDate('2028-03-27')).toBe('27 March 2028');
});

it('counts text as in force on its first and on its last day', () => {
  expect(isFutureDate('2027-01-11')).toBe(false);
  expect(isPastDate('2027-01-11')).toBe(false);
});

it.each([
  ['2027-01-11T09:12:00', '09:12'],
  ['2027-01-08T09:12:00', '8 Jan'],
  ['2025-01-08T09:12:00', '8 Jan 2025'],
])('formats the recent time %s as %s', (isoTime, expected) => {
  expect(formatRecentTime(isoTime)).toBe(expected);
});

it('rounds a reset time up to the minute', () => {
  expect(formatResetTime('2027-01-12T09:12:01')).toBe('tomorrow at 09:13');
});

it('groups conversations by day', () => {
  const conversations = [11, 10, 9, 2].map((day) => ({
    id: day,
    updatedAt: new Date(2027, 0, day, 9).toISOString(),
  }));

  const groupStarts = groupConversations(conversations).filter(({ isFirst }) => isFirst);

  expect(groupStarts.map(({ groupTitle }) => groupTitle)).toEqual([
    'Today',
    'Yesterday',
    'Earlier',
  ]);
});
