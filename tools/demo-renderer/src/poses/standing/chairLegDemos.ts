import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { SUPINE } from '../common/lying.ts';
import { alternateSides } from '../common/mirror.ts';
import { createRepetition } from '../common/motions.ts';
import { ARMS_DOWN, HIP_STANCE, SQUAT_TOP, STANDING } from '../common/standing.ts';
import { HANDS_ON_HIPS, createArmSwing } from './arms.ts';
import { createSquatPose } from './createSquatPose.ts';

const SOLE_ON_SEAT: FootPose = { worldPosition: [41, 44, 10], surfaceHeightCm: 44, yawDeg: 4 };
const INSTEP_ON_SEAT: FootPose = {
  worldPosition: [-95, 46, 8.5],
  surfaceHeightCm: 44,
  pitchDeg: 162,
};
const HEELS_ON_SEAT: Pose = {
  ...SUPINE,
  feet: { worldPosition: [52, 44, 11], surfaceHeightCm: 44, pitchDeg: -55 },
};

export const CHAIR_LEG_DEMOS: Demo[] = [
  {
    slug: 'chair-squat',
    cameraYawDeg: 20,
    equipment: [{ type: 'chair', floorPosition: [-41, 0] }],
    ...createRepetition([
      [0, { ...SQUAT_TOP, hands: ARMS_DOWN }],
      [1.3, createSquatPose([-27, 54], 38)],
    ]),
  },
  alternateSides({
    slug: 'chair-step-up',
    cameraYawDeg: -14,
    equipment: [
      { type: 'chair', floorPosition: [52, 0], yawDeg: 180 },
      { type: 'wall', floorPosition: [74, 0], heightCm: 230, widthCm: 80 },
    ],
    ...createRepetition([
      [0, STANDING],
      [0.42, { ...STANDING, rightFoot: { worldPosition: [13, 49, 10], pitchDeg: 12 } }],
      [
        0.7,
        {
          ...STANDING,
          ...createArmSwing(-20),
          pelvisPosition: [10, 91.5],
          pelvisPitchDeg: 16,
          rightFoot: SOLE_ON_SEAT,
        },
      ],
      [
        1.1,
        {
          ...createArmSwing(-10),
          pelvisPosition: [26, 112, 4],
          pelvisPitchDeg: 22,
          leftFoot: { worldPosition: [3, 20, 10], pitchDeg: 25 },
          rightFoot: SOLE_ON_SEAT,
        },
      ],
      [
        1.48,
        {
          ...STANDING,
          pelvisPosition: [38, 134, 4],
          pelvisPitchDeg: 7,
          leftFoot: { worldPosition: [13, 49, 10], pitchDeg: 22 },
          rightFoot: SOLE_ON_SEAT,
        },
      ],
      [1.75, { ...STANDING, pelvisPosition: [42, 136.8], feet: SOLE_ON_SEAT }],
    ]),
    posterTimeSec: 0.7,
  }),
  {
    slug: 'bulgarian-split-squat',
    cameraYawDeg: 15,
    equipment: [{ type: 'chair', floorPosition: [-94, 0] }],
    ...createRepetition([
      [
        0,
        {
          pelvisPosition: [-19, 89.5],
          pelvisPitchDeg: 10,
          leftFoot: HIP_STANCE,
          rightFoot: INSTEP_ON_SEAT,
          hands: HANDS_ON_HIPS,
        },
      ],
      [
        1.3,
        {
          pelvisPosition: [-30, 52],
          pelvisPitchDeg: 19,
          neckFlexionDeg: -10,
          leftFoot: HIP_STANCE,
          rightFoot: INSTEP_ON_SEAT,
          hands: HANDS_ON_HIPS,
        },
      ],
    ]),
  },
  {
    slug: 'feet-elevated-glute-bridge',
    cameraYawDeg: -12,
    equipment: [{ type: 'chair', floorPosition: [62, 0], yawDeg: 180 }],
    ...createRepetition(
      [
        [0, HEELS_ON_SEAT],
        [1.1, { ...HEELS_ON_SEAT, pelvisPitchDeg: -134, neckFlexionDeg: 58 }],
      ],
      0.5,
    ),
  },
];
