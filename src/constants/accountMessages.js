const MESSAGES_BY_ERROR_CODE = {
  invalid_request: 'Check the address and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  rate_limited: 'That’s too many tries for now. Wait a few minutes and try again.',
};

/** Returns what to tell the user about a failed account request. */
export function getAccountErrorMessage(error) {
  if (error.status === null) return 'We can’t reach Fermata. Check your connection and try again.';
  if (error.status === 401) return 'You’ve been signed out. Sign in, then try again.';
  return MESSAGES_BY_ERROR_CODE[error.errorCode] ?? 'Something went wrong. Try again in a moment.';
}
