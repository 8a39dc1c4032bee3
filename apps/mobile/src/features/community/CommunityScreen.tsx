import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toOptions } from '../../ui/option.ts';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ChallengeList } from '../challenges/ChallengeList.tsx';
import { Feed } from '../feed/Feed.tsx';
import { FriendList } from '../friends/FriendList.tsx';

const SEGMENT_OPTIONS = toOptions({ feed: 'Feed', challenges: 'Challenges', friends: 'Friends' });

const COMPONENT_BY_SEGMENT = { feed: Feed, challenges: ChallengeList, friends: FriendList };

export function CommunityScreen(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof COMPONENT_BY_SEGMENT>('feed');
  const SegmentContent = COMPONENT_BY_SEGMENT[segment];
  return (
    <Screen title="Community" isTab>
      <View style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small }}>
        <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      </View>
      <SegmentContent />
    </Screen>
  );
}
