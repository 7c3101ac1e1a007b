const TRY_AGAIN = {
  tone: 'danger',
  message: 'Something went wrong at the store. Please try again.',
};

const MESSAGES = {
  active: { tone: 'success', message: 'Fermata Plus is active. Everything is unlocked.' },
  cancelled: { tone: 'info', message: 'Purchase cancelled. You haven’t been charged.' },
  network: {
    tone: 'danger',
    message: 'We couldn’t reach the store. Check your connection and try again.',
  },
  expired: {
    tone: 'info',
    message: 'Your subscription has expired. Subscribe again to unlock everything.',
  },
  none: { tone: 'info', message: 'We found no purchases to restore for this store account.' },
  unavailable: { tone: 'info', message: 'Purchases are not available yet.' },
};

/** Returns the `{tone, message}` for the result of a purchase or a restore. */
export function describeBillingResult(result) {
  return MESSAGES[result] ?? TRY_AGAIN;
}

export function formatPrice({ displayPrice, period }) {
  return `${displayPrice} a ${period}`;
}
