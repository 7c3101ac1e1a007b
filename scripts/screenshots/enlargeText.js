/**
 * Runs in the page. A browser has no system font scale, so this enlarges each text element, up to the
 * `maxFontSizeMultiplier` of the React element that rendered it.
 */
export function enlargeText(fontScale) {
  const sizes = [...document.querySelectorAll('[dir="auto"], input')].map((element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const scale = Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [element, parseFloat(fontSize) * scale, parseFloat(lineHeight) * scale];
  });
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize}px`;
    element.style.lineHeight = `${lineHeight}px`;
  }
}
