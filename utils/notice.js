export const INDEPENDENCE_NOTICE =
  'Readback is independent of the European Union Aviation Safety Agency. Official publications govern operational decisions.';

/** What the user accepts after sign-in, and can read again in Settings. */
export const FULL_NOTICE_STATEMENTS = [
  { icon: 'shield-checkmark-outline', text: INDEPENDENCE_NOTICE },
  {
    icon: 'time-outline',
    text: 'EASA’s Easy Access Rules are not official publications, and a book can lag behind the law.',
  },
  {
    icon: 'book-outline',
    text: 'Answers quote these books word for word. Open the page to check that the rule fits your case.',
  },
  { icon: 'library-outline', text: 'Source: © European Union and EASA, Easy Access Rules.' },
];

export const SHORT_INDEPENDENCE_NOTICE = 'Independent of EASA. Official publications govern.';
