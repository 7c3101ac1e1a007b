/** The `filePicker` adapter. `setNextFiles` decides what the user picks next; the default is to cancel. */
export function createMemoryFilePicker() {
  const bytesByUri = new Map();
  let nextFiles = [];

  async function pickFiles() {
    return nextFiles.splice(0);
  }

  return {
    pickDocument: pickFiles,
    takePhoto: pickFiles,
    pickPhotos: pickFiles,
    /** @param {{name: string, bytes: Uint8Array, size?: number}[]} files */
    setNextFiles(...files) {
      nextFiles = files.map(({ name, bytes, size = bytes.length }) => {
        const uri = `picked:///${bytesByUri.size}`;
        bytesByUri.set(uri, bytes);
        return { uri, name, size };
      });
    },
    readUri: async (uri) => bytesByUri.get(uri),
  };
}
