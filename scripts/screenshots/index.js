import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../e2e/browser/support/launchChromium';
import { openPreview } from '../../e2e/browser/support/openPreview';
import { servePreview } from '../../e2e/browser/support/servePreview';
import { captureVariants, VARIANTS } from './captureVariants';
import { checkControls } from './checkControls';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/**
 * Each file in scenes/ exports `scenes`, which maps a name to
 * `{run(preview), isLandscape?, previewOptions?, topText?, showsFailure?}`.
 */
function loadScenes(namePrefixes) {
  return readdirSync(SCENES_DIRECTORY)
    .flatMap((fileName) => Object.entries(require(path.join(SCENES_DIRECTORY, fileName)).scenes))
    .filter(([name]) => !namePrefixes.length || namePrefixes.some((text) => name.startsWith(text)));
}

async function checkErrorBoundary(page) {
  const heading = page.getByRole('heading', { name: 'Something went wrong', exact: true });
  if (await heading.isVisible()) throw new Error('The scene rendered the error boundary');
}

async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variants: { type: 'string', default: Object.keys(VARIANTS).join() },
      output: { type: 'string', default: 'build/screenshots' },
    },
  });
  mkdirSync(values.output, { recursive: true });
  const [server, browser] = await Promise.all([servePreview(), launchChromium()]);

  for (const [name, scene] of loadScenes(positionals)) {
    const preview = await openPreview(browser, server.url, {
      deviceScaleFactor: 1.5,
      ...(scene.isLandscape && { viewport: { width: 844, height: 390 } }),
      ...scene.previewOptions,
    });
    const pathPrefix = path.join(values.output, name);
    try {
      await scene.run(preview);
      await captureVariants(preview.page, values.variants.split(','), { ...scene, pathPrefix });
      await checkControls(preview.page);
      if (!scene.showsFailure) await checkErrorBoundary(preview.page);
      if (preview.pageErrors.length > 0) throw preview.pageErrors[0];
      console.log(pathPrefix);
    } catch (error) {
      console.error(`Scene ${name} failed:`, error);
      await preview.page.screenshot({ path: `${pathPrefix}.failed.png` });
      process.exitCode = 1;
    }
    await preview.context.close();
  }
  await browser.close();
  server.close();
}

captureScreenshots();
