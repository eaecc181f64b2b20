import {expect, getText} from './app';

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];
const ANIMATION_DURATION_MS = 500;

/**
 * Saves the current screen, dark and light at both sizes, as screenshots/<name>.<variant>.png.
 * `enterState` runs at each size, for a state that a resize resets.
 */
export const captureScreen = async (page, name, enterState) => {
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    if (enterState) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await enterState();
    }
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${name}.${viewport.width}-${colorScheme}.png`,
      });
    }
  }
};

export const captureWithText = async (page, name, expectedText) => {
  await expect(getText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
};

export const captureScrolledToText = (page, name, text) =>
  captureScreen(page, name, () =>
    getText(page, text).evaluate(element => element.scrollIntoView()),
  );
