/** The `printer` adapter without a print engine: the "PDF" holds the HTML that would be printed. */
export const htmlPrinter = {
  printPdf: async ({ html }) => new TextEncoder().encode(html),
};
