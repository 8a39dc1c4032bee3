import type { MemberMatch, RelatedMember } from '@coached/api/endpoints/friends';
import { joinDetails } from '@coached/domain/formatWorkout';
import { formatLastTrained } from '@coached/domain/friendship';
import type { PublicMember } from '@coached/domain/publicMember';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { AvatarRow } from './AvatarRow.tsx';
import { MemberActions } from './MemberActions.tsx';
import { MemberOptionsSheet } from './MemberOptionsSheet.tsx';

const TEXT_BY_RELATION = {
  friend: 'Friend',
  incoming: 'Wants to be friends',
  outgoing: 'Request sent',
};

/** A search result, a friend or request, or both. */
export type ListedMember = PublicMember & Partial<MemberMatch & RelatedMember>;

export function MemberRow({ member }: { member: ListedMember }): ReactElement {
  const { relation, lastTrainedAt, isTeammate } = member;
  const deviceTime = useAtomValue(deviceTimeAtom);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openOptions = (): void => setAreOptionsOpen(true);
  const subtitle =
    lastTrainedAt === undefined
      ? joinDetails([isTeammate ? 'Teammate' : null, relation && TEXT_BY_RELATION[relation]])
      : formatLastTrained(lastTrainedAt, deviceTime);

  return (
    <>
      <AvatarRow
        member={member}
        subtitle={subtitle}
        actions={<MemberActions member={member} relation={relation} onOpenOptions={openOptions} />}
        onPress={openOptions}
      />
      {areOptionsOpen && (
        <MemberOptionsSheet
          member={member}
          isFriend={relation === 'friend'}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}
