import { Vector3 } from 'three';
import type { Pose } from '../pose.ts';
import type { ArmChannels } from './arm.ts';
import {
  type DistanceConstraint,
  constrainPelvis,
  findActiveContact,
  hasFullWeight,
} from './contacts.ts';
import { type LegChannels, solvePlantedFoot } from './leg.ts';
import {
  BONE_LENGTHS_CM,
  type Pair,
  SIDES,
  SIDE_SIGNS,
  mapSides,
  type Skeleton,
  type Trunk,
} from './skeleton.ts';
import {
  FORWARD,
  RIGHT,
  UP,
  composeRotation,
  convertToWorld,
  createVector,
  calculateDirection,
  calculateMidpoint,
  offsetPoint,
  sumWeightedVectors,
} from './transforms.ts';

/** The interpolated form of the trunk fields of a `Pose`. */
export type TrunkChannels = {
  pelvisWeight: number;
  pelvis: Vector3;
  shouldersWeight: number;
  shoulders: Vector3;
  legPitchWeight: number;
  legDirection: Vector3;
  pelvisYawDeg: number;
  pelvisRollDeg: number;
  pelvisPitchDeg: number;
  pelvisTwistDeg: number;
  spineFlexionDeg: number;
  spineLateralFlexionDeg: number;
  spineRotationDeg: number;
  neckFlexionDeg: number;
  neckLateralFlexionDeg: number;
  neckRotationDeg: number;
};

const ORIGIN = new Vector3();
const STRAIGHT_LEG_LENGTH_CM = BONE_LENGTHS_CM.thigh + BONE_LENGTHS_CM.shin - 0.05;

export function createTrunkChannels(pose: Pose): TrunkChannels {
  const { legPitchDeg = 0, pelvisYawDeg = 0, pelvisRollDeg = 0 } = pose;
  const legRotation = composeRotation(
    [UP, pelvisYawDeg],
    [FORWARD, pelvisRollDeg],
    [RIGHT, -legPitchDeg],
  );
  return {
    pelvisWeight: Number(pose.pelvisPosition !== undefined),
    pelvis: createVector(pose.pelvisPosition),
    shouldersWeight: Number(pose.shoulderPosition !== undefined),
    shoulders: createVector(pose.shoulderPosition),
    legPitchWeight: Number(pose.legPitchDeg !== undefined),
    legDirection: convertToWorld(UP, legRotation),
    pelvisYawDeg,
    pelvisRollDeg,
    pelvisPitchDeg: pose.pelvisPitchDeg ?? legPitchDeg,
    pelvisTwistDeg: pose.pelvisTwistDeg ?? 0,
    spineFlexionDeg: pose.spineFlexionDeg ?? 0,
    spineLateralFlexionDeg: pose.spineLateralFlexionDeg ?? 0,
    spineRotationDeg: pose.spineRotationDeg ?? 0,
    neckFlexionDeg: pose.neckFlexionDeg ?? 0,
    neckLateralFlexionDeg: pose.neckLateralFlexionDeg ?? 0,
    neckRotationDeg: pose.neckRotationDeg ?? 0,
  };
}

export function calculateTrunkRotations(
  channels: TrunkChannels,
): Pick<Trunk, 'pelvisRotation' | 'chestRotation' | 'headRotation'> {
  const pelvisRotation = composeRotation(
    [UP, channels.pelvisYawDeg],
    [FORWARD, channels.pelvisRollDeg],
    [RIGHT, -channels.pelvisPitchDeg],
    [UP, channels.pelvisTwistDeg],
  );
  const chestRotation = composeRotation(
    [RIGHT, -channels.spineFlexionDeg],
    [FORWARD, channels.spineLateralFlexionDeg],
    [UP, channels.spineRotationDeg],
  ).premultiply(pelvisRotation);
  const headRotation = composeRotation(
    [RIGHT, -channels.neckFlexionDeg],
    [FORWARD, channels.neckLateralFlexionDeg],
    [UP, channels.neckRotationDeg],
  ).premultiply(chestRotation);
  return { pelvisRotation, chestRotation, headRotation };
}

export function solveTrunk(
  channels: TrunkChannels,
  legs: Pair<LegChannels>,
  arms: Pair<ArmChannels>,
): Trunk {
  const { lumbar, thoracic, hipOffset, shoulderOffset, thigh, upperArm } = BONE_LENGTHS_CM;
  const { pelvisRotation, chestRotation, headRotation } = calculateTrunkRotations(channels);
  const waistOffset = offsetPoint(ORIGIN, pelvisRotation, [0, lumbar]);
  const chestOffset = offsetPoint(waistOffset, chestRotation, [0, thoracic]);

  const [leftFoot, rightFoot] = mapSides((side, sign) => solvePlantedFoot(legs[side], sign));
  const ankleMidpoint = calculateMidpoint(leftFoot.ankle, rightFoot.ankle);
  const legOffset = channels.legDirection.clone().setLength(STRAIGHT_LEG_LENGTH_CM);
  const authoredPelvis = sumWeightedVectors(
    [channels.pelvis, channels.pelvisWeight],
    [channels.shoulders.clone().sub(chestOffset), channels.shouldersWeight],
    [legOffset.add(ankleMidpoint), channels.legPitchWeight],
  );

  const constraints: DistanceConstraint[] = [];
  if (hasFullWeight(channels.legPitchWeight)) {
    constraints.push({
      pelvisOffset: ORIGIN,
      anchor: ankleMidpoint,
      distanceCm: STRAIGHT_LEG_LENGTH_CM,
    });
  }
  for (const side of SIDES) {
    const sign = SIDE_SIGNS[side];
    const knee = findActiveContact(legs[side]);
    const elbow = findActiveContact(arms[side]);
    const hip = offsetPoint(ORIGIN, pelvisRotation, [0, 0, sign * hipOffset]);
    const shoulder = offsetPoint(chestOffset, chestRotation, [0, 0, sign * shoulderOffset]);
    if (knee) {
      constraints.push({ pelvisOffset: hip, anchor: knee, distanceCm: thigh });
    }
    if (elbow) {
      constraints.push({ pelvisOffset: shoulder, anchor: elbow, distanceCm: upperArm });
    }
  }

  const pelvis = constrainPelvis(authoredPelvis, constraints);
  const waist = waistOffset.add(pelvis);
  const chest = chestOffset.add(pelvis);
  const neck = offsetPoint(chest, chestRotation, [0, BONE_LENGTHS_CM.neck]);
  const head = offsetPoint(neck, headRotation, [1.8, 13.5]);
  return { pelvis, waist, chest, head, pelvisRotation, chestRotation, headRotation };
}

/** Fills every root mode from the solved `skeleton`, so modes can blend. */
export function completeTrunkChannels(channels: TrunkChannels, skeleton: Skeleton): TrunkChannels {
  const ankleMidpoint = calculateMidpoint(skeleton.legs[0].end, skeleton.legs[1].end);
  return {
    ...channels,
    pelvis: skeleton.pelvis,
    shoulders: skeleton.chest,
    legDirection: calculateDirection(ankleMidpoint, skeleton.pelvis),
  };
}
