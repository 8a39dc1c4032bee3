import { MathUtils, type Quaternion, type Vector3 } from 'three';
import type { Limb } from './skeleton.ts';
import {
  FORWARD,
  UP,
  composeRotation,
  convertToLocal,
  convertToWorld,
  createAlignedRotation,
  calculateAngleDeg,
  calculateDirection,
  sumWeightedVectors,
} from './transforms.ts';

type LimbRequest = {
  root: Vector3;
  target: Vector3;
  upperLengthCm: number;
  lowerLengthCm: number;
  parentRotation: Quaternion;
  sideSign: number;
  /** With the limb pointing forward, 1 bends it upward (knee) and -1 downward (elbow). */
  bendSign: number;
  swivelDeg: number;
  /** Position for the middle joint; overrides `swivelDeg`. */
  contact: Vector3 | null;
};

/** Returns the root-to-end distance of a limb bent by `flexionDeg` degrees. */
export function calculateReachCm(
  upperLengthCm: number,
  lowerLengthCm: number,
  flexionDeg: number,
): number {
  const cosine = Math.cos(MathUtils.degToRad(flexionDeg));
  return Math.sqrt(
    upperLengthCm ** 2 + lowerLengthCm ** 2 + 2 * upperLengthCm * lowerLengthCm * cosine,
  );
}

/** Returns the direction in which the middle joint bends. Singular when the limb points straight backward. */
function solvePole(request: LimbRequest, direction: Vector3): { pole: Vector3; swivelDeg: number } {
  const { root, parentRotation, sideSign, bendSign, contact } = request;
  const axis = convertToLocal(direction, parentRotation, sideSign);
  // Reflecting across the bisector equals the shortest rotation from FORWARD to `axis`.
  const neutralPole = UP.clone()
    .multiplyScalar(bendSign)
    .reflect(axis.clone().add(FORWARD).normalize());
  let swivelDeg = request.swivelDeg;
  if (contact) {
    const contactDirection = convertToLocal(
      calculateDirection(root, contact),
      parentRotation,
      sideSign,
    );
    const sine = neutralPole.clone().cross(contactDirection).dot(axis);
    swivelDeg = bendSign * calculateAngleDeg(sine, neutralPole.dot(contactDirection));
  }
  const localPole = neutralPole.applyQuaternion(composeRotation([axis, swivelDeg * bendSign]));
  return { pole: convertToWorld(localPole, parentRotation, sideSign), swivelDeg };
}

export function solveLimb(request: LimbRequest): Limb {
  const { root, target, upperLengthCm, lowerLengthCm, bendSign, contact } = request;
  const direction = calculateDirection(root, target);
  const reachCm = MathUtils.clamp(
    root.distanceTo(target),
    Math.abs(upperLengthCm - lowerLengthCm) + 0.01,
    upperLengthCm + lowerLengthCm - 0.001,
  );
  const { pole, swivelDeg } = solvePole(request, direction);
  const axialOffset = (upperLengthCm ** 2 - lowerLengthCm ** 2 + reachCm ** 2) / (2 * reachCm);
  const poleOffset = Math.sqrt(upperLengthCm ** 2 - axialOffset ** 2);
  const middle = sumWeightedVectors([root, 1], [direction, axialOffset], [pole, poleOffset]);
  const end = root.clone().addScaledVector(direction, reachCm);
  const hingeAxis = direction.clone().cross(pole).multiplyScalar(bendSign);
  return {
    root,
    middle,
    end,
    swivelDeg,
    upperRotation: createAlignedRotation(calculateDirection(middle, root), hingeAxis),
    lowerRotation: createAlignedRotation(calculateDirection(end, middle), hingeAxis),
    flexionDeg: MathUtils.radToDeg(
      calculateDirection(root, middle).angleTo(calculateDirection(middle, end)),
    ),
    targetErrorCm: Math.max(end.distanceTo(target), contact?.distanceTo(middle) ?? 0),
  };
}
