import { getCoachProfileEndpoint, type CoachProfile } from '@coached/api/endpoints/studioProfile';
import { hasErrorCode } from '@coached/api/errors';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient } from '../../api/apiClient.ts';
import { SESSION_QUERY_KEY } from '../../api/queryClient.ts';

export type Session =
  { role: 'anonymous' | 'member' | 'suspended' } | { role: 'coach'; coach: CoachProfile };

async function fetchSession(): Promise<Session> {
  try {
    return { role: 'coach', coach: await apiClient.call(getCoachProfileEndpoint, {}) };
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      return { role: 'anonymous' };
    }
    if (hasErrorCode(error, 'account_suspended')) {
      return { role: 'suspended' };
    }
    if (hasErrorCode(error, 'forbidden')) {
      return { role: 'member' };
    }
    throw error;
  }
}

export function useSession(): UseQueryResult<Session> {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
}
