import { signInToStudioEndpoint } from '@coached/api/endpoints/studioSession';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import type { Page } from '@playwright/test';

/** Opens `path` of the studio on the server's clock, signed in as `user` unless that is null. */
export async function openStudio(page: Page, user: { email: string } | null, path = '/') {
  const server = connectToTestServer();
  if (user) {
    // The browser gets its own session, because it rotates the refresh token.
    const { refreshToken } = await server.createSession(user.email);
    await page.context().addCookies([
      {
        name: 'studio_refresh_token',
        value: refreshToken,
        domain: new URL(server.url).hostname,
        path: signInToStudioEndpoint.path,
        httpOnly: true,
      },
    ]);
  }
  await page.clock.setSystemTime(server.getNowMs());
  await page.goto(server.url + path);
}
