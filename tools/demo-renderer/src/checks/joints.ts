import type { Vector3 } from 'three';
import { SIDES, SIDE_NAMES, type Skeleton } from '../rig/skeleton.ts';
import {
  calculateAngleDeg,
  calculateDirection,
  convertToLocal,
  sumWeightedVectors,
} from '../rig/transforms.ts';
import type { Measurement } from './limits.ts';

type Joint = [name: string, getPosition: (skeleton: Skeleton) => Vector3];

export const JOINTS: Joint[] = [
  ['pelvis', ({ pelvis }) => pelvis],
  ['shoulders', ({ chest }) => chest],
  ['head', ({ head }) => head],
  ...SIDES.flatMap((side): Joint[] => [
    [`${SIDE_NAMES[side]} knee`, ({ legs }) => legs[side].middle],
    [`${SIDE_NAMES[side]} ankle`, ({ legs }) => legs[side].end],
    [`${SIDE_NAMES[side]} elbow`, ({ arms }) => arms[side].middle],
    [`${SIDE_NAMES[side]} hand`, ({ arms }) => arms[side].end],
  ]),
];

export function measureJoints({ legs, arms, pelvisRotation }: Skeleton): Measurement[] {
  return SIDES.flatMap((side): Measurement[] => {
    const leg = legs[side];
    const sideName = SIDE_NAMES[side];
    const thigh = convertToLocal(calculateDirection(leg.root, leg.middle), pelvisRotation);
    const shin = convertToLocal(calculateDirection(leg.end, leg.middle), leg.footRotation);
    const hipFlexionDeg = calculateAngleDeg(thigh.x, -thigh.y);
    const dorsiflexionDeg = calculateAngleDeg(shin.x, shin.y);
    return [
      ['unreachable leg target', leg.targetErrorCm, sideName],
      ['knee flexion', leg.flexionDeg, sideName],
      ['hip flexion', hipFlexionDeg, sideName],
      ['hip extension', -hipFlexionDeg, sideName],
      ['dorsiflexion', dorsiflexionDeg, sideName],
      ['plantar flexion', -dorsiflexionDeg, sideName],
      ['unreachable arm target', arms[side].targetErrorCm, sideName],
      ['elbow flexion', arms[side].flexionDeg, sideName],
    ];
  });
}

/** The arguments are three consecutive frames. */
export function measureAcceleration(
  previous: Skeleton,
  current: Skeleton,
  next: Skeleton,
): Measurement[] {
  return JOINTS.map(([name, getPosition]) => [
    'joint acceleration',
    sumWeightedVectors(
      [getPosition(previous), 1],
      [getPosition(current), -2],
      [getPosition(next), 1],
    ).length(),
    name,
  ]);
}
