import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { BACK_RACK } from '../shared/holds.ts';
import { DEADLIFT_BOTTOM, HIP_HINGE, SQUAT_STANCE, STANDING } from '../shared/standing.ts';

const DEADLIFT_GRIP: HandPose = { floorPosition: [9.5, 25] };
const DEADLIFT_TOP: Pose = { ...STANDING, hands: { floorPosition: [12, 25] } };

export const BARBELL_DEMOS: Demo[] = [
  {
    slug: 'deadlift',
    durationSec: 3.6,
    cameraYawDeg: 34,
    posterTimeSec: 1.2,
    equipment: [{ type: 'barbell' }],
    keyframes: [
      [0, { ...DEADLIFT_BOTTOM, hands: DEADLIFT_GRIP }],
      [0.3, { ...DEADLIFT_BOTTOM, hands: DEADLIFT_GRIP }],
      [0.9, { ...HIP_HINGE, hands: DEADLIFT_GRIP }],
      [1.6, DEADLIFT_TOP],
      [2, DEADLIFT_TOP],
      [2.9, { ...HIP_HINGE, hands: DEADLIFT_GRIP }],
    ],
  },
  {
    slug: 'back-squat',
    durationSec: 3.2,
    cameraYawDeg: 52,
    posterTimeSec: 1.65,
    equipment: [{ type: 'barbell' }],
    keyframes: [
      [
        0,
        {
          pelvisPosition: [4, 92.1],
          pelvisPitchDeg: 8,
          neckFlexionDeg: -6,
          feet: SQUAT_STANCE,
          hands: BACK_RACK,
        },
      ],
      [
        0.2,
        {
          pelvisPosition: [4, 92.1],
          pelvisPitchDeg: 8,
          neckFlexionDeg: -6,
          feet: SQUAT_STANCE,
          hands: BACK_RACK,
        },
      ],
      [
        0.9,
        {
          pelvisPosition: [-16, 70],
          pelvisPitchDeg: 30,
          neckFlexionDeg: -14,
          feet: SQUAT_STANCE,
          hands: BACK_RACK,
        },
      ],
      [
        1.65,
        {
          pelvisPosition: [-21, 42],
          pelvisPitchDeg: 39,
          spineFlexionDeg: -4,
          neckFlexionDeg: -18,
          feet: SQUAT_STANCE,
          hands: BACK_RACK,
        },
      ],
      [
        2.45,
        {
          pelvisPosition: [-16, 70],
          pelvisPitchDeg: 30,
          neckFlexionDeg: -14,
          feet: SQUAT_STANCE,
          hands: BACK_RACK,
        },
      ],
    ],
  },
];
