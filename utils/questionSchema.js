import { z } from 'zod';

import { countCharacters, formatCount, formatNumber } from './text';

const MIN_QUESTION_LENGTH = 3;
export const MAX_QUESTION_LENGTH = 1000;

function describeExcess(text) {
  const excess = formatCount(countCharacters(text) - MAX_QUESTION_LENGTH, 'character');
  return `${excess} too long. The limit is ${formatNumber(MAX_QUESTION_LENGTH)}.`;
}

export const questionFormSchema = z.object({
  question: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_QUESTION_LENGTH,
      `Type at least ${formatCount(MIN_QUESTION_LENGTH, 'character')}`,
    )
    .refine((text) => countCharacters(text) <= MAX_QUESTION_LENGTH, {
      error: ({ input }) => describeExcess(input),
    }),
});
