import { quoteText } from '../../quoteText.ts';
import type { Report } from './reportQueries.ts';

/** Members' text is quoted, so it can neither imitate another field nor control a terminal. */
export function formatReport(report: Report): string {
  return [
    `Report: ${report.id}`,
    `Reason: ${quoteText(report.reason)}`,
    `Target: ${report.targetType} ${report.targetId}`,
    `Content: ${quoteText(report.content)}`,
    `Author: ${quoteText(report.authorName)}, user ${report.authorId}`,
    `Community: ${report.coachId ?? 'none'}`,
  ].join('\n');
}
