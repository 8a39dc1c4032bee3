import type { Demo } from '../../demo.ts';
import type { FootPose } from '../../pose.ts';
import { alternateSides } from '../shared/mirror.ts';
import { ARMS_DOWN, SQUAT_STANCE, STANDING } from '../shared/standing.ts';

const LUNGE_FOOT: FootPose = { worldPosition: [-88, 0, 11], pitchDeg: 55 };

export const LEG_DEMOS: Demo[] = [
  {
    slug: 'air-squat',
    durationSec: 2.8,
    cameraYawDeg: 20,
    posterTimeSec: 1.4,
    keyframes: [
      [0, { pelvisPosition: [1, 92.2], feet: SQUAT_STANCE, hands: ARMS_DOWN }],
      [0.2, { pelvisPosition: [1, 92.2], feet: SQUAT_STANCE, hands: ARMS_DOWN }],
      [
        0.8,
        {
          pelvisPosition: [-17, 70],
          pelvisPitchDeg: 28,
          neckFlexionDeg: -14,
          feet: SQUAT_STANCE,
          hands: { shoulderAngles: [85, 4, 10], fingerExtension: 1 },
        },
      ],
      [
        1.45,
        {
          pelvisPosition: [-21, 40],
          pelvisPitchDeg: 38,
          spineFlexionDeg: -6,
          neckFlexionDeg: -22,
          feet: SQUAT_STANCE,
          hands: { shoulderAngles: [126, 0, 6], fingerExtension: 1 },
        },
      ],
      [
        2.15,
        {
          pelvisPosition: [-17, 70],
          pelvisPitchDeg: 28,
          neckFlexionDeg: -14,
          feet: SQUAT_STANCE,
          hands: { shoulderAngles: [85, 4, 10], fingerExtension: 1 },
        },
      ],
    ],
  },
  alternateSides({
    slug: 'reverse-lunge',
    durationSec: 2.8,
    cameraYawDeg: 20,
    posterTimeSec: 1.35,
    keyframes: [
      [0, STANDING],
      [
        0.4,
        {
          ...STANDING,
          pelvisPosition: [-10, 88],
          pelvisPitchDeg: 9,
          rightFoot: { worldPosition: [-42, 7, 11], pitchDeg: 35 },
        },
      ],
      [
        0.75,
        {
          ...STANDING,
          pelvisPosition: [-28, 77],
          pelvisPitchDeg: 10,
          rightFoot: LUNGE_FOOT,
          rightHand: { shoulderAngles: [35, 5, 60] },
          leftHand: { shoulderAngles: [9, 80, 45] },
        },
      ],
      [
        1.35,
        {
          ...STANDING,
          pelvisPosition: [-36, 51],
          pelvisPitchDeg: 8,
          rightFoot: { ...LUNGE_FOOT, pitchDeg: 72 },
          rightHand: { shoulderAngles: [75, -5, 95] },
          leftHand: { shoulderAngles: [10, 100, 75] },
        },
      ],
      [
        1.95,
        {
          ...STANDING,
          pelvisPosition: [-26, 77],
          pelvisPitchDeg: 12,
          rightFoot: LUNGE_FOOT,
          rightHand: { shoulderAngles: [35, 5, 60] },
          leftHand: { shoulderAngles: [9, 80, 45] },
        },
      ],
      [
        2.3,
        {
          ...STANDING,
          pelvisPosition: [-8, 88],
          pelvisPitchDeg: 9,
          rightFoot: { worldPosition: [-42, 7, 11], pitchDeg: 35 },
        },
      ],
      [2.65, STANDING],
    ],
  }),
  alternateSides({
    slug: 'lateral-lunge',
    durationSec: 2.2,
    cameraYawDeg: 72,
    posterTimeSec: 1.1,
    keyframes: [
      [
        0,
        {
          pelvisPosition: [0, 82.8],
          feet: { worldPosition: [0, 0, 48], yawDeg: 15, kneeSwivelDeg: 35 },
          hands: { chestOffset: [26, -8, 4], elbowSwivelDeg: 15 },
        },
      ],
      [
        1.1,
        {
          pelvisPosition: [-22, 55, 27],
          pelvisPitchDeg: 36,
          neckFlexionDeg: -20,
          feet: { worldPosition: [0, 0, 48], yawDeg: 15, kneeSwivelDeg: 25 },
          hands: { chestOffset: [26, -2, 4], elbowSwivelDeg: 15 },
        },
      ],
    ],
  }),
];
