import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { mirrorPose } from './mirror.ts';

type WalkingMotion = Pick<Demo, 'durationSec' | 'hasSlidingContact' | 'keyframes'>;

const HEEL_STRIKE: Pose = {
  pelvisPosition: [0, 89.3],
  rightFoot: { worldPosition: [26, 0, 9], pitchDeg: -14 },
  leftFoot: { worldPosition: [-26, 0, 9], pitchDeg: 22 },
};
const MID_STANCE: Pose = {
  pelvisPosition: [0, 92.2],
  rightFoot: { worldPosition: [0, 0, 9] },
  leftFoot: { worldPosition: [-8, 5, 9], pitchDeg: 25 },
};

/** Returns two steps in place, with the hands and trunk angles of `upperBody`. */
export function createWalkingMotion(upperBody: Pose): WalkingMotion {
  const legPoses = [HEEL_STRIKE, MID_STANCE, mirrorPose(HEEL_STRIKE), mirrorPose(MID_STANCE)];
  return {
    durationSec: 1.2,
    hasSlidingContact: true,
    keyframes: legPoses.map((legPose, index) => [index * 0.3, { ...legPose, ...upperBody }]),
  };
}
