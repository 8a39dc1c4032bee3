import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toOptions } from '../../ui/option.ts';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { ChallengeList } from '../challenges/ChallengeList.tsx';
import { Feed } from '../feed/Feed.tsx';
import { useUnansweredChallengeCount } from '../friendChallenges/useFriendChallenges.ts';
import { FriendList } from '../friends/FriendList.tsx';
import { useRelatedMembers } from '../friends/useRelatedMembers.ts';

const COMPONENT_BY_SEGMENT = { feed: Feed, challenges: ChallengeList, friends: FriendList };

/** Counts the unanswered requests and challenges, which a member may have had no push for. */
function useFriendsLabel(): string {
  const requests = useRelatedMembers().members.filter(({ relation }) => relation === 'incoming');
  const unansweredCount = requests.length + useUnansweredChallengeCount();
  return unansweredCount === 0 ? 'Friends' : `Friends (${unansweredCount})`;
}

type Segment = keyof typeof COMPONENT_BY_SEGMENT;
type SegmentPickerProps = { value: Segment; onChange: (segment: Segment) => void };

function SegmentPicker({ value, onChange }: SegmentPickerProps): ReactElement {
  const options = toOptions({ feed: 'Feed', challenges: 'Challenges', friends: useFriendsLabel() });
  return (
    <View style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small }}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function CommunityScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('feed');
  const SegmentContent = COMPONENT_BY_SEGMENT[segment];
  return (
    <Screen title="Community" isTab>
      <SegmentPicker value={segment} onChange={setSegment} />
      <SegmentContent />
    </Screen>
  );
}
