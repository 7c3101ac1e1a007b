import { after, before } from 'node:test';
import { launchChromium } from './launchChromium';
import { servePreview } from './servePreview';

/** Runs the preview server and Chromium for one test file. The result is filled in before its tests. */
export function setUpPreview() {
  const environment = { server: null, browser: null };

  before(async () => {
    [environment.server, environment.browser] = await Promise.all([
      servePreview(),
      launchChromium(),
    ]);
  });

  after(async () => {
    await environment.browser.close();
    environment.server.close();
  });

  return environment;
}
