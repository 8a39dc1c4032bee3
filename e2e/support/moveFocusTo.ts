import type { Locator } from '@playwright/test';

const MAX_PRESS_COUNT = 40;

/** Presses `key` until `target` has the focus. Throws when that takes too many presses. */
export async function moveFocusTo(target: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab') {
  for (let pressCount = 0; pressCount <= MAX_PRESS_COUNT; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press(key);
  }
  throw new Error(`${MAX_PRESS_COUNT} presses of ${key} did not focus ${target}`);
}
