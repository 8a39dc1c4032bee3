import { MathUtils, type Quaternion, Vector3 } from 'three';
import type { HandPose } from '../pose.ts';
import { type ContactChannels, findActiveContact } from './contacts.ts';
import { extendWrist } from './extendWrist.ts';
import { type Arm, BONE_LENGTHS_CM, type Trunk } from './skeleton.ts';
import { calculateReachCm, solveLimb } from './solveLimb.ts';
import {
  RIGHT,
  UP,
  composeRotation,
  convertToLocal,
  convertToWorld,
  createAlignedRotation,
  createVector,
  calculateAngleDeg,
  calculateDirection,
  mirrorVector,
  offsetPoint,
  sumWeightedVectors,
} from './transforms.ts';

/** The interpolated form of a `HandPose`. */
export type ArmChannels = ContactChannels & {
  worldWeight: number;
  worldTarget: Vector3;
  floorWeight: number;
  chestWeight: number;
  chestTarget: Vector3;
  shoulderAnglesWeight: number;
  elevationDeg: number;
  planeDeg: number;
  elbowFlexionDeg: number;
  swivelDeg: number;
  palmContact: number;
  palmYawDeg: number;
  palmPitchDeg: number;
  fingerExtension: number;
  wristRotationDeg: number;
  wristExtensionDeg: number;
  gripWeight: number;
  loadTiltDeg: number;
  gravityAlignment: number;
  shoulderElevationCm: number;
  shoulderProtractionCm: number;
};

const ELBOW_CONTACT_HEIGHT_CM = 4.2;
const WRIST_CONTACT_HEIGHT_CM = 3;

function getWorldTarget(hand: HandPose): Vector3 {
  if ('worldPosition' in hand) {
    return createVector(hand.worldPosition);
  }
  if ('floorPosition' in hand) {
    return new Vector3(hand.floorPosition[0], 0, hand.floorPosition[1]);
  }
  if ('elbowPosition' in hand) {
    const [x, z] = hand.elbowPosition;
    return new Vector3(x + BONE_LENGTHS_CM.forearm, WRIST_CONTACT_HEIGHT_CM, z);
  }
  return new Vector3();
}

export function createArmChannels(hand: HandPose, sideSign: number): ArmChannels {
  const [elevationDeg, planeDeg, elbowFlexionDeg] =
    'shoulderAngles' in hand ? hand.shoulderAngles : [0, 0, 0];
  const [elbowX, elbowZ] = 'elbowPosition' in hand ? hand.elbowPosition : [0, 0];
  return {
    worldWeight: Number('worldPosition' in hand || 'elbowPosition' in hand),
    worldTarget: mirrorVector(getWorldTarget(hand), sideSign),
    floorWeight: Number('floorPosition' in hand),
    chestWeight: Number('chestOffset' in hand),
    chestTarget: 'chestOffset' in hand ? createVector(hand.chestOffset) : new Vector3(),
    shoulderAnglesWeight: Number('shoulderAngles' in hand),
    elevationDeg,
    planeDeg,
    elbowFlexionDeg,
    contactWeight: Number('elbowPosition' in hand),
    contact: new Vector3(elbowX, ELBOW_CONTACT_HEIGHT_CM, elbowZ * sideSign),
    swivelDeg: hand.elbowSwivelDeg ?? 0,
    palmContact: hand.palmContact ?? Number('elbowPosition' in hand),
    palmYawDeg: hand.palmYawDeg ?? 0,
    palmPitchDeg: hand.palmPitchDeg ?? 0,
    fingerExtension: hand.fingerExtension ?? 0,
    wristRotationDeg: hand.wristRotationDeg ?? 0,
    wristExtensionDeg: hand.wristExtensionDeg ?? 0,
    gripWeight: hand.gripWeight ?? 0,
    loadTiltDeg: hand.loadTiltDeg ?? 0,
    gravityAlignment: hand.gravityAlignment ?? 0,
    shoulderElevationCm: hand.shoulderElevationCm ?? 0,
    shoulderProtractionCm: hand.shoulderProtractionCm ?? 0,
  };
}

function blendTargets(
  channels: ArmChannels,
  trunk: Trunk,
  shoulder: Vector3,
  lowerLengthCm: number,
  sideSign: number,
): Vector3 {
  const { worldTarget } = channels;
  const shoulderRotation = composeRotation(
    [UP, -channels.planeDeg],
    [RIGHT, channels.elevationDeg],
  );
  const reachCm = calculateReachCm(
    BONE_LENGTHS_CM.upperArm,
    lowerLengthCm,
    channels.elbowFlexionDeg,
  );
  const gripOffset = new Vector3(0, -reachCm, 0).applyQuaternion(shoulderRotation);
  const angleTarget = convertToWorld(gripOffset, trunk.chestRotation, sideSign).add(shoulder);
  const chestOffset = convertToWorld(channels.chestTarget, trunk.chestRotation, sideSign);
  const straightReach = BONE_LENGTHS_CM.upperArm + lowerLengthCm - 0.01;
  const horizontalReach = Math.hypot(worldTarget.x - shoulder.x, worldTarget.z - shoulder.z);
  const verticalReach = Math.sqrt(Math.max(0, straightReach ** 2 - horizontalReach ** 2));
  return sumWeightedVectors(
    [worldTarget, channels.worldWeight],
    [worldTarget.clone().setY(shoulder.y - verticalReach), channels.floorWeight],
    [chestOffset.add(trunk.chest), channels.chestWeight],
    [angleTarget, channels.shoulderAnglesWeight],
  );
}

/** At `twistDeg` 0 the thumb points inward, or forward when the fingers point outward. */
function calculateFreeHandRotation(
  fingerDirection: Vector3,
  { chestRotation }: Trunk,
  twistDeg: number,
): Quaternion {
  const lateralComponent = convertToLocal(fingerDirection, chestRotation).z;
  const knuckleAxis = convertToWorld(new Vector3(-lateralComponent, 0, 1), chestRotation);
  return createAlignedRotation(fingerDirection, knuckleAxis).multiply(
    composeRotation([UP, twistDeg]),
  );
}

export function solveArm(channels: ArmChannels, trunk: Trunk, sideSign: number): Arm {
  const { upperArm, forearm, grip, shoulderOffset } = BONE_LENGTHS_CM;
  const { palmContact, wristExtensionDeg } = channels;
  const shoulder = offsetPoint(trunk.chest, trunk.chestRotation, [
    channels.shoulderProtractionCm,
    channels.shoulderElevationCm,
    sideSign * shoulderOffset,
  ]);
  const gripLengthCm = grip * (1 - palmContact);
  const lowerLengthCm = calculateReachCm(forearm, gripLengthCm, wristExtensionDeg);
  const limb = solveLimb({
    root: shoulder,
    target: blendTargets(channels, trunk, shoulder, lowerLengthCm, sideSign),
    upperLengthCm: upperArm,
    lowerLengthCm,
    parentRotation: trunk.chestRotation,
    sideSign,
    bendSign: -1,
    swivelDeg: channels.swivelDeg,
    contact: findActiveContact(channels),
  });
  const arm = extendWrist(limb, gripLengthCm, wristExtensionDeg);
  const wristRotation = composeRotation([RIGHT, wristExtensionDeg]).premultiply(arm.lowerRotation);
  const freeRotation = calculateFreeHandRotation(
    convertToWorld(UP, wristRotation).negate(),
    trunk,
    sideSign * channels.wristRotationDeg,
  );
  const contactRotation = composeRotation(
    [UP, -sideSign * channels.palmYawDeg],
    [RIGHT, channels.palmPitchDeg - 90],
  );
  return {
    ...arm,
    palmContact,
    fingerExtension: Math.max(channels.fingerExtension, palmContact),
    handRotation: freeRotation.slerp(contactRotation, palmContact),
    gripWeight: channels.gripWeight,
    loadTiltDeg: channels.loadTiltDeg,
    gravityAlignment: channels.gravityAlignment,
  };
}

/** Fills the target modes that a keyframe does not use from the solved `arm`, so modes can blend. */
export function completeArmChannels(
  channels: ArmChannels,
  arm: Arm,
  trunk: Trunk,
  sideSign: number,
): ArmChannels {
  const completed = { ...channels, swivelDeg: arm.swivelDeg };
  if (!channels.contactWeight) {
    completed.contact = arm.middle;
  }
  if (!channels.worldWeight) {
    completed.worldTarget = arm.end;
  }
  if (!channels.chestWeight) {
    const chestOffset = arm.end.clone().sub(trunk.chest);
    completed.chestTarget = convertToLocal(chestOffset, trunk.chestRotation, sideSign);
  }
  if (!channels.shoulderAnglesWeight) {
    const direction = convertToLocal(
      calculateDirection(arm.root, arm.end),
      trunk.chestRotation,
      sideSign,
    );
    completed.elevationDeg = 180 - MathUtils.radToDeg(direction.angleTo(UP));
    completed.planeDeg = calculateAngleDeg(direction.z, direction.x);
    completed.elbowFlexionDeg = arm.flexionDeg;
  }
  return completed;
}
