/** A file that cannot become a lesson. */
export class ImportError extends Error {
  /**
   * @param {'unsupported'|'unreadable'|'too_long'|'no_notes'} errorCode
   * @param {string} message
   * @param {{cause?: unknown}} [options]
   */
  constructor(errorCode, message, options) {
    super(message, options);
    this.name = 'ImportError';
    this.errorCode = errorCode;
  }
}
