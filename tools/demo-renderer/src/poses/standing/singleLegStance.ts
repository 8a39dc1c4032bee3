import type { Pose } from '../../pose.ts';
import { STANDING } from '../common/standing.ts';

export const NARROW_STANDING: Pose = { ...STANDING, feet: { worldPosition: [0, 0, 8], yawDeg: 4 } };

/** The pelvis is over the left foot, so the right foot can leave the floor. */
export const LEFT_LEG_STANCE: Pose = { ...NARROW_STANDING, pelvisPosition: [1, 92.4, -6] };
