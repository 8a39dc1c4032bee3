import { formatBlockLoad, formatBlockQuantity, joinDetails } from '@coached/domain/formatWorkout';
import type { MovementById } from '@coached/domain/movement';
import type { LoadUnit } from '@coached/domain/units';
import type { Block } from '@coached/domain/workout';
import { Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { MovementPoster } from '../../movements/MovementPoster.tsx';

type BlockLineProps = {
  block: Block;
  /** The block that `block` substitutes. */
  originalBlock?: Block;
  movementById: MovementById;
  loadUnit: LoadUnit;
};

export function BlockLine({
  block,
  originalBlock,
  movementById,
  loadUnit,
}: BlockLineProps): ReactElement {
  const movement = movementById.get(block.movementId);
  return (
    <Group gap="sm" wrap="nowrap">
      <MovementPoster movement={movement} size={40} />
      <Box>
        <Text size="sm" fw={600}>
          {movement?.name}
        </Text>
        <Text size="sm" c="dimmed">
          {joinDetails([formatBlockQuantity(block), formatBlockLoad(block, loadUnit), block.note])}
        </Text>
        {originalBlock && (
          <Text size="xs" c="info">
            Instead of {movementById.get(originalBlock.movementId)?.name}
          </Text>
        )}
      </Box>
    </Group>
  );
}
