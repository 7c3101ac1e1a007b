import { getKey } from '../../../e2e/browser/support/playLesson';

function createFreePlayScene(heldKeys) {
  return {
    isLandscape: true,
    async run({ page, press }) {
      await press('Free Play', 'tab');
      await getKey(page, 'C4').waitFor();
      await page.locator(':focus').blur();
      for (const key of heldKeys) await page.keyboard.down(key);
    },
  };
}

export const scenes = {
  'free-play-idle': createFreePlayScene([]),
  'free-play-chord': createFreePlayScene(['Space', 'a', 'd', 'g']),
};
