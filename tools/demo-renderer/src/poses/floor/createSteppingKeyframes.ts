import type { Keyframe } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';

export type FootPlacement = [x: number, y: number, pitchDeg: number];

/** A position on straight arms, with the shoulders above the midpoint of the hands. */
export type Stance = [
  pelvisPitchDeg: number,
  leftHandX: number,
  rightHandX: number,
  leftFoot: FootPlacement,
  rightFoot: FootPlacement,
];

const ARM_LENGTH_CM = 55.8;
const WRIST_HEIGHT_CM = 3;
const STEP_CLEARANCE_CM = 6;

function calculateMean(first: number, second: number): number {
  return (first + second) / 2;
}

function createMidStepHand(startX: number, endX: number): HandPose {
  const isPlanted = startX === endX;
  const y = WRIST_HEIGHT_CM + (isPlanted ? 0 : STEP_CLEARANCE_CM);
  return { worldPosition: [calculateMean(startX, endX), y, 22], palmContact: isPlanted ? 1 : 0.9 };
}

/** A foot that changes height is climbing a wall at -x, so its clearance is along +x. */
function createMidStepFoot(
  [startX, startY, startPitchDeg]: FootPlacement,
  [endX, endY, endPitchDeg]: FootPlacement,
): FootPose {
  const isClimbing = startY !== endY;
  const isStepping = startX !== endX && !isClimbing;
  const isLeavingWall = isClimbing && startY > 0;
  return {
    worldPosition: [
      calculateMean(startX, endX) + (isLeavingWall ? STEP_CLEARANCE_CM : 0),
      calculateMean(startY, endY) + (isStepping ? STEP_CLEARANCE_CM : 0),
      10,
    ],
    pitchDeg: calculateMean(startPitchDeg, endPitchDeg),
  };
}

/** Returns the pose halfway from `start` to `end`, with each limb that moves lifted. */
function createMidStepPose(start: Stance, end: Stance): Pose {
  const [startPitchDeg, startLeftX, startRightX, startLeftFoot, startRightFoot] = start;
  const [endPitchDeg, endLeftX, endRightX, endLeftFoot, endRightFoot] = end;
  const leftX = calculateMean(startLeftX, endLeftX);
  const shoulderX = calculateMean(leftX, calculateMean(startRightX, endRightX));
  const shoulderY = WRIST_HEIGHT_CM + Math.sqrt(ARM_LENGTH_CM ** 2 - (leftX - shoulderX) ** 2);
  return {
    shoulderPosition: [shoulderX, shoulderY],
    pelvisPitchDeg: calculateMean(startPitchDeg, endPitchDeg),
    leftHand: createMidStepHand(startLeftX, endLeftX),
    rightHand: createMidStepHand(startRightX, endRightX),
    leftFoot: createMidStepFoot(startLeftFoot, endLeftFoot),
    rightFoot: createMidStepFoot(startRightFoot, endRightFoot),
  };
}

export function createStancePose(stance: Stance): Pose {
  return createMidStepPose(stance, stance);
}

/** Returns a keyframe for each of `stances`, `stepSec` apart, and one in the middle of each step. */
export function createSteppingKeyframes(
  stances: Stance[],
  { startSec, stepSec }: { startSec: number; stepSec: number },
): Keyframe[] {
  return stances
    .flatMap((stance, index) => {
      const nextStance = stances[index + 1];
      const pose = createStancePose(stance);
      return nextStance ? [pose, createMidStepPose(stance, nextStance)] : [pose];
    })
    .map((pose, index) => [startSec + (index * stepSec) / 2, pose]);
}
