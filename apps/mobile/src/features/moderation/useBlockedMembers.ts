import { listBlockedMembersEndpoint } from '@coached/api/endpoints/moderation';
import type { PublicMember } from '@coached/domain/publicMember';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { usePagedApiQuery } from '../../sync/apiQueries.ts';
import { isEntryOf, isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { blockMemberWrite, unblockMemberWrite } from './moderationWrites.ts';

function removeMember(members: PublicMember[], { userId }: PublicMember): PublicMember[] {
  return members.filter((member) => member.userId !== userId);
}

/** `members` is the server's list with the queued writes applied. */
export function useBlockedMembers(): {
  members: PublicMember[];
  query: UseInfiniteQueryResult<PublicMember[]>;
} {
  const query = usePagedApiQuery(listBlockedMembersEndpoint, { query: {} });
  const entries = useAtomValue(writeQueueAtom).filter(isPendingEntry);
  let members = query.data ?? [];
  for (const entry of entries) {
    if (isEntryOf(blockMemberWrite, entry)) {
      members = [entry.input, ...removeMember(members, entry.input)];
    } else if (isEntryOf(unblockMemberWrite, entry)) {
      members = removeMember(members, entry.input);
    }
  }
  return { members, query };
}
