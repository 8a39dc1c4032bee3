import type { Demo, Keyframe } from '../../demo.ts';
import type { Point, Pose } from '../../pose.ts';

function negateValue(value?: number): number | undefined {
  return value && -value;
}

function mirrorPoint(point?: Point): Point | undefined {
  return point && [point[0], point[1], -(point[2] ?? 0)];
}

/** Exchanges left and right. */
export function mirrorPose(pose: Pose): Pose {
  return {
    ...pose,
    pelvisPosition: mirrorPoint(pose.pelvisPosition),
    shoulderPosition: mirrorPoint(pose.shoulderPosition),
    ballPosition: mirrorPoint(pose.ballPosition),
    dumbbellPosition: mirrorPoint(pose.dumbbellPosition),
    pelvisYawDeg: negateValue(pose.pelvisYawDeg),
    pelvisRollDeg: negateValue(pose.pelvisRollDeg),
    pelvisTwistDeg: negateValue(pose.pelvisTwistDeg),
    spineLateralFlexionDeg: negateValue(pose.spineLateralFlexionDeg),
    spineRotationDeg: negateValue(pose.spineRotationDeg),
    neckLateralFlexionDeg: negateValue(pose.neckLateralFlexionDeg),
    neckRotationDeg: negateValue(pose.neckRotationDeg),
    leftFoot: pose.rightFoot,
    rightFoot: pose.leftFoot,
    leftHand: pose.rightHand,
    rightHand: pose.leftHand,
  };
}

/** Returns `keyframes` followed by their mirror image, which starts `durationSec` later. */
export function appendMirroredKeyframes(keyframes: Keyframe[], durationSec: number): Keyframe[] {
  return [
    ...keyframes,
    ...keyframes.map(([timeSec, pose]): Keyframe => [timeSec + durationSec, mirrorPose(pose)]),
  ];
}

/** Appends a mirrored repetition and doubles `durationSec`. `equipment` is not mirrored. */
export function alternateSides(demo: Demo): Demo {
  return {
    ...demo,
    durationSec: demo.durationSec * 2,
    keyframes: appendMirroredKeyframes(demo.keyframes, demo.durationSec),
  };
}
