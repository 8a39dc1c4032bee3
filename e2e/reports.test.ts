import {
  createTeammatePost,
  listCommentTexts,
  reportContent,
  saveComment,
} from '@coached/server/test/feedFixtures';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { expect, test } from '@playwright/test';
import { listAxeViolations } from './support/listAxeViolations.ts';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

async function openReportedComment(page, text: string) {
  const { coach, author, viewer, logId } = await createTeammatePost(server);
  const comment = await saveComment(viewer, logId, text);
  await reportContent(author, 'comment', comment.id, 'Spam or scam');
  await openStudio(page, coach, '/reports');
  return { coach, logId };
}

test('a report shows its author, its content as text and its reason', async ({ page }) => {
  await openReportedComment(page, '<b>Buy pills</b>');

  await expect(page.getByRole('listitem')).toHaveText(/Ben Cole.*<b>Buy pills<\/b>.*Spam or scam/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('removing deletes the comment', async ({ page }) => {
  const { coach, logId } = await openReportedComment(page, 'Buy pills');

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove comment' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await listCommentTexts(coach, logId)).toEqual([]);
});

test('dismissing keeps the comment', async ({ page }) => {
  const { coach, logId } = await openReportedComment(page, 'Nice pace');

  await page.getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await listCommentTexts(coach, logId)).toEqual(['Nice pace']);
});
