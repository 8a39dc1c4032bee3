import { randomUUID } from 'node:crypto';
import {
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
  saveReactionEndpoint,
} from '@coached/api/endpoints/feed';
import { blockMemberEndpoint, reportContentEndpoint } from '@coached/api/endpoints/moderation';

/** Returns a community in which Ana Silva (`author`) has a post that Ben Cole (`viewer`) can see. */
export async function createTeammatePost(server, logFields = {}) {
  const coach = await server.createCoach();
  const author = await server.createMember({ coachId: coach.coachId, displayName: 'Ana Silva' });
  const viewer = await server.createMember({ coachId: coach.coachId, displayName: 'Ben Cole' });
  const { id: logId, clientId } = await author.saveLog(logFields);
  return { coach, author, viewer, logId, clientId };
}

export async function listFeedLogIds(user) {
  return (await user.call(listFeedEndpoint, { query: {} })).items.map(({ logId }) => logId);
}

export function getPost(user, logId: string) {
  return user.call(getPostEndpoint, { params: { logId } });
}

export async function listCommentTexts(user, logId: string) {
  const { items } = await user.call(listCommentsEndpoint, { params: { logId }, query: {} });
  return items.map(({ text }) => text);
}

export function saveReaction(user, body, reactionId = randomUUID()) {
  return user.call(saveReactionEndpoint, { params: { reactionId }, body });
}

export function saveComment(user, logId: string, text: string) {
  return saveReaction(user, { logId, type: 'comment', text });
}

/** Inserts "Comment 1" to "Comment `commentCount`", oldest first. */
export function insertComments(server, { logId, userId, commentCount }) {
  return server.runSql(
    `insert into reactions (id, log_id, user_id, type, text, created_at)
     select gen_random_uuid(), $1, $2, 'comment', 'Comment ' || n,
       timestamptz '2027-01-13 00:00Z' + n * interval '1 second'
     from generate_series(1, $3) as n`,
    [logId, userId, commentCount],
  );
}

export function reportContent(user, targetType, targetId: string, reason = 'Spam or scam') {
  return user.call(reportContentEndpoint, { body: { targetType, targetId, reason } });
}

export function blockMember(user, { userId }) {
  return user.call(blockMemberEndpoint, { params: { userId } });
}
