import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { deleteReactionEndpoint } from '@coached/api/endpoints/feed';
import { describe, expect, test } from 'vitest';
import {
  blockMember,
  createTeammatePost,
  getPost,
  listCommentTexts,
  listFeedLogIds,
  reportContent,
  saveComment,
} from '../../../test/feedFixtures.ts';
import { editLog, listLogs } from '../../../test/logFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { insertReport, listOpenReports, resolveReport } from './reportQueries.ts';

const server = await setUpTestServer({ operatorEmail: 'operator@example.com' });

function listReportsAs(user, coachId = user.coachId) {
  return server.runAs(user, (transaction) => listOpenReports(transaction, coachId, null));
}

function resolveReportAs(user, { id }, status) {
  return server.runAs(user, (transaction) => resolveReport(transaction, id, status));
}

async function createReportedPost() {
  const fixture = await createTeammatePost(server);
  await reportContent(fixture.viewer, 'post', fixture.logId);
  const [report] = await listReportsAs(fixture.coach);
  return { ...fixture, report };
}

async function createReportedComment(text: string) {
  const fixture = await createTeammatePost(server);
  const comment = await saveComment(fixture.author, fixture.logId, text);
  await reportContent(fixture.viewer, 'comment', comment.id, 'Spam');
  const [report] = await listReportsAs(fixture.coach);
  return { ...fixture, comment, report };
}

describe('reporting', () => {
  test('hides a post from the reporter only', async () => {
    const { coach, viewer, logId } = await createReportedPost();

    expect(await listFeedLogIds(viewer)).toEqual([]);
    expect(await listFeedLogIds(coach)).toEqual([logId]);
  });

  test('hides a comment from the reporter only', async () => {
    const { coach, viewer, logId } = await createReportedComment('Buy pills');

    expect(await listCommentTexts(viewer, logId)).toEqual([]);
    expect(await getPost(viewer, logId)).toMatchObject({ commentCount: 0 });
    expect(await listCommentTexts(coach, logId)).toEqual(['Buy pills']);
  });

  test('emails the operator once, also after a repeat', async () => {
    const { viewer, comment } = await createReportedComment('Buy\npills');
    await reportContent(viewer, 'comment', comment.id);

    await server.runQueuedJobs();

    expect(server.sentEmails.filter(({ text }) => text.includes(comment.id))).toEqual([
      {
        to: 'operator@example.com',
        subject: 'A member reported a comment',
        text: expect.stringContaining('Content: "Buy\\npills"'),
      },
    ]);
  });

  test('refuses a post that the caller cannot see', async () => {
    const { coach, viewer, logId } = await createTeammatePost(server, { isShared: false });

    await expect(reportContent(viewer, 'post', logId)).rejects.toMatchObject({ code: 'not_found' });
    expect(await listReportsAs(coach)).toEqual([]);
  });

  test('refuses an own post', async () => {
    const { author, logId } = await createTeammatePost(server);

    await expect(reportContent(author, 'post', logId)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test.each(['author', 'viewer'])(
    'deleting the account of the %s deletes the report',
    async (role) => {
      const fixture = await createReportedPost();

      await fixture[role].call(deleteAccountEndpoint, {});

      expect(await listReportsAs(fixture.coach)).toEqual([]);
    },
  );
});

describe('the coach of the community', () => {
  test('sees the content and its author, and nothing about the reporter', async () => {
    const { viewer, report } = await createReportedComment('Buy pills');

    expect(report).toMatchObject({ content: 'Buy pills', authorName: 'Ana Silva', reason: 'Spam' });
    expect(JSON.stringify(report)).not.toContain(viewer.userId);
  });

  test('sees the content after its author has deleted it and blocked the coach', async () => {
    const { coach, author, comment } = await createReportedComment('Buy pills');

    await author.call(deleteReactionEndpoint, { params: { reactionId: comment.id } });
    await blockMember(author, coach);

    expect(await listReportsAs(coach)).toMatchObject([{ content: 'Buy pills' }]);
  });

  test('removes a post from the feed, and its author keeps the log', async () => {
    const { coach, author, logId, report } = await createReportedPost();

    await resolveReportAs(coach, report, 'removed');

    expect(await listFeedLogIds(author)).toEqual([]);
    expect(await listLogs(author)).toMatchObject([{ id: logId }]);
  });

  test('removes a post permanently, although its author shares it again', async () => {
    const { coach, author, clientId, report } = await createReportedPost();
    await resolveReportAs(coach, report, 'removed');

    await editLog(author, { clientId }, { isShared: true });

    expect(await listFeedLogIds(coach)).toEqual([]);
  });

  test('removes a comment for everyone', async () => {
    const { coach, author, logId, report } = await createReportedComment('Buy pills');

    await resolveReportAs(coach, report, 'removed');

    expect(await listCommentTexts(author, logId)).toEqual([]);
  });

  test('dismisses a report, and the post stays', async () => {
    const { coach, logId, report } = await createReportedPost();

    await resolveReportAs(coach, report, 'dismissed');

    expect(await listReportsAs(coach)).toEqual([]);
    expect(await listFeedLogIds(coach)).toEqual([logId]);
  });

  test('resolves all reports of one target together', async () => {
    const { coach, logId, report } = await createReportedPost();
    await reportContent(await server.createVisitor({ coachId: coach.coachId }), 'post', logId);

    await resolveReportAs(coach, report, 'removed');

    expect(await listReportsAs(coach)).toEqual([]);
  });

  test('cannot dismiss a report after the removal', async () => {
    const { coach, report } = await createReportedPost();
    await resolveReportAs(coach, report, 'removed');

    await expect(resolveReportAs(coach, report, 'dismissed')).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

describe('row-level security', () => {
  test('hides a report from another coach', async () => {
    const { coach } = await createReportedPost();
    const otherCoach = await server.createCoach();

    expect(await listReportsAs(otherCoach, coach.coachId)).toEqual([]);
  });

  test('does not let another coach resolve a report', async () => {
    const { report } = await createReportedPost();
    const otherCoach = await server.createCoach();

    await expect(resolveReportAs(otherCoach, report, 'removed')).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('hides a report from the author', async () => {
    const { coach, author } = await createReportedPost();

    expect(await listReportsAs(author, coach.coachId)).toEqual([]);
  });

  test('does not let the reporter remove the content', async () => {
    const { coach, viewer, logId, report } = await createReportedPost();

    await resolveReportAs(viewer, report, 'removed');

    expect(await listFeedLogIds(coach)).toEqual([logId]);
  });

  test('rejects a report whose content differs from its target', async () => {
    const { coach, author, viewer, logId } = await createTeammatePost(server);
    const target = {
      targetType: 'post',
      targetId: logId,
      authorId: author.userId,
      coachId: coach.coachId,
    };

    const insertion = server.runAs(viewer, (transaction) =>
      insertReport(transaction, {
        ...target,
        content: 'Forged',
        reason: 'Spam',
        reporterId: viewer.userId,
      }),
    );

    await expect(insertion).rejects.toThrow('row-level security');
  });
});
