import { z } from 'zod';
import { createTextSchema } from '../text.ts';

export const reportInputSchema = z.object({
  targetType: z.enum(['post', 'comment']),
  /** The `logId` of a post, or the `id` of a comment. */
  targetId: z.uuid(),
  reason: createTextSchema(500).min(1, 'Choose a reason.'),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;
