import { Quaternion } from 'three';
import type { HandHold } from '../../equipment.ts';
import type { Arm, Skeleton } from '../../rig/skeleton.ts';
import {
  RIGHT,
  UP,
  calculateDirection,
  calculateMidpoint,
  composeRotation,
  convertToWorld,
  createAlignedRotation,
} from '../../rig/transforms.ts';
import type { Transform } from '../part.ts';

/** Returns the arm whose load fields apply. For `both` it is the right arm. */
export function getHoldingArm({ arms }: Skeleton, hold: HandHold): Arm {
  return hold === 'left' ? arms[0] : arms[1];
}

/** At the grip, with y along the fingers and z along the handle. */
export function calculateGripTransform(skeleton: Skeleton, hold: HandHold): Transform {
  if (hold !== 'both') {
    const { end, handRotation } = getHoldingArm(skeleton, hold);
    return [end, handRotation.clone()];
  }
  const [left, right] = skeleton.arms;
  const fingerDirection = convertToWorld(UP, left.handRotation)
    .add(convertToWorld(UP, right.handRotation))
    .normalize();
  const handleAxis = convertToWorld(RIGHT, skeleton.chestRotation);
  return [
    calculateMidpoint(left.end, right.end),
    createAlignedRotation(fingerDirection, handleAxis),
  ];
}

/** Between the hands, with z from the left hand to the right. */
export function calculateBarTransform({ arms: [left, right] }: Skeleton): Transform {
  const rotation = new Quaternion().setFromUnitVectors(
    RIGHT,
    calculateDirection(left.end, right.end),
  );
  return [calculateMidpoint(left.end, right.end), rotation];
}

/** Between the hands, with y along the spine and then rotated by `loadTiltDeg`. */
export function calculateGobletTransform({
  arms: [left, right],
  chestRotation,
}: Skeleton): Transform {
  const rotation = composeRotation([RIGHT, right.loadTiltDeg]).premultiply(chestRotation);
  return [calculateMidpoint(left.end, right.end), rotation];
}

/** Blends the transforms that `calculateTransform` returns for each hand, by `gripWeight`. */
export function calculateAlternatingTransform(
  skeleton: Skeleton,
  calculateTransform: (skeleton: Skeleton, hold: 'left' | 'right') => Transform,
): Transform {
  const [left, right] = skeleton.arms;
  const totalWeight = left.gripWeight + right.gripWeight;
  if (totalWeight === 0) {
    throw new Error('an alternating load requires a gripWeight above 0 in every keyframe');
  }
  const fraction = right.gripWeight / totalWeight;
  const [leftGrip, leftRotation] = calculateTransform(skeleton, 'left');
  const [rightGrip, rightRotation] = calculateTransform(skeleton, 'right');
  return [leftGrip.clone().lerp(rightGrip, fraction), leftRotation.slerp(rightRotation, fraction)];
}
