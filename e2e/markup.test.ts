import { reportContent } from '@coached/server/test/feedFixtures';
import { connectToTestServer } from '@coached/server/test/remote/connectToTestServer';
import { createCoachedMember } from '@coached/server/test/studioCommunityFixtures';
import { expect, test } from '@playwright/test';
import { openStudio } from './support/openStudio.ts';

const server = connectToTestServer();

for (const path of ['/', '/members', '/reports']) {
  test(`${path} shows HTML and SQL in a member’s name as text`, async ({ page }) => {
    const displayName = "<b>Rob</b>'); drop table users; --";
    const { coach, member } = await createCoachedMember(server, { displayName });
    const oldLog = await member.saveLog({ startedAt: '2027-01-01T12:00:00Z' });
    await reportContent(coach, 'post', oldLog.id);

    await openStudio(page, coach, path);

    await expect(page.getByRole('main')).toContainText(displayName);
  });
}
