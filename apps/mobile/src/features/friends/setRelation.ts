import type { RelatedMember } from '@coached/api/endpoints/friends';
import type { FriendRelation } from '@coached/domain/friendship';
import type { PublicMember } from '@coached/domain/publicMember';

/** Returns a copy of `members` in which `member` has `relation`. A null `relation` removes `member`. */
export function setRelation(
  members: RelatedMember[],
  member: PublicMember,
  relation: FriendRelation | null,
): RelatedMember[] {
  const otherMembers = members.filter(({ userId }) => userId !== member.userId);
  return relation === null ? otherMembers : [{ ...member, relation }, ...otherMembers];
}

export function findRelation(members: RelatedMember[], userId: string): FriendRelation | null {
  return members.find((member) => member.userId === userId)?.relation ?? null;
}
