import { enlargeText } from './enlargeText';

const SETTLE_DURATION_MS = 400;

export const VARIANTS = {
  'phone-dark': { width: 390, height: 844, colorScheme: 'dark' },
  'phone-light': { width: 430, height: 932, colorScheme: 'light' },
  'small-dark': { width: 320, height: 640, colorScheme: 'dark' },
  'tablet-dark': { width: 1180, height: 820, colorScheme: 'dark', isTablet: true },
  'tablet-light': { width: 820, height: 1180, colorScheme: 'light', isTablet: true },
  // Last, because the enlargement is not undone.
  'large-text': { width: 360, height: 740, colorScheme: 'light', fontScale: 1.5 },
};

async function scrollToText(page, text) {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await locator.evaluate((element) => element.scrollIntoView());
}

/** Captures the page's current state at each variant's size and theme, scrolled to any `topText`. */
export async function captureVariants(page, variantNames, { pathPrefix, isLandscape, topText }) {
  for (const variantName of variantNames) {
    const { width, height, colorScheme, fontScale, isTablet } = VARIANTS[variantName];
    const isRotated = isLandscape && !isTablet;
    if (fontScale)
      await page.evaluate((scale) => globalThis.fermata.setFontScale(scale), fontScale);
    await page.setViewportSize(isRotated ? { width: height, height: width } : { width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (fontScale) await page.evaluate(enlargeText, fontScale);
    if (topText) await scrollToText(page, topText);
    await page.screenshot({ path: `${pathPrefix}.${variantName}.png` });
  }
}
