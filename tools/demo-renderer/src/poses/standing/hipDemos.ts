import type { Demo, Keyframe } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createRepetition } from '../common/motions.ts';
import { SQUAT_STANCE } from '../common/standing.ts';
import { HANDS_ON_HIPS } from './arms.ts';
import { createCircles } from './createCircles.ts';
import { LEFT_LEG_STANCE, NARROW_STANDING } from './singleLegStance.ts';

const MID_SWING: Pose = {
  ...LEFT_LEG_STANCE,
  rightFoot: { hipAngles: [4, 4, 38], pitchDeg: -15 },
  hands: HANDS_ON_HIPS,
};
const SHIN_GRIP = { elbowSwivelDeg: 55, wristRotationDeg: 90, fingerExtension: 0.5 };

/** Returns one swing of 1.4 s, which peaks at `hipFlexionDeg`. */
function createLegSwing(startTimeSec: number, hipFlexionDeg: number): Keyframe[] {
  return [
    [startTimeSec, { ...MID_SWING, pelvisPitchDeg: 6, rightFoot: { hipAngles: [-30, 4, 24] } }],
    [startTimeSec + 0.3, MID_SWING],
    [
      startTimeSec + 0.7,
      { ...MID_SWING, pelvisPitchDeg: -3, rightFoot: { hipAngles: [hipFlexionDeg, 4, 6] } },
    ],
    [startTimeSec + 1.1, MID_SWING],
  ];
}

export const HIP_DEMOS: Demo[] = [
  {
    slug: 'hip-circle',
    cameraYawDeg: 65,
    ...createCircles({ circleCount: 1, circleDurationSec: 2.4 }, (cosine, sine) => ({
      pelvisPosition: [1 + 11 * cosine, 89, 12 * sine],
      pelvisPitchDeg: -11 * cosine,
      pelvisRollDeg: -12 * sine,
      neckFlexionDeg: 11 * cosine,
      neckLateralFlexionDeg: 12 * sine,
      feet: SQUAT_STANCE,
      hands: HANDS_ON_HIPS,
    })),
    posterTimeSec: 0.6,
  },
  {
    slug: 'leg-swing',
    durationSec: 4.2,
    cameraYawDeg: 20,
    posterTimeSec: 3.5,
    keyframes: [...createLegSwing(0, 45), ...createLegSwing(1.4, 58), ...createLegSwing(2.8, 72)],
  },
  alternateSides({
    slug: 'knee-hug',
    cameraYawDeg: 32,
    ...createRepetition(
      [
        [0, NARROW_STANDING],
        [
          0.55,
          {
            ...LEFT_LEG_STANCE,
            rightFoot: { worldPosition: [27, 42, 6], pitchDeg: 22 },
            hands: { ...SHIN_GRIP, chestOffset: [38, -38, 20] },
          },
        ],
        [
          1,
          {
            ...LEFT_LEG_STANCE,
            pelvisPitchDeg: -4,
            spineFlexionDeg: 4,
            rightFoot: { worldPosition: [26, 67, 4], pitchDeg: 30 },
            leftHand: { ...SHIN_GRIP, chestOffset: [38, -28, -5] },
            rightHand: { ...SHIN_GRIP, chestOffset: [38, -28, 13] },
          },
        ],
      ],
      0.5,
    ),
  }),
];
