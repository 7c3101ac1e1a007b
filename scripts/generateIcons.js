import { darkColors } from '../src/constants/tokens';
import { FERMATA_PATH } from '../src/constants/fermataMark';
import { launchChromium } from '../e2e/browser/support/launchChromium';

const { accentFill, accentGradient, background, stageGradient, onHero } = darkColors;
const ICON_BACKGROUND = `linear-gradient(160deg, ${stageGradient[1]}, ${background} 75%)`;

// `markShare` is the mark's share of the width. Android masks all but the middle 61% of an icon.
const ICONS = [
  { name: 'icon', size: 1024, markShare: 0.68, color: accentGradient[1], fill: ICON_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, markShare: 0.5, color: accentFill },
  { name: 'splash-icon', size: 512, markShare: 0.72, color: accentFill },
  { name: 'notification-icon', size: 96, markShare: 0.96, color: onHero },
];

async function generateIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, size, markShare, color, fill = 'none' } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${fill}">
        <svg viewBox="0 0 100 100" width="${size * markShare}">
          <path d="${FERMATA_PATH}" fill="${color}" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
