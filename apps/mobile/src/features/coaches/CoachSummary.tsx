import type { Coach } from '@coached/api/endpoints/coaches';
import { formatCount } from '@coached/domain/text';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** With `onPress`, the bio is shortened, since the page that it opens has all of it. */
export function CoachSummary({
  coach,
  onPress,
}: {
  coach: Coach;
  onPress?: () => void;
}): ReactElement {
  return (
    <>
      <ListRow
        title={coach.name}
        subtitle={formatCount(coach.memberCount, 'member')}
        leading={<Avatar name={coach.name} avatarUrl={coach.avatarUrl} size={52} />}
        onPress={onPress}
      />
      {coach.bio !== '' && <AppText numberOfLines={onPress ? 4 : undefined}>{coach.bio}</AppText>}
    </>
  );
}
