import { expect } from '@playwright/test';
import { findCutOff } from './cutOff';

const WINDOWS = [
  [360, 640],
  [844, 390],
  [1280, 800],
];

/** Looks at the screen as it is now in each window. With SHOTS set, pictures go to that folder. */
export async function expectToFit(page, state, windows = WINDOWS) {
  for (const [width, height] of windows) {
    await page.setViewportSize({ width, height });
    await page.waitForFunction(wanted => innerWidth === wanted, width);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findCutOff), { message: `${state}, ${width} × ${height}` })
      .toEqual([]);
    if (process.env.SHOTS) {
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${process.env.SHOTS}/${state}-${width}.png` });
    }
  }
}
