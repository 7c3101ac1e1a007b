/** A `notifications` adapter that only records what is scheduled. */
export function createMemoryNotifications() {
  let isPermitted = true;
  let scheduledEntries = [];

  return {
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    async replaceAll(entries) {
      scheduledEntries = entries;
    },
    setPermitted(nextIsPermitted) {
      isPermitted = nextIsPermitted;
    },
    getScheduled: () => scheduledEntries,
  };
}
