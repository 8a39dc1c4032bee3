import { listMovementsEndpoint } from '@coached/api/endpoints/movements';
import { MINUTE_MS } from '@coached/domain/duration';
import { indexMovements, type Movement, type MovementById } from '@coached/domain/movement';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient } from '../../api/apiClient.ts';
import { useCoach } from '../session/useCoach.ts';

export type MovementCatalog = { movements: Movement[]; movementById: MovementById };

async function fetchCatalog(coachId: string): Promise<MovementCatalog> {
  const { items } = await apiClient.call(listMovementsEndpoint, {});
  const movements = items.filter((movement) => movement.isBuiltIn || movement.coachId === coachId);
  return { movements, movementById: indexMovements(movements) };
}

/** Queries the movements that the coach can program: the built-in ones and their own. */
export function useMovementCatalog(): UseQueryResult<MovementCatalog> {
  const coach = useCoach();
  return useQuery({
    queryKey: [listMovementsEndpoint.path, coach.id],
    queryFn: () => fetchCatalog(coach.id),
    staleTime: MINUTE_MS,
  });
}
