import type { Page } from '@playwright/test';
import { test } from '../fixtures';
import { calculatorScenarios } from './calculatorScenarios';
import { savedScenarios } from './savedScenarios';
import { settingsScenarios } from './settingsScenarios';
import { severanceScenarios } from './severanceScenarios';

const ANIMATION_WAIT_MS = 450;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SCENARIOS = {
  ...calculatorScenarios,
  ...severanceScenarios,
  ...savedScenarios,
  ...settingsScenarios,
};

/** Returns how much of the scroll view at the center of the screen is out of view. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** Writes the screen as it is, and a second picture of its whole length if it scrolls. */
async function captureScreen(page: Page, basePath: string) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: `${basePath}.png` });
  const overflow = await measureOverflow(page);
  if (overflow === 0) return;
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
  await page.screenshot({ path: `${basePath}.full.png` });
  await page.setViewportSize(viewport);
}

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}-${colorScheme}`;
    test.describe(variant, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
      for (const [title, runScenario] of Object.entries(SCENARIOS)) {
        test(title, async ({ app, page }) => {
          test.slow();
          await app.openApp();
          await runScenario(app, (name) =>
            captureScreen(page, `build/screenshots/${variant}/${name}`),
          );
        });
      }
    });
  }
}
