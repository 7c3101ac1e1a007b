const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A failed API call. `status` is `null` if no valid response arrived. */
export class ApiError extends Error {
  /**
   * @param {number|null} status
   * @param {Partial<import('./schema').components['schemas']['ErrorBody']>} [body]
   * @param {{cause?: unknown}} [options]
   */
  constructor(status, body, options) {
    super(`API call failed with status ${status}: ${body?.message ?? options?.cause}`, options);
    this.name = 'ApiError';
    this.status = status;
    this.errorCode = body?.errorCode ?? null;
    this.isRetryable =
      status === null || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  }
}
