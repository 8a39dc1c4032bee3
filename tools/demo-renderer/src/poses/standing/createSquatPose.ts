import type { Point, Pose } from '../../pose.ts';
import { SQUAT_STANCE } from '../common/standing.ts';
import { createStraightArm } from './arms.ts';

/** Returns a squat with horizontal arms and a forward gaze. */
export function createSquatPose(pelvisPosition: Point, pelvisPitchDeg: number): Pose {
  return {
    pelvisPosition,
    pelvisPitchDeg,
    neckFlexionDeg: -pelvisPitchDeg / 2,
    feet: SQUAT_STANCE,
    hands: createStraightArm(90 + pelvisPitchDeg),
  };
}
