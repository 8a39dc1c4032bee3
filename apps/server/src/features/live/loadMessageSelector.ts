import { challengeProgressSchema, type Challenge } from '@coached/api/endpoints/challenges';
import type { LiveMessage } from '@coached/api/live/messages';
import type { Database } from '../../database/database.ts';
import { listChallengesByIds } from '../challenges/queries.ts';
import { createPostCounter } from './createPostCounter.ts';
import type { LiveEvent } from './liveEvents.ts';
import { listPostOrigins, type Viewer } from './queries.ts';

/** Returns the messages that `viewer` receives for one batch of events. */
export type MessageSelector = (viewer: Viewer) => LiveMessage[];

function toProgressMessage(challenge: Challenge): LiveMessage {
  const progress = challengeProgressSchema.parse(challenge);
  return { type: 'challenge_progress', challengeId: challenge.id, ...progress };
}

/** Reads the rows behind `events` once for all sockets of this process. */
export async function loadMessageSelector(
  database: Database,
  events: LiveEvent[],
): Promise<MessageSelector> {
  const logIds = events.filter((event) => event.type === 'post_created').map(({ logId }) => logId);
  const challengeIds = events
    .filter((event) => event.type === 'challenge_changed')
    .map(({ challengeId }) => challengeId);
  const [posts, challenges] = await Promise.all([
    listPostOrigins(database, logIds),
    listChallengesByIds(database, challengeIds),
  ]);

  const countPosts = createPostCounter(posts);
  const publishedChallenges = challenges.filter(({ status }) => status !== 'draft');
  const progressMessagesByCommunityId = new Map<string | null, LiveMessage[]>();
  for (const [coachId, group] of Map.groupBy(
    publishedChallenges,
    (challenge) => challenge.coachId,
  )) {
    progressMessagesByCommunityId.set(coachId, group.map(toProgressMessage));
  }

  return (viewer) => {
    const messages = progressMessagesByCommunityId.get(viewer.communityId) ?? [];
    const postCount = countPosts(viewer);
    return postCount === 0 ? messages : [...messages, { type: 'new_posts', postCount }];
  };
}
