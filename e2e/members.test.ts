import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { createCoachedMember, insertMembers } from '@coached/server/test/studioCommunityFixtures';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openPhonePreview } from './support/openPhonePreview.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

test('a search finds a member beyond the first page, with their streak', async ({ page }) => {
  const { coach, member } = await createCoachedMember(server, { daysPerWeek: 1 });
  await member.saveLog({ startedAt: '2027-01-11T09:00:00Z' });
  await insertMembers(server, coach, 25);
  await openStudio(page, coach, '/members');

  await page.getByRole('searchbox').fill('silva');

  await expect(page.getByRole('listitem')).toHaveText([/Ana Silva.*1 week.*2 days ago/]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a removed member who tries to rejoin is told why they cannot', async ({ page, browser }) => {
  const { coach, member } = await createCoachedMember(server);
  await openStudio(page, coach, '/members');
  await page.getByRole('button', { name: 'Remove Ana Silva' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No members yet')).toBeVisible();

  await using phone = await openPhonePreview(browser, member);
  await phone.getByRole('button', { name: 'Join a coach' }).click();
  await phone.getByLabel(/invite code/i).fill(coach.inviteCode);
  await expect(phone.getByRole('button', { name: `Join ${coach.name}` })).toHaveCount(1);
  await phone.getByRole('button', { name: `Join ${coach.name}` }).click();

  await expect(phone.getByText('This coach removed you from their community')).toBeVisible();
});
