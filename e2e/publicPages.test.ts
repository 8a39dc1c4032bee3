import { getProfileEndpoint } from '@coached/api/endpoints/profile';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';
import { signInByEmail } from './support/signInByEmail.ts';

const server = connectToTestServer();

test('an invite link shows its code and opens the app, without signing in', async ({ page }) => {
  await openStudio(page, null, '/join/abcd2345');

  await expect(page.getByLabel('Invite code')).toHaveText('ABCD2345');
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    'coachedworkout://join/ABCD2345',
  );
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the deletion page says that billing must be cancelled in the store', async ({ page }) => {
  await openStudio(page, null, '/delete-account');

  await expect(
    page.getByText('Cancel the subscription in the App Store or Google Play'),
  ).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a member signs in and deletes their account', async ({ page }) => {
  const member = await server.createMember();
  await openStudio(page, null, '/delete-account');
  await signInByEmail(page, member.email);

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(member.call(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'unauthorized' });
});

test('an unknown path says that the page was not found', async ({ page }) => {
  await openStudio(page, null, '/unknown');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
