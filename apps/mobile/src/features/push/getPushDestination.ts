import type { PushMessage } from '@coached/domain/notification';
import type { Route, TabName } from '../../navigation/route.ts';

/** Returns the screen or tab that shows the item of `message`. */
export function getPushDestination(message: PushMessage): { route: Route } | { tabName: TabName } {
  switch (message.type) {
    case 'friend_request':
      return { route: { name: 'friends' } };
    case 'friend_challenge':
      return { route: { name: 'friendChallenges', friendChallengeId: message.id } };
    case 'challenge_week':
      return { route: { name: 'challenge', challengeId: message.id } };
    case 'coach_message':
      return { tabName: 'today' };
  }
}
