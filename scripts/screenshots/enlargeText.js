/**
 * Runs in the page. A browser has no system font scale, so this enlarges each text element, within the
 * `allowFontScaling` and `maxFontSizeMultiplier` of the React element that rendered it.
 */
export function enlargeText(fontScale) {
  const sizes = [...document.querySelectorAll('[dir="auto"], input')].map((element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    let maxScale;
    for (; fiber && !maxScale; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
    }
    const scale = Math.min(fontScale, maxScale ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [element, parseFloat(fontSize) * scale, parseFloat(lineHeight) * scale];
  });
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize}px`;
    element.style.lineHeight = `${lineHeight}px`;
  }
}
