const UNREACHABLE_MESSAGE =
  'Readback cannot reach its server. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** Returns a sentence for the user. The API writes its own for the refusals that have a `code`. */
export function getErrorMessage(error) {
  if (error?.isNetworkError) return UNREACHABLE_MESSAGE;
  return (error?.code && error.body?.message) || UNEXPECTED_MESSAGE;
}
