import { z } from 'zod';
import { formatReport } from '../features/moderation/formatReport.ts';
import { resolveReport, selectReports } from '../features/moderation/reportQueries.ts';
import { defineCommand } from './command.ts';

const limitSchema = z.coerce
  .number('Expected a whole number from 1 to 1000')
  .int()
  .min(1)
  .max(1000);

const listReportsCommand = defineCommand({
  name: 'list-reports',
  synopsis: '[--limit <count>]',
  summary: 'List the open reports of all communities, by default the newest 50.',
  optionsSchema: z.object({ limit: limitSchema.default(50) }),
  async run({ database }, { limit }) {
    const reports = await selectReports(database)
      .where('status', '=', 'open')
      .orderBy('createdAt', 'desc')
      .limit(limit + 1)
      .execute();
    if (reports.length === 0) {
      return 'No open reports.';
    }
    const paragraphs = reports.slice(0, limit).map(formatReport);
    if (reports.length > limit) {
      paragraphs.push('Older open reports exist. Raise --limit to list them.');
    }
    return paragraphs.join('\n\n');
  },
});

const resolveReportCommand = defineCommand({
  name: 'resolve-report',
  synopsis: '--report <id> --status <removed or dismissed>',
  summary: 'Remove or keep the reported content, and close all of its reports.',
  optionsSchema: z.object({ report: z.uuid(), status: z.enum(['removed', 'dismissed']) }),
  async run({ database }, { report: reportId, status }) {
    await resolveReport(database, reportId, status);
    return `Report ${reportId} has status ${status}.`;
  },
});

export const reportCommands = [listReportsCommand, resolveReportCommand];
