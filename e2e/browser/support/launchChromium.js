import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

/** Launches the Chromium that `CHROMIUM_PATH` names, or the one on `PATH`. */
export function launchChromium(args = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args });
}
