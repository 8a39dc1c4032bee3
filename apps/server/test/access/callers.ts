import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { blockMember } from '../feedFixtures.ts';
import { createFriendship } from '../friendFixtures.ts';

/** Each function creates a new user with that relation to the owner of a scenario. */
export const CREATE_CALLER_BY_ROLE = {
  noToken: async () => ({}),

  async deletedUser(server, { coachId }) {
    const user = await server.createVisitor({ coachId });
    await user.call(deleteAccountEndpoint, {});
    return user;
  },

  /** In the owner's community, without a subscription. */
  visitor: (server, { coachId }) => server.createVisitor({ coachId }),

  stranger: (server) => server.createMember(),

  teammate: (server, { coachId }) => server.createMember({ coachId }),

  /** Outside the owner's community. */
  async friend(server, { owner }) {
    const user = await server.createMember();
    await createFriendship(user, owner);
    return user;
  },

  /** A teammate whom the owner has blocked. */
  async blockedMember(server, { coachId, owner }) {
    const user = await server.createMember({ coachId });
    await blockMember(owner, user);
    return user;
  },

  otherCoach: (server) => server.createCoach(),
};
