import type { Demo } from '../../demo.ts';
import { createRepetition } from '../common/motions.ts';
import { HIP_HINGE, HIP_STANCE, STANDING } from '../common/standing.ts';
import { ARMS_CROSSED, HANDS_ON_HIPS, createStraightArm } from './arms.ts';
import { LEFT_LEG_STANCE } from './singleLegStance.ts';

export const LEG_DEMOS: Demo[] = [
  {
    slug: 'calf-raise',
    cameraYawDeg: 8,
    ...createRepetition(
      [
        [0, { legPitchDeg: 2, feet: HIP_STANCE, hands: HANDS_ON_HIPS }],
        [0.9, { legPitchDeg: 3, feet: { ...HIP_STANCE, pitchDeg: 44 }, hands: HANDS_ON_HIPS }],
      ],
      0.4,
    ),
  },
  {
    slug: 'good-morning',
    cameraYawDeg: 18,
    ...createRepetition([
      [0, { ...STANDING, ...ARMS_CROSSED, pelvisPosition: [1, 92.2] }],
      [1.4, { ...HIP_HINGE, ...ARMS_CROSSED, pelvisPosition: [-21, 88], pelvisPitchDeg: 72 }],
    ]),
  },
  {
    slug: 'single-leg-deadlift',
    cameraYawDeg: 15,
    ...createRepetition([
      [
        0,
        { ...LEFT_LEG_STANCE, rightFoot: { hipAngles: [-16, 0, 62] }, hands: createStraightArm(8) },
      ],
      [
        0.7,
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-6, 90.8, -6],
          pelvisPitchDeg: 40,
          rightFoot: { hipAngles: [-6, 0, 24] },
          hands: createStraightArm(42),
        },
      ],
      [
        1.5,
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-11, 90, -6],
          pelvisPitchDeg: 80,
          neckFlexionDeg: -6,
          rightFoot: { hipAngles: [-2, 0, 4] },
          hands: createStraightArm(80),
        },
      ],
    ]),
  },
];
