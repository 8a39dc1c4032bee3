import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.ts';
import { findReport, type Report } from './reportQueries.ts';

/** Members' text is quoted as JSON, so a line break in it cannot imitate another field. */
function formatReport(report: Report): string {
  return [
    `Report: ${report.id}`,
    `Reason: ${JSON.stringify(report.reason)}`,
    `Target: ${report.targetType} ${report.targetId}`,
    `Content: ${JSON.stringify(report.content)}`,
    `Author: ${JSON.stringify(report.authorName)}, user ${report.authorId}`,
    `Community: ${report.coachId ?? 'none'}`,
  ].join('\n');
}

export const emailReportJob = defineJob({
  name: 'email_report',
  payloadSchema: z.object({ reportId: z.uuid() }),
  maxAttempts: 12,
  async run({ database, mailer, operatorEmail }, { reportId }) {
    // The report is gone when its reporter or author has since deleted their account.
    const report = await findReport(database, reportId);
    if (report && operatorEmail !== null) {
      await mailer.sendEmail({
        to: operatorEmail,
        subject: `A member reported a ${report.targetType}`,
        text: formatReport(report),
      });
    }
  },
});

export const moderationJobs: Job[] = [emailReportJob];
