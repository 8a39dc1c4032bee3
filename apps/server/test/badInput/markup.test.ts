import { listCommentsEndpoint } from '@coached/api/endpoints/feed';
import { searchMembersEndpoint } from '@coached/api/endpoints/friends';
import { describe, expect, test } from 'vitest';
import { setUpInbox } from '../faults/setUpInbox.ts';
import { createTeammatePost, reportContent, saveComment } from '../feedFixtures.ts';
import { setUpTestServer } from '../testServer.ts';

const inbox = await setUpInbox();
const server = await setUpTestServer({ mailer: inbox.mailer });

describe.each([
  ['HTML', '<img src=x onerror=alert(1)>'],
  ['SQL', "Rob'); drop table users; --"],
  ['an email header', 'Eve\r\nBcc: eve@example.com'],
])('%s in a name and a comment', async (_kind, text) => {
  const { coach, viewer, logId } = await createTeammatePost(server);
  const commenter = await server.createMember({ coachId: coach.coachId, displayName: text });
  const comment = await saveComment(commenter, logId, text);

  test('is returned unchanged', async () => {
    const { items } = await viewer.call(listCommentsEndpoint, { params: { logId }, query: {} });

    expect(items).toMatchObject([{ text, author: { displayName: text } }]);
  });

  test('finds that member, and no other, as a search', async () => {
    const { items } = await viewer.call(searchMembersEndpoint, { query: { search: text } });

    expect(items).toMatchObject([{ userId: commenter.userId }]);
  });

  test('is quoted in a plain-text email to the operator alone', async () => {
    await reportContent(viewer, 'comment', comment.id);
    await server.runQueuedJobs();

    const [email] = await inbox.listEmailsContaining(comment.id);

    expect(email.text).toContain(`Content: ${JSON.stringify(text)}`);
    expect(email.text).toContain(`Author: ${JSON.stringify(text)}`);
    expect(email.html).toBeFalsy();
    expect(email.envelope.to).toMatchObject([{ address: 'operator@example.com' }]);
  });
});
