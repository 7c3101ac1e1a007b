/** Returns the on-screen key with a name such as "C4". */
export function getKey(page, keyName) {
  return page.getByLabel(`${keyName} key`, { exact: true }).filter({ visible: true });
}

/** Returns the point near the front of `key`, which no other key covers. */
export async function getKeyPoint(key) {
  const { x, y, width, height } = await key.boundingBox();
  return { x: x + width / 2, y: y + height - 8 };
}

export async function clickKey(page, key) {
  const { x, y } = await getKeyPoint(key);
  await page.mouse.click(x, y);
}

/** Clicks each key that shows a finger hint, `noteCount` times or until none does. */
export async function playHintedKeys(page, noteCount = Infinity) {
  const hintedKeys = page.locator('[aria-label$=" key"][aria-selected="true"]');
  await hintedKeys.first().waitFor();
  for (let index = 0; index < noteCount && (await hintedKeys.count()) > 0; index += 1) {
    await clickKey(page, hintedKeys.first());
  }
}
