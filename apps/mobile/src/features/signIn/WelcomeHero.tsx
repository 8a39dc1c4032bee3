import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { DemoPoster } from '../movements/DemoPoster.tsx';

const HERO_DEMO_SLUGS = ['kettlebell-swing', 'air-squat', 'dumbbell-thruster'];

export function WelcomeHero(): ReactElement {
  return (
    <Column gap="section" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Row gap="small">
        {HERO_DEMO_SLUGS.map((demoSlug) => (
          <DemoPoster key={demoSlug} demoSlug={demoSlug} style={{ flex: 1, aspectRatio: 1 }} />
        ))}
      </Row>
      <Column gap="small">
        <AppText variant="label" color="accent">
          Coached Workout Community
        </AppText>
        <AppText variant="statistic" role="heading" maxFontSizeMultiplier={1.2}>
          {'Your coach.\nYour team.\nYour clock.'}
        </AppText>
        <AppText color="muted">
          Follow your coach’s workouts, run the timer and keep each other going.
        </AppText>
      </Column>
    </Column>
  );
}
