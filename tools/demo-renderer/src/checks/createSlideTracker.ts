import type { Vector3 } from 'three';
import { hasFullWeight } from '../rig/contacts.ts';
import { SIDE_NAMES, type Side, type Skeleton } from '../rig/skeleton.ts';
import type { CheckName, Measurement } from './limits.ts';

type ContactPoint = [check: CheckName, position: Vector3, isInContact: boolean];

/** A joint below its height is on the floor. */
const CONTACT_HEIGHTS_CM = { foot: 3.02, knee: 5.21, elbow: 4.21 };

function listContactPoints({ legs, arms }: Skeleton, side: Side): ContactPoint[] {
  const { solePivots, middle: knee } = legs[side];
  const { end: hand, middle: elbow, palmContact } = arms[side];
  return [
    ...solePivots.map((pivot): ContactPoint => [
      'foot slide',
      pivot,
      pivot.y < CONTACT_HEIGHTS_CM.foot,
    ]),
    ['knee slide', knee, knee.y < CONTACT_HEIGHTS_CM.knee],
    ['hand slide', hand, hasFullWeight(palmContact)],
    ['elbow slide', elbow, elbow.y < CONTACT_HEIGHTS_CM.elbow],
  ];
}

/** Returns a function to call once per frame. It measures drift from where each contact began. */
export function createSlideTracker(side: Side): (skeleton: Skeleton) => Measurement[] {
  const contactOrigins: (Vector3 | null)[] = [];
  return (skeleton) =>
    listContactPoints(skeleton, side).map(([check, position, isInContact], index) => {
      const origin = isInContact ? (contactOrigins[index] ?? position) : null;
      contactOrigins[index] = origin;
      return [check, origin?.distanceTo(position) ?? 0, SIDE_NAMES[side]];
    });
}
