import { z } from 'zod';

import { countCharacters, formatCount } from './text';

export const MIN_QUESTION_LENGTH = 3;
export const MAX_QUESTION_LENGTH = 1000;

export const questionFormSchema = z.object({
  question: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_QUESTION_LENGTH,
      `Type at least ${formatCount(MIN_QUESTION_LENGTH, 'character')}`,
    )
    .refine(
      (text) => countCharacters(text) <= MAX_QUESTION_LENGTH,
      `Shorten your question to ${formatCount(MAX_QUESTION_LENGTH, 'character')}`,
    ),
});
