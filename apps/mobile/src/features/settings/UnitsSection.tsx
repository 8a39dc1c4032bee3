import type { DistanceUnit, LoadUnit } from '@coached/domain/units';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { toOptions } from '../../ui/option.ts';
import { Section } from '../../ui/Section.tsx';
import { useProfile, useUpdateProfile } from '../profile/profileState.ts';

const LOAD_UNIT_OPTIONS = toOptions<LoadUnit>({ kg: 'kg', lb: 'lb' });
const DISTANCE_UNIT_OPTIONS = toOptions<DistanceUnit>({ km: 'km', mi: 'mi' });

export function UnitsSection(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Section title="Units">
      <Card>
        <ChipGroup
          label="Load"
          columnCount={2}
          options={LOAD_UNIT_OPTIONS}
          value={profile.loadUnit}
          onChange={(loadUnit) => updateProfile({ loadUnit })}
        />
        <ChipGroup
          label="Distance"
          columnCount={2}
          options={DISTANCE_UNIT_OPTIONS}
          value={profile.distanceUnit}
          onChange={(distanceUnit) => updateProfile({ distanceUnit })}
        />
      </Card>
    </Section>
  );
}
