import { v5 as createUuidV5 } from 'uuid';

/** Stored workouts and logs refer to the derived ids, so this value must never change. */
const MOVEMENT_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b318';

export function getMovementId(slug: string): string {
  return createUuidV5(slug, MOVEMENT_NAMESPACE);
}
