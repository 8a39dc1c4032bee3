import type { CoachedMember } from '@coached/api/endpoints/studioMembers';
import { formatTimeAgo } from '@coached/domain/formatTimeAgo';
import { formatLocalDate } from '@coached/domain/localDate';
import { formatCount } from '@coached/domain/text';
import { getLocalDate } from '@coached/domain/zonedTime';
import { Box, Text } from '@mantine/core';
import { UserX } from 'lucide-react';
import type { ReactElement } from 'react';
import { BROWSER_TIMEZONE, getBrowserTime } from '../../ui/browserTime.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { MemberLabel } from './MemberLabel.tsx';

type FigureProps = { label: string; value: string | null; minWidth: number };

function Figure({ label, value, minWidth }: FigureProps): ReactElement {
  return (
    <Box w={{ base: minWidth, md: 160 }}>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text size="sm" fw={value === null ? 400 : 600}>
        {value ?? 'None'}
      </Text>
    </Box>
  );
}

function formatJoinDate({ joinedAt }: CoachedMember): string {
  return formatLocalDate(getLocalDate(Date.parse(joinedAt), BROWSER_TIMEZONE), 'MMM D, YYYY');
}

type MemberListProps = { members: CoachedMember[]; onRemove: (member: CoachedMember) => void };

export function MemberList({ members, onRemove }: MemberListProps): ReactElement {
  return (
    <RowList label="Members" items={members} getKey={({ userId }) => userId}>
      {(member) => (
        <>
          <MemberLabel name={member.displayName} detail={`Joined ${formatJoinDate(member)}`} />
          <Figure
            label="Streak"
            minWidth={68}
            value={member.streakWeekCount > 0 ? formatCount(member.streakWeekCount, 'week') : null}
          />
          <Figure
            label="Last workout"
            minWidth={92}
            value={member.lastTrainedAt && formatTimeAgo(member.lastTrainedAt, getBrowserTime())}
          />
          <IconButton
            icon={UserX}
            label={`Remove ${member.displayName}`}
            onClick={() => onRemove(member)}
          />
        </>
      )}
    </RowList>
  );
}
