import type { Demo } from '../../demo.ts';
import type { FootPose, HandPose } from '../../pose.ts';
import { KETTLEBELL_OVERHEAD, KETTLEBELL_RACK } from '../shared/holds.ts';
import { STANDING } from '../shared/standing.ts';

const PRESS_MIDDLE: HandPose = {
  ...KETTLEBELL_OVERHEAD,
  chestOffset: [17, 32, 28],
  wristRotationDeg: 50,
};
const SWING_STANCE: FootPose = { worldPosition: [0, 0, 25], yawDeg: 15, kneeSwivelDeg: 26 };

export const KETTLEBELL_DEMOS: Demo[] = [
  {
    slug: 'kettlebell-swing',
    durationSec: 1.8,
    cameraYawDeg: 30,
    posterTimeSec: 0.8,
    equipment: [{ type: 'kettlebell', hold: 'both' }],
    keyframes: [
      [
        0,
        {
          pelvisPosition: [-26, 79],
          pelvisPitchDeg: 68,
          neckFlexionDeg: -25,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [36, -23, 3], loadTiltDeg: -22 },
        },
      ],
      [
        0.28,
        {
          pelvisPosition: [-13, 86],
          pelvisPitchDeg: 36,
          neckFlexionDeg: -15,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [32, -26, 3], loadTiltDeg: -10 },
        },
      ],
      [
        0.5,
        {
          pelvisPosition: [1, 91.3],
          pelvisPitchDeg: -2,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [50, -17.5, 3] },
        },
      ],
      [
        0.9,
        {
          pelvisPosition: [1, 91.3],
          pelvisPitchDeg: -4,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [86, -13.3, 8], loadTiltDeg: 4 },
        },
      ],
      [
        1.3,
        {
          pelvisPosition: [1, 91.3],
          pelvisPitchDeg: 0,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [44, -19.5, 3] },
        },
      ],
      [
        1.52,
        {
          pelvisPosition: [-13, 86],
          pelvisPitchDeg: 36,
          neckFlexionDeg: -15,
          feet: SWING_STANCE,
          hands: { shoulderAngles: [32, -26, 3] },
        },
      ],
    ],
  },
  {
    slug: 'kettlebell-strict-press',
    durationSec: 3,
    cameraYawDeg: 40,
    posterTimeSec: 1.3,
    equipment: [{ type: 'kettlebell', hold: 'right' }],
    keyframes: [
      [0, { ...STANDING, rightHand: KETTLEBELL_RACK }],
      [0.2, { ...STANDING, rightHand: KETTLEBELL_RACK }],
      [0.75, { ...STANDING, rightHand: PRESS_MIDDLE }],
      [1.3, { ...STANDING, rightHand: KETTLEBELL_OVERHEAD }],
      [1.6, { ...STANDING, rightHand: KETTLEBELL_OVERHEAD }],
      [2.3, { ...STANDING, rightHand: PRESS_MIDDLE }],
    ],
  },
];
