import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { MAX_QUESTION_LENGTH, questionFormSchema } from '../utils/questionSchema';
import { countCharacters, formatCount } from '../utils/text';

const COUNTER_START_LENGTH = 900;

/** The state of a question box. `onSubmit` gets the valid question and a function that clears it. */
export function useQuestionForm(onSubmit) {
  const { control, handleSubmit, reset, trigger } = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { question: '' },
  });
  const { field, fieldState } = useController({ control, name: 'question' });
  const length = countCharacters(field.value.trim());
  const isNearLimit = length >= COUNTER_START_LENGTH && length <= MAX_QUESTION_LENGTH;

  function changeQuestion(text) {
    field.onChange(text);
    // Too long shows while typing, and too short only on submit. Nothing typed is cut off.
    if (fieldState.error || countCharacters(text) > MAX_QUESTION_LENGTH) trigger();
  }

  return {
    question: field.value,
    error: fieldState.error?.message,
    counter: isNearLimit ? `${formatCount(MAX_QUESTION_LENGTH - length, 'character')} left` : null,
    changeQuestion,
    resetForm: reset,
    submitQuestion: handleSubmit(({ question }) =>
      onSubmit(question, () => reset({ question: '' })),
    ),
  };
}
