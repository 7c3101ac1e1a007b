// Prints a MIDI or MusicXML file with Chromium, from the HTML that the app gives to expo-print.
import { parseArgs } from 'node:util';
import { launchChromium } from '../e2e/browser/support/launchChromium';
import { LEVEL_NAMES } from '../src/constants/levels';
import { getPaperSize } from '../src/domain/notation/layout/layOutPages';
import { buildScoreHtml } from '../src/domain/notation/output/buildScoreHtml';
import { runSteps } from '../src/domain/steps';
import { convertFile } from './convertFile';

const USAGE =
  'Usage: tsx scripts/exportPdf.js INPUT OUTPUT.pdf [--level easy|medium|pro] [--region US]';

async function exportPdf() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { level: { type: 'string', default: 'pro' }, region: { type: 'string' } },
  });
  const levelName = LEVEL_NAMES[values.level];
  if (positionals.length !== 2 || !levelName) throw new Error(USAGE);
  const [inputPath, outputPath] = positionals;
  const { song, arrangements, errorCode } = await convertFile(inputPath);
  if (errorCode) throw new Error(`${inputPath}: ${errorCode}`);

  const arrangement = arrangements.find(({ level }) => level === values.level);
  const paper = getPaperSize(values.region);
  const html = runSteps(buildScoreHtml({ song, arrangement, levelName, paper }));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    await page.pdf({ path: outputPath, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

exportPdf().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
