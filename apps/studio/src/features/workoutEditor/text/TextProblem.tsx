import type { TextError, TextFix } from '@coached/domain/workoutText/textErrors';
import { Box, Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

type TextProblemProps = {
  problem: TextError;
  color: 'danger' | 'info';
  onFix: (fix: TextFix) => void;
};

export function TextProblem({ problem, color, onFix }: TextProblemProps): ReactElement {
  return (
    <Box role="group" aria-label={`Line ${problem.lineNumber}`} bg={`${color}.0`} bdrs="md" p="sm">
      <Text size="sm">
        <Text span inherit fw={700} c={color}>
          Line {problem.lineNumber}:
        </Text>{' '}
        {problem.message}
      </Text>
      {problem.fixes.length > 0 && (
        <Group gap={6} mt="xs">
          {problem.fixes.map((fix, fixIndex) => (
            <Button key={fixIndex} variant="default" size="xs" onClick={() => onFix(fix)}>
              {fix.label}
            </Button>
          ))}
          {problem.code === 'unknown_movement' && (
            <Button component={Link} to="/movements" variant="subtle" size="xs">
              Add your own movement
            </Button>
          )}
        </Group>
      )}
    </Box>
  );
}
