export const clock = {
  /** Monotonic milliseconds. */
  now: () => performance.now(),
  getDate: () => new Date(),
};
