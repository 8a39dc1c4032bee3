import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { createCoachedMember } from '@coached/server/test/studioCommunityFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openPhonePreview } from './support/openPhonePreview.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

async function writeMessage(page, coach, text: string) {
  await openStudio(page, coach);
  await page.getByRole('button', { name: 'Message Ana Silva' }).click();
  await page.getByLabel('Your message').fill(text);
}

test('a new coach sees which first steps remain', async ({ page }) => {
  const coach = await server.createCoach();
  await server.insertPick({ coachId: coach.coachId });

  await openStudio(page, coach);

  await expect(page.getByRole('listitem')).toHaveText([/Done$/, /Get the link$/, /New challenge$/]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('opening a page moves the focus to its title', async ({ page }) => {
  await openStudio(page, await server.createCoach());

  await page.getByRole('link', { name: 'Challenges' }).press('Enter');

  await expect(page.getByRole('heading', { name: 'Challenges' })).toBeFocused();
});

test('Home shows who trained and who needs attention', async ({ page }) => {
  const { coach } = await createCoachedMember(server, { joinedAt: '2027-01-09T09:00:00Z' });
  await (await server.createMember({ coachId: coach.coachId })).saveLog();

  await openStudio(page, coach);

  await expect(page.getByText('1 of 2 members trained')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Members' })).toHaveText(
    /Ana Silva.*Joined 4 days ago, no workout yet/,
  );
  await expect(page.getByRole('button', { name: 'Pin to the feed' })).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a message from the studio arrives on Today and opens its workout', async ({
  page,
  browser,
}) => {
  const { coach, member } = await createCoachedMember(server);
  await server.insertWorkout({ coachId: coach.coachId, title: 'Easy Ten' });
  await using phone = await openPhonePreview(browser, member);
  await expect
    .poll(() => server.runSql('select token from push_devices where user_id = $1', [member.userId]))
    .toHaveLength(1);

  await writeMessage(page, coach, 'Ten minutes is plenty today.');
  await page.getByRole('button', { name: 'Attach a workout' }).click();
  await page.getByRole('button', { name: 'Add Easy Ten' }).click();
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(phone.getByText('Ten minutes is plenty today.', { exact: true })).toBeVisible();
  await phone.getByRole('button', { name: 'Easy Ten' }).click();
  await expect(phone.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('a message to a member who has turned them off is refused and kept', async ({ page }) => {
  const { coach } = await createCoachedMember(server, {
    mutedNotificationTypes: ['coach_message'],
  });
  await writeMessage(page, coach, 'We miss you!');

  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('alert')).toHaveText(
    'This member has turned off messages from their coach.',
  );
  await expect(page.getByLabel('Your message')).toHaveValue('We miss you!');
  expect(await listAxeViolations(page)).toEqual([]);
});

test('closing a message returns the focus to its button', async ({ page }) => {
  const { coach } = await createCoachedMember(server);
  await writeMessage(page, coach, 'We miss you!');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Message Ana Silva' })).toBeFocused();
});

test('a pinned announcement appears in the feed', async ({ page, browser }) => {
  const { coach, member } = await createCoachedMember(server);
  await openStudio(page, coach);

  await page.getByLabel('Text').fill('Park session on Saturday at 9.');
  await page.getByRole('button', { name: 'Pin to the feed' }).click();
  await expect(page.getByText('Pinned', { exact: true })).toBeVisible();

  await using phone = await openPhonePreview(browser, member);
  await phone.getByRole('tab', { name: 'Community' }).click();
  await expect(phone.getByText('Park session on Saturday at 9.')).toBeVisible();
});
