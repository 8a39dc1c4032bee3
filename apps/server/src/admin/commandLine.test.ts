import { getCommunityEndpoint } from '@coached/api/endpoints/coaches';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createTeammatePost,
  listCommentTexts,
  listFeedLogIds,
  reportContent,
  saveComment,
} from '../../test/feedFixtures.ts';
import { connectAs } from '../../test/liveFixtures.ts';
import { fetchEntitlement } from '../../test/subscriptionFixtures.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { parseCommandLine } from './commandLine.ts';

const server = await setUpTestServer();

async function runAdmin(...commandLine: string[]) {
  const runCommand = parseCommandLine(commandLine);
  return runCommand({ database: server.database, nowMs: server.clock.getNowMs() });
}

test.each([
  ['make-coach', /^Unknown command 'make-coach'\nUsage: /],
  ['create-coach --name Maya', /^--email: Required\nUsage: npm run admin -- create-coach /],
  ['create-coach --mail maya@example.com', /^Unknown option '--mail'.*\nUsage: /],
  ['create-coach --email maya@example.com --name Maya Okafor', /^Unexpected argument 'Okafor'/],
  ['suspend-user --user Maya', /^--user: Expected an email address or a user id/],
  ['suspend-user --user nobody@example.com', /^No user matches nobody@example.com/],
  ['grant-entitlement --user maya@example.com --days 0', /^--days: Expected a whole number/],
  ['grant-entitlement --user maya@example.com --days ten', /^--days: Expected a whole number/],
])('explains what is wrong with "%s"', async (commandLine, expectedMessage) => {
  await expect(runAdmin(...commandLine.split(' '))).rejects.toThrow(expectedMessage);
});

describe('create-coach', () => {
  test('gives the account with the normalized address its own community', async () => {
    await runAdmin('create-coach', '--email', ' Ines@Example.com', '--name', 'Ines Duarte');

    const user = await server.createUser('ines@example.com');

    expect(await user.call(getCommunityEndpoint, {})).toMatchObject({
      coach: { name: 'Ines Duarte' },
      isOwnCommunity: true,
    });
  });

  test('refuses an existing coach', async () => {
    const { email } = await server.createCoach();

    await expect(runAdmin('create-coach', '--email', email, '--name', 'Maya')).rejects.toThrow(
      'is already a coach',
    );
  });
});

describe('grant-entitlement', () => {
  test('entitles the user for the given number of days', async () => {
    const visitor = await server.createVisitor();

    await runAdmin('grant-entitlement', '--user', visitor.email, '--days', '10');

    expect(await fetchEntitlement(visitor)).toMatchObject({
      active: true,
      expiresAt: '2027-01-23T12:00:00.000Z',
    });
  });

  test('does not shorten a longer subscription', async () => {
    const member = await server.createMember();
    const entitlement = await fetchEntitlement(member);

    await runAdmin('grant-entitlement', '--user', member.userId, '--days', '10');

    expect(await fetchEntitlement(member)).toEqual(entitlement);
  });
});

describe('suspend-user', () => {
  test('refuses the requests of the user', async () => {
    const member = await server.createMember();

    await runAdmin('suspend-user', '--user', member.email);

    await expect(listFeedLogIds(member)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('closes the sockets of the user', async () => {
    const member = await server.createMember();
    const socket = await connectAs(server, member);

    await runAdmin('suspend-user', '--user', member.email);

    expect(await socket.waitForCloseCode()).toBe(4403);
  });

  test('hides the posts of the user', async () => {
    const { author, viewer } = await createTeammatePost(server);

    await runAdmin('suspend-user', '--user', author.userId);

    expect(await listFeedLogIds(viewer)).toEqual([]);
  });

  test('hides the comments of the user', async () => {
    const { author, viewer, logId } = await createTeammatePost(server);
    await saveComment(viewer, logId, 'Buy my plan');

    await runAdmin('suspend-user', '--user', viewer.userId);

    expect(await listCommentTexts(author, logId)).toEqual([]);
  });

  test('escapes the control characters in the name that it prints', async () => {
    const { email } = await server.createVisitor({ displayName: 'Ana\u001b[2J' });

    expect(await runAdmin('suspend-user', '--user', email)).toContain('"Ana\\u001b[2J"');
  });
});

test.each([
  ['access', 'author'],
  ['posts', 'viewer'],
])('unsuspend-user restores the %s of the user', async (_subject, readerRole) => {
  const fixture = await createTeammatePost(server);
  await runAdmin('suspend-user', '--user', fixture.author.email);

  await runAdmin('unsuspend-user', '--user', fixture.author.email);

  expect(await listFeedLogIds(fixture[readerRole])).toEqual([fixture.logId]);
});

describe('reports', () => {
  beforeEach(() => server.runSql('delete from reports'));

  test.each([
    ['an escape sequence', 'a\u001b[2Jb', '"a\\u001b[2Jb"'],
    ['an 8-bit control sequence', 'a\u009b2Jb', '"a\\u009b2Jb"'],
    ['a change of text direction', 'a\u202eb', '"a\\u202eb"'],
    ['a line break', 'a\r\nb', '"a\\r\\nb"'],
  ])('list-reports escapes %s in members’ text', async (_description, text, expectedText) => {
    const { coach, author, logId } = await createTeammatePost(server);
    const commenter = await server.createMember({ coachId: coach.coachId, displayName: text });
    const comment = await saveComment(commenter, logId, text);
    await reportContent(author, 'comment', comment.id, text);

    expect((await runAdmin('list-reports')).split('\n')).toEqual(
      expect.arrayContaining([
        `Reason: ${expectedText}`,
        `Content: ${expectedText}`,
        `Author: ${expectedText}, user ${commenter.userId}`,
      ]),
    );
  });

  test('list-reports prints a notice when the limit omits reports', async () => {
    const { coach, viewer, logId } = await createTeammatePost(server);
    await reportContent(viewer, 'post', logId);
    await reportContent(coach, 'post', logId);

    expect(await runAdmin('list-reports', '--limit', '1')).toContain('Older open reports exist');
  });

  test('resolve-report removes the post and closes its report', async () => {
    const { coach, viewer, logId } = await createTeammatePost(server);
    await reportContent(viewer, 'post', logId);
    const [, reportId] = (await runAdmin('list-reports')).match(/^Report: (\S+)/);

    await runAdmin('resolve-report', '--report', reportId, '--status', 'removed');

    expect(await listFeedLogIds(coach)).toEqual([]);
    expect(await runAdmin('list-reports')).toBe('No open reports.');
  });
});
