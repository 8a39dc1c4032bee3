import type { StudioHome } from '@coached/api/endpoints/studioHome';
import { Badge, Box, Button, Group, Text, ThemeIcon } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { RowList } from '../../ui/RowList.tsx';
import { Section } from '../../ui/Section.tsx';
import { useCoach } from '../session/useCoach.ts';

/** Renders nothing once every step is done. */
export function FirstStepsSection({ home }: { home: StudioHome }): ReactElement | null {
  const { memberCount } = useCoach();
  const steps = [
    {
      title: 'Publish a pick',
      description: 'Paste a workout the way you write it. Members see it on Today.',
      action: 'New workout',
      path: '/workouts/new',
      isDone: home.hasPick,
    },
    {
      title: 'Invite your members',
      description: 'Share your link, QR code or invite code.',
      action: 'Get the link',
      path: '/profile',
      isDone: memberCount > 0,
    },
    {
      title: 'Start a challenge',
      description: 'Give everyone one goal, with new workouts each week.',
      action: 'New challenge',
      path: '/challenges/new',
      isDone: home.hasPublishedChallenge,
    },
  ];
  const nextStep = steps.find(({ isDone }) => !isDone);
  if (!nextStep) {
    return null;
  }

  return (
    <Section title="Get started">
      <RowList label="First steps" items={steps} getKey={({ path }) => path}>
        {(step, index) => (
          <>
            <Group wrap="nowrap">
              <ThemeIcon
                variant="light"
                color={step.isDone ? 'success' : 'accent'}
                size={38}
                radius="xl"
                fw={700}
              >
                {step.isDone ? <Check size={18} /> : index + 1}
              </ThemeIcon>
              <Box>
                <Text fw={600}>{step.title}</Text>
                <Text size="sm" c="dimmed">
                  {step.description}
                </Text>
              </Box>
            </Group>
            {step.isDone ? (
              <Badge color="success">Done</Badge>
            ) : (
              <Button
                component={Link}
                to={step.path}
                variant={step === nextStep ? 'filled' : 'default'}
                miw={150}
              >
                {step.action}
              </Button>
            )}
          </>
        )}
      </RowList>
    </Section>
  );
}
