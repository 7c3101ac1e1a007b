// Engraves with Verovio. Each input line is JSON {data, options, pageCount?}; each output line is
// a JSON array of SVG pages.
const readline = require('node:readline');
const verovio = require('verovio');

verovio.module.onRuntimeInitialized = async () => {
  verovio.enableLog(verovio.LOG_OFF);
  const toolkit = new verovio.toolkit();
  for await (const line of readline.createInterface({ input: process.stdin })) {
    const { data, options, pageCount = Infinity } = JSON.parse(line);
    toolkit.resetOptions();
    toolkit.setOptions(options);
    toolkit.loadData(data);
    const length = Math.min(pageCount, toolkit.getPageCount());
    const pages = Array.from({ length }, (_, index) => toolkit.renderToSVG(index + 1));
    process.stdout.write(`${JSON.stringify(pages)}\n`);
  }
};
