import { MathUtils, type Vector3 } from 'three';
import { UP, calculateAngleDeg } from '../../../rig/transforms.ts';

/** Returns the `shoulderAngles` of a straight arm that points along `direction`, in the chest frame. */
export function calculateStraightArmAngles(
  direction: Vector3,
): [elevationDeg: number, planeDeg: number, elbowFlexionDeg: number] {
  const elevationDeg = 180 - MathUtils.radToDeg(direction.angleTo(UP));
  // The plane is undefined for an overhead arm. 90 makes it leave that position sideways.
  const planeDeg = elevationDeg > 179 ? 90 : calculateAngleDeg(direction.z, direction.x);
  return [elevationDeg, planeDeg, 0];
}
