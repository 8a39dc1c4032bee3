import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { DAY_MS } from '@coached/domain/duration';
import { indexMovements, type Movement, type MovementById } from '@coached/domain/movement';
import type { Block } from '@coached/domain/workout';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApiQuery } from '../../sync/apiQueries.ts';

export function useMovementsQuery(): UseQueryResult<{ items: Movement[] }> {
  return useApiQuery(listMovementsEndpoint, {}, { staleTime: DAY_MS });
}

/** Refetches the catalog when `blocks` uses a movement that a coach added since it was cached. */
export function useMovementById(blocks: readonly Pick<Block, 'movementId'>[] = []): MovementById {
  const { data, refetch } = useMovementsQuery();
  const movementById = useMemo(() => indexMovements(data?.items ?? []), [data]);
  const isIncomplete =
    data !== undefined && blocks.some(({ movementId }) => !movementById.has(movementId));

  useEffect(() => {
    if (isIncomplete) {
      void refetch({ cancelRefetch: false });
    }
  }, [isIncomplete, refetch]);

  return movementById;
}

export function getMovementName(movementById: MovementById, movementId: string): string {
  return movementById.get(movementId)?.name ?? 'Movement';
}
