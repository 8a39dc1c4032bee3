import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import type { Browser } from '@playwright/test';

/** Opens the phone app on the server's clock, signed in as `user` unless that is null. */
export async function openPhonePreview(browser: Browser, user, contextOptions = {}) {
  const previewUrl = process.env.PHONE_PREVIEW_URL;
  const auth = { formatVersion: 1, credentials: user, unrevokedRefreshTokens: [] };
  const localStorage = [{ name: 'secrets/auth', value: JSON.stringify(auth) }];
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
    ...contextOptions,
  });
  await page.clock.setSystemTime(connectToTestServer().getNowMs());
  await page.goto(previewUrl);
  return page;
}
