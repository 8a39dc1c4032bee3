import { getPosterFileName, type Movement } from '@coached/domain/movement';
import { Box, Image } from '@mantine/core';
import type { ReactElement } from 'react';

type MovementPosterProps = { movement: Movement | undefined; size: number };

export function getPosterUrl({ demoSlug }: Movement): string {
  return `/demos/${getPosterFileName(demoSlug)}`;
}

export function MovementPoster({ movement, size }: MovementPosterProps): ReactElement {
  return (
    <Box w={size} h={size} flex="none" bg="gray.1" bdrs="md">
      {movement && <Image src={getPosterUrl(movement)} alt="" radius="md" loading="lazy" />}
    </Box>
  );
}
