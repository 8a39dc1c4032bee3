import type { Demo } from '../../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../../pose.ts';
import { BACK_RACK } from '../../common/holds.ts';
import { createEvenRepetition } from '../../common/motions.ts';
import {
  DEADLIFT_BOTTOM,
  HIP_HINGE,
  SQUAT_BOTTOM,
  SQUAT_MIDDLE,
  SQUAT_TOP,
  STANDING,
} from '../../common/standing.ts';
import { createReverseLungeMotion } from '../motions/legMotions.ts';
import { ROMANIAN_BOTTOM, ROMANIAN_MIDDLE, ROMANIAN_TOP } from '../motions/liftingPoses.ts';
import {
  BARBELL,
  FRONT_RACK,
  HIGH_FRONT_RACK,
  PRESS_LOCKOUT,
  PRESS_MIDDLE,
  createSnatchLockout,
} from './barbellPoses.ts';

const DEADLIFT_GRIP: HandPose = { floorPosition: [9.5, 25] };
const HIP_THRUST_FEET: FootPose = { worldPosition: [39, 0, 15], yawDeg: 8 };
const FRONT_SQUAT_TOP: Pose = { ...SQUAT_TOP, pelvisPitchDeg: -2, hands: FRONT_RACK };
const FRONT_SQUAT_MIDDLE: Pose = { ...SQUAT_MIDDLE, spineFlexionDeg: -8, hands: HIGH_FRONT_RACK };
const FRONT_SQUAT_BOTTOM: Pose = { ...SQUAT_BOTTOM, pelvisPitchDeg: 25, hands: HIGH_FRONT_RACK };
const THRUSTER_MIDDLE: Pose = { ...PRESS_MIDDLE, ...SQUAT_TOP };
const THRUSTER_LOCKOUT: Pose = { ...PRESS_LOCKOUT, ...SQUAT_TOP };

export const BARBELL_LEG_DEMOS: Demo[] = [
  {
    slug: 'back-squat',
    cameraYawDeg: 52,
    equipment: BARBELL,
    ...createEvenRepetition(
      [
        {
          ...SQUAT_TOP,
          pelvisPosition: [4, 92.1],
          pelvisPitchDeg: 8,
          neckFlexionDeg: -6,
          hands: BACK_RACK,
        },
        { ...SQUAT_MIDDLE, pelvisPitchDeg: 30, hands: BACK_RACK },
        {
          ...SQUAT_BOTTOM,
          pelvisPosition: [-19, 38],
          pelvisPitchDeg: 37,
          spineFlexionDeg: -3,
          hands: BACK_RACK,
        },
      ],
      3.2,
    ),
  },
  {
    slug: 'front-squat',
    cameraYawDeg: 50,
    equipment: BARBELL,
    ...createEvenRepetition([FRONT_SQUAT_TOP, FRONT_SQUAT_MIDDLE, FRONT_SQUAT_BOTTOM], 3.2),
  },
  {
    slug: 'overhead-squat',
    cameraYawDeg: 42,
    equipment: BARBELL,
    ...createEvenRepetition(
      [
        { ...SQUAT_TOP, pelvisPitchDeg: 3, hands: createSnatchLockout(0) },
        { ...SQUAT_MIDDLE, spineFlexionDeg: -2, hands: createSnatchLockout(15) },
        { ...SQUAT_BOTTOM, hands: createSnatchLockout(19) },
      ],
      3.4,
    ),
  },
  {
    slug: 'thruster',
    durationSec: 2.9,
    cameraYawDeg: 50,
    posterTimeSec: 1.77,
    equipment: BARBELL,
    keyframes: [
      [0, FRONT_SQUAT_TOP],
      [0.4, FRONT_SQUAT_MIDDLE],
      [0.85, FRONT_SQUAT_BOTTOM],
      [1.2, FRONT_SQUAT_MIDDLE],
      [1.45, FRONT_SQUAT_TOP],
      [1.66, THRUSTER_MIDDLE],
      [1.95, THRUSTER_LOCKOUT],
      [2.25, THRUSTER_LOCKOUT],
      [2.6, THRUSTER_MIDDLE],
    ],
  },
  {
    slug: 'barbell-reverse-lunge',
    cameraYawDeg: 44,
    equipment: BARBELL,
    ...createReverseLungeMotion({ pelvisPitchDeg: 10, neckFlexionDeg: -8, hands: BACK_RACK }),
  },
  {
    slug: 'deadlift',
    cameraYawDeg: 42,
    equipment: BARBELL,
    ...createEvenRepetition(
      [
        { ...DEADLIFT_BOTTOM, hands: DEADLIFT_GRIP },
        { ...HIP_HINGE, hands: DEADLIFT_GRIP },
        { ...STANDING, hands: { floorPosition: [12, 25] } },
      ],
      3.4,
    ),
    posterTimeSec: 0,
  },
  {
    slug: 'romanian-deadlift',
    cameraYawDeg: 40,
    equipment: BARBELL,
    ...createEvenRepetition(
      [
        { ...ROMANIAN_TOP, hands: { floorPosition: [12.5, 25] } },
        { ...ROMANIAN_MIDDLE, hands: { floorPosition: [7, 25] } },
        { ...ROMANIAN_BOTTOM, hands: { floorPosition: [6, 25] } },
      ],
      3.4,
    ),
  },
  {
    slug: 'barbell-hip-thrust',
    cameraYawDeg: 56,
    cameraPitchDeg: 22,
    equipment: [...BARBELL, { type: 'bench', floorPosition: [-62, 0], yawDeg: 90 }],
    ...createEvenRepetition([
      {
        shoulderPosition: [-45.2, 56.6],
        pelvisPitchDeg: -50,
        neckFlexionDeg: 20,
        feet: HIP_THRUST_FEET,
        hands: { chestOffset: [12, -41, 32], elbowSwivelDeg: 70 },
      },
      {
        shoulderPosition: [-49.8, 56.6],
        pelvisPitchDeg: -70,
        neckFlexionDeg: 28,
        feet: HIP_THRUST_FEET,
        hands: { chestOffset: [12, -45, 32], elbowSwivelDeg: 70 },
      },
      {
        shoulderPosition: [-54, 54.8],
        pelvisPitchDeg: -89,
        neckFlexionDeg: 38,
        feet: HIP_THRUST_FEET,
        hands: { chestOffset: [12, -49, 32], elbowSwivelDeg: 70 },
      },
    ]),
  },
];
