import { listFriendshipsEndpoint, type RelatedMember } from '@coached/api/endpoints/friends';
import type { PublicMember } from '@coached/domain/publicMember';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import orderBy from 'lodash/orderBy';
import { useApiQuery } from '../../sync/apiQueries.ts';
import {
  isEntryOf,
  isPendingEntry,
  writeQueueAtom,
  type WriteEntry,
} from '../../sync/writeQueue.ts';
import { blockMemberWrite } from '../moderation/moderationWrites.ts';
import { addFriendWrite, removeFriendWrite } from './friendWrites.ts';
import { findRelation, setRelation } from './setRelation.ts';

export function isFriendRemoval(entry: WriteEntry): entry is WriteEntry<PublicMember> {
  return isEntryOf(removeFriendWrite, entry) || isEntryOf(blockMemberWrite, entry);
}

function applyEntry(members: RelatedMember[], entry: WriteEntry): RelatedMember[] {
  if (isEntryOf(addFriendWrite, entry)) {
    const relation = findRelation(members, entry.input.userId) ?? 'outgoing';
    return setRelation(members, entry.input, relation === 'incoming' ? 'friend' : relation);
  }
  return isFriendRemoval(entry) ? setRelation(members, entry.input, null) : members;
}

/** `members` has the queued writes applied, and starts with the most recently trained. */
export function useRelatedMembers(): { members: RelatedMember[]; query: UseQueryResult } {
  const query = useApiQuery(listFriendshipsEndpoint, {}, { staleTime: 0 });
  const entries = useAtomValue(writeQueueAtom).filter(isPendingEntry);
  const members = entries.reduce(applyEntry, query.data?.items ?? []);
  return { members: orderBy(members, ({ lastTrainedAt }) => lastTrainedAt ?? '', 'desc'), query };
}
