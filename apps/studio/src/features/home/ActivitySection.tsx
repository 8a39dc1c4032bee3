import { formatCount } from '@coached/domain/text';
import type { ReactElement } from 'react';
import { ProgressMetric } from '../../ui/ProgressMetric.tsx';
import { Section } from '../../ui/Section.tsx';
import { useCoach } from '../session/useCoach.ts';

export function ActivitySection({
  activeMemberCount,
}: {
  activeMemberCount: number;
}): ReactElement {
  const { memberCount } = useCoach();
  return (
    <Section title="Last 7 days">
      <ProgressMetric
        label="Members who trained"
        value={activeMemberCount}
        maxValue={memberCount}
        caption={`of ${formatCount(memberCount, 'member')} trained`}
      />
    </Section>
  );
}
