import { z } from 'zod';
import { defineJob, type Job } from '../../jobs/job.ts';
import { formatReport } from './formatReport.ts';
import { findUnemailedReport, markReportEmailed } from './reportQueries.ts';

export const emailReportJob = defineJob({
  name: 'email_report',
  payloadSchema: z.object({ reportId: z.uuid() }),
  maxAttempts: 12,
  async run({ database, mailer, operatorEmail }, { reportId }) {
    // The report is gone when its reporter or author has since deleted their account.
    const report = await findUnemailedReport(database, reportId);
    if (report && operatorEmail !== null) {
      await mailer.sendEmail({
        to: operatorEmail,
        subject: `A member reported a ${report.targetType}`,
        text: formatReport(report),
      });
      await markReportEmailed(database, reportId);
    }
  },
});

export const moderationJobs: Job[] = [emailReportJob];
