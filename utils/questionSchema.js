import { z } from 'zod';

import { countCharacters, formatCount } from './text';

export const MIN_QUESTION_LENGTH = 3;
export const MAX_QUESTION_LENGTH = 1000;

function describeExcess(text) {
  const excess = formatCount(countCharacters(text) - MAX_QUESTION_LENGTH, 'character');
  return `${excess} too long. The limit is ${MAX_QUESTION_LENGTH.toLocaleString('en-GB')}.`;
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
