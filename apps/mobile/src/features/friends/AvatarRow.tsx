import type { PublicMember } from '@coached/domain/publicMember';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

const MAX_INLINE_FONT_SCALE = 1.3;

type AvatarRowProps = {
  member: PublicMember;
  subtitle: string | undefined;
  actions: ReactElement;
  onPress?: () => void;
};

/** With large text, `actions` moves to a line of its own and leaves the full width to the name. */
export function AvatarRow({ member, subtitle, actions, onPress }: AvatarRowProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  return (
    <View>
      <ListRow
        title={member.displayName}
        subtitle={subtitle}
        leading={<Avatar name={member.displayName} avatarUrl={member.avatarUrl} />}
        trailing={!isStacked && actions}
        onPress={onPress}
      />
      {isStacked && <View style={{ alignSelf: 'flex-end' }}>{actions}</View>}
    </View>
  );
}
