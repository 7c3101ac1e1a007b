const ACTION_TIMEOUT_MS = 60000;

/**
 * Opens the app in a new browser context. `contextOptions` go to Playwright, and `query` to the dev
 * entry point. In the page, `fermata` is `{services, adapters, navigationRef}`.
 */
export async function openPreview(
  browser,
  url,
  { isOnboarded = true, query = {}, ...contextOptions } = {}
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    locale: 'en-GB',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const waitUntilReady = () =>
    page.waitForFunction(() => globalThis.fermata?.navigationRef.isReady());
  const getControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const press = (name, role) => getControl(name, role).click();
  const navigate = (name, params) =>
    page.evaluate((route) => globalThis.fermata.navigationRef.navigate(...route), [name, params]);

  /** Presses the control `name` and answers the picker with `{name, bytes}` files. */
  async function chooseFiles(name, files) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)]);
    await fileChooser.setFiles(
      files.map((file) => ({
        name: file.name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(file.bytes),
      }))
    );
  }

  /** Starts the import of `file` from the Import screen. */
  async function startImport(file) {
    await navigate('Import');
    await chooseFiles('Choose a file', [file]);
    await press('Create lesson');
  }

  /** Imports `file`, waits for Song Detail, and resolves to the song's id. */
  async function importFile(file) {
    await startImport(file);
    await getControl('Practise').waitFor();
    return page.evaluate(() => globalThis.fermata.navigationRef.getCurrentRoute().params.songId);
  }

  await page.goto(`${url}/?${new URLSearchParams(query)}`);
  await waitUntilReady();
  if (isOnboarded) {
    await page.evaluate(() => globalThis.fermata.services.settings.update({ hasOnboarded: true }));
    await getControl('Library', 'tab').waitFor();
  }

  return {
    page,
    context,
    pageErrors,
    waitUntilReady,
    getControl,
    press,
    navigate,
    chooseFiles,
    startImport,
    importFile,
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
