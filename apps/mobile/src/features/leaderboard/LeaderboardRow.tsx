import type { LeaderboardEntry } from '@coached/api/endpoints/leaderboard';
import { formatCount } from '@coached/domain/text';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';
import { CONTROL_RADIUS, SPACING } from '../../ui/tokens.ts';

const MIN_RANK_WIDTH = 28;

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactElement {
  const { rank, displayName, avatarUrl, streakWeekCount } = entry;
  const colors = useColors();
  const isOwn = useAccount().userId === entry.userId;
  const name = isOwn ? 'You' : displayName;
  const streakColor = streakWeekCount > 0 ? 'accent' : 'muted';

  return (
    <Row
      accessible
      aria-label={`Rank ${rank}: ${name}, streak of ${formatCount(streakWeekCount, 'week')}`}
      style={{
        padding: SPACING.small,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderColor: isOwn ? colors.accent : colors.background,
        backgroundColor: isOwn ? colors.surface : colors.background,
      }}
    >
      <AppText
        variant="cardTitle"
        color="muted"
        isCentered
        style={{ minWidth: MIN_RANK_WIDTH }}
        maxFontSizeMultiplier={1.2}
      >
        {rank.toLocaleString('en-US')}
      </AppText>
      <Avatar name={displayName} avatarUrl={avatarUrl} size={40} />
      <Column isFlexible>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
      </Column>
      <Row gap="tiny">
        <AppText variant="cardTitle" color={streakColor} maxFontSizeMultiplier={1.4}>
          {streakWeekCount}
        </AppText>
        <Icon icon={Flame} color={streakColor} size={20} />
      </Row>
    </Row>
  );
}
