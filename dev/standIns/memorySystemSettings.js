export function createMemorySystemSettings() {
  const systemSettings = {
    openCount: 0,
    open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
