import type { CoachProfile } from '@coached/api/endpoints/studioProfile';
import { createContext, use } from 'react';

export const CoachContext = createContext<CoachProfile | null>(null);

/** Returns the signed-in coach. */
export function useCoach(): CoachProfile {
  const coach = use(CoachContext);
  if (!coach) {
    throw new Error('useCoach was called outside CoachContext');
  }
  return coach;
}
