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

/** Runs in the page. A browser has no system font scale, so this enlarges each text element. */
function enlargeText(fontScale) {
  const sizes = [...document.querySelectorAll('[dir="auto"], input')]
    .filter((element) => !element.closest('[role="tablist"]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, parseFloat(fontSize), parseFloat(lineHeight)];
    });
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
}

/** Captures the page's current state at each variant's size and theme. */
export async function captureVariants(page, variantNames, { pathPrefix, isLandscape }) {
  for (const variantName of variantNames) {
    const { width, height, colorScheme, fontScale, isTablet } = VARIANTS[variantName];
    const isRotated = isLandscape && !isTablet;
    await page.setViewportSize(isRotated ? { width: height, height: width } : { width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    if (fontScale) await page.evaluate(enlargeText, fontScale);
    await page.screenshot({ path: `${pathPrefix}.${variantName}.png` });
  }
}
