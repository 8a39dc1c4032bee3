import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { SPACING, type ColorName } from '../../ui/tokens.ts';
import type { Change, ChangeSide } from './listChanges.ts';

function formatSide({ title, details }: ChangeSide): string {
  return details ? `${title} (${details})` : title;
}

function SideColumn({ side, color }: { side: ChangeSide; color: ColorName }): ReactElement {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="label" color={color}>
        {side.title}
      </AppText>
      {side.details ? (
        <AppText variant="secondary" color={color}>
          {side.details}
        </AppText>
      ) : null}
    </Column>
  );
}

export function ChangeList({ changes }: { changes: readonly Change[] }): ReactElement {
  return (
    <Section title="What changes">
      <Card style={{ gap: SPACING.gutter }}>
        {changes.map(({ reason, original, adapted }, changeIndex) => (
          <Column
            key={changeIndex}
            gap="tiny"
            accessible
            aria-label={`${reason}: ${formatSide(original)} becomes ${formatSide(adapted)}`}
          >
            <AppText variant="caption" color="accent">
              {reason}
            </AppText>
            <Row gap="small" style={{ alignItems: 'flex-start' }}>
              <SideColumn side={original} color="muted" />
              <Icon icon={ArrowRight} color="muted" size={20} />
              <SideColumn side={adapted} color="text" />
            </Row>
          </Column>
        ))}
        {changes.length === 0 && (
          <AppText color="muted">
            Nothing. With this setup, you can do the workout as written.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
