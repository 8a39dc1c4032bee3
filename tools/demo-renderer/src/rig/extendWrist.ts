import { MathUtils, type Vector3 } from 'three';
import { BONE_LENGTHS_CM, type Limb } from './skeleton.ts';
import { RIGHT, calculateAngleDeg, composeRotation, offsetPoint } from './transforms.ts';

/** Rotates the forearm of `limb` about the elbow so that the wrist bends and the grip is fixed. */
export function extendWrist(
  limb: Limb,
  gripLengthCm: number,
  extensionDeg: number,
): Limb & { wrist: Vector3 } {
  const { forearm } = BONE_LENGTHS_CM;
  const extensionRad = MathUtils.degToRad(extensionDeg);
  const rotationDeg = calculateAngleDeg(
    gripLengthCm * Math.sin(extensionRad),
    forearm + gripLengthCm * Math.cos(extensionRad),
  );
  const lowerRotation = composeRotation([RIGHT, -rotationDeg]).premultiply(limb.lowerRotation);
  return {
    ...limb,
    lowerRotation,
    flexionDeg: limb.flexionDeg - rotationDeg,
    wrist: offsetPoint(limb.middle, lowerRotation, [0, -forearm]),
  };
}
