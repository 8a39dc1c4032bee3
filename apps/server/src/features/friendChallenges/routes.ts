import {
  acceptFriendChallengeEndpoint,
  declineFriendChallengeEndpoint,
  listFriendChallengesEndpoint,
  sendFriendChallengeEndpoint,
} from '@coached/api/endpoints/friendChallenges';
import type { Router } from '../../http/router.ts';
import { listFriendChallenges } from './readFriendChallenges.ts';
import { answerFriendChallenge, sendFriendChallenge } from './writeFriendChallenge.ts';

export function addFriendChallengeRoutes(router: Router): void {
  router.addRoute(listFriendChallengesEndpoint, async (context) => ({
    items: await listFriendChallenges(context),
  }));

  router.addRoute(sendFriendChallengeEndpoint, (context) =>
    sendFriendChallenge(context, { ...context.body, id: context.params.friendChallengeId }),
  );

  router.addRoute(acceptFriendChallengeEndpoint, (context) =>
    answerFriendChallenge(context, context.params.friendChallengeId, 'accepted'),
  );

  router.addRoute(declineFriendChallengeEndpoint, (context) =>
    answerFriendChallenge(context, context.params.friendChallengeId, 'declined'),
  );
}
