/** The `sharing` adapter for the preview: opens what `htmlPrinter` stored in a tab, to print. */
export function createBrowserSharing({ files }) {
  return {
    async sharePdf(uri) {
      const bytes = await files.readBytes(uri.slice(files.getUri('').length));
      window.open(URL.createObjectURL(new Blob([bytes], { type: 'text/html' })));
    },
  };
}
