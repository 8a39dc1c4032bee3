import { z } from 'zod';

/** What any member can see of another. */
export const publicMemberSchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type PublicMember = z.infer<typeof publicMemberSchema>;
