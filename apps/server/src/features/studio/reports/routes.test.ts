import {
  listOpenReportsEndpoint,
  resolveReportEndpoint,
} from '@coached/api/endpoints/studioReports';
import { expect, test } from 'vitest';
import {
  createTeammatePost,
  listFeedLogIds,
  reportContent,
} from '../../../../test/feedFixtures.ts';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();

async function listReports(coach) {
  return (await coach.call(listOpenReportsEndpoint, { query: {} })).items;
}

function resolveReport(coach, report, status) {
  return coach.call(resolveReportEndpoint, { params: { reportId: report.id }, body: { status } });
}

async function createReport() {
  const { coach, viewer, logId } = await createTeammatePost(server);
  await reportContent(viewer, 'post', logId, 'Spam or scam');
  const [report] = await listReports(coach);
  return { coach, report };
}

test('a report names its author and reason', async () => {
  const { report } = await createReport();

  expect(report).toMatchObject({ authorName: 'Ana Silva', reason: 'Spam or scam' });
});

test.each([
  ['removed', 0],
  ['dismissed', 1],
])('status %s closes the report and leaves %i posts in the feed', async (status, expectedCount) => {
  const { coach, report } = await createReport();

  await resolveReport(coach, report, status);

  expect(await listReports(coach)).toEqual([]);
  expect(await listFeedLogIds(coach)).toHaveLength(expectedCount);
});

test('another coach does not see the report', async () => {
  await createReport();

  expect(await listReports(await server.createCoach())).toEqual([]);
});

test('another coach cannot resolve the report', async () => {
  const { report } = await createReport();

  await expect(resolveReport(await server.createCoach(), report, 'removed')).rejects.toMatchObject({
    code: 'not_found',
  });
});
