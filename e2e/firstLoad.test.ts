import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { openStudio } from './support/openStudio.ts';

const MAX_SCRIPT_BYTES = 250_000;

test('the first load transfers at most 250 KB of JavaScript', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));

  await openStudio(page, await connectToTestServer().createCoach());
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();

  const scriptRequests = requests.filter((request) => request.url().endsWith('.js'));
  const sizes = await Promise.all(scriptRequests.map((request) => request.sizes()));
  const scriptBytes = sizes.reduce((total, { responseBodySize }) => total + responseBodySize, 0);
  console.log(`The studio's first load transfers ${scriptBytes} bytes of JavaScript.`);
  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});
