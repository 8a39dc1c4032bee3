import type { Demo, Keyframe } from '../../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../../pose.ts';
import { DEADLIFT_BOTTOM, HIP_HINGE, HIP_STANCE, STANDING } from '../../common/standing.ts';
import {
  HANG_POSITION,
  PARTIAL_SQUAT,
  SUMO_STANCE,
  SUMO_TOP,
  TRIPLE_EXTENSION,
} from '../motions/liftingPoses.ts';
import {
  BARBELL,
  CLEAN_GRIP_Z_CM,
  HIGH_FRONT_RACK,
  RACK_STAND,
  createSnatchLockout,
} from './barbellPoses.ts';
import { listJerkKeyframes } from './listJerkKeyframes.ts';

const SNATCH_GRIP_Z_CM = 42;
const SUMO_GRIP_Z_CM = 11;

const CLEAN_HANG: Pose = { ...HANG_POSITION, hands: { floorPosition: [9, CLEAN_GRIP_Z_CM] } };
const CLEAN_AT_THIGHS: Pose = {
  ...STANDING,
  hands: { floorPosition: [12.5, CLEAN_GRIP_Z_CM], elbowSwivelDeg: 60 },
};
const CLEAN_HIGH_PULL: HandPose = {
  chestOffset: [16, -24, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: 80,
  shoulderElevationCm: 2,
};
const CLEAN_TURNOVER: HandPose = {
  chestOffset: [18, -3, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: 30,
  wristExtensionDeg: 35,
};
const POWER_CATCH: Pose = { ...PARTIAL_SQUAT, hands: HIGH_FRONT_RACK };
const SNATCH_CATCH: Pose = { ...PARTIAL_SQUAT, pelvisPitchDeg: 18, hands: createSnatchLockout(14) };
const SNATCH_STAND: Pose = { ...STANDING, pelvisPitchDeg: 2, hands: createSnatchLockout(0) };
const SNATCH_HIGH_PULL: HandPose = {
  chestOffset: [17, -14, SNATCH_GRIP_Z_CM],
  elbowSwivelDeg: 105,
  shoulderElevationCm: 2,
};
const SNATCH_TURNOVER: HandPose = { chestOffset: [17, 25, SNATCH_GRIP_Z_CM], elbowSwivelDeg: 55 };

/** Returns the pull from the middle of the thighs at `startSec` to full extension 0.15 s later. */
function listSecondPullKeyframes(gripZCm: number, startSec: number): Keyframe[] {
  return [
    [
      startSec,
      {
        ...STANDING,
        pelvisPosition: [-6, 87],
        pelvisPitchDeg: 10,
        hands: { floorPosition: [11.5, gripZCm], elbowSwivelDeg: 50 },
      },
    ],
    [
      startSec + 0.15,
      {
        ...TRIPLE_EXTENSION,
        hands: { floorPosition: [14.5, gripZCm], elbowSwivelDeg: 75, shoulderElevationCm: 4 },
      },
    ],
  ];
}

/** Returns the pull from the floor at 0 s to full extension at 1.15 s. */
function listPullKeyframes(gripZCm: number, startPose: Pose): Keyframe[] {
  const hands: HandPose = { floorPosition: [10.5, gripZCm] };
  return [
    [0, { ...startPose, hands }],
    [0.3, { ...startPose, hands }],
    [0.78, { ...HIP_HINGE, hands }],
    ...listSecondPullKeyframes(gripZCm, 1),
  ];
}

/** Returns the descent from the shoulders at `startSec` to the thighs 0.7 s later. */
function listUnrackKeyframes(startSec: number): Keyframe[] {
  return [
    [startSec, RACK_STAND],
    [startSec + 0.25, { ...STANDING, hands: CLEAN_TURNOVER }],
    [startSec + 0.42, { ...STANDING, hands: CLEAN_HIGH_PULL }],
    [startSec + 0.7, CLEAN_AT_THIGHS],
  ];
}

/** Returns `keyframes` with the feet wide enough for a full squat. */
function widenStance(keyframes: Keyframe[]): Keyframe[] {
  const stance: FootPose = { worldPosition: [0, 0, 15.5], yawDeg: 14 };
  return keyframes.map(([timeSec, pose]) => [
    timeSec,
    { ...pose, feet: { ...pose.feet, ...stance } },
  ]);
}

/** The pull under the bar, which starts after full extension at 1.15 s. */
const CLEAN_PULL_UNDER: Keyframe[] = [
  [1.29, { ...STANDING, pelvisPosition: [-2, 90], pelvisPitchDeg: -2, hands: CLEAN_HIGH_PULL }],
  [1.41, { ...PARTIAL_SQUAT, pelvisPosition: [-9, 81], pelvisPitchDeg: 5, hands: CLEAN_TURNOVER }],
];
const CLEAN_PULL = [...listPullKeyframes(CLEAN_GRIP_Z_CM, DEADLIFT_BOTTOM), ...CLEAN_PULL_UNDER];
const CLEAN_AT_KNEES: Pose = { ...HIP_HINGE, hands: { floorPosition: [10, CLEAN_GRIP_Z_CM] } };

const SUMO_BOTTOM: Pose = {
  pelvisPosition: [-27, 54],
  pelvisPitchDeg: 51,
  neckFlexionDeg: -18,
  feet: SUMO_STANCE,
  hands: { floorPosition: [10.5, SUMO_GRIP_Z_CM] },
};
const SUMO_AT_KNEES: Pose = { ...SUMO_BOTTOM, pelvisPosition: [-22, 75], pelvisPitchDeg: 42 };
const SUMO_LOCKOUT: Pose = {
  ...SUMO_TOP,
  pelvisPitchDeg: -3,
  hands: { floorPosition: [12.5, SUMO_GRIP_Z_CM], elbowSwivelDeg: 85, shoulderElevationCm: 2 },
};

export const BARBELL_OLYMPIC_DEMOS: Demo[] = [
  {
    slug: 'sumo-deadlift-high-pull',
    durationSec: 2.9,
    cameraYawDeg: 58,
    posterTimeSec: 1.35,
    equipment: BARBELL,
    keyframes: [
      [0, SUMO_BOTTOM],
      [0.25, SUMO_BOTTOM],
      [0.65, SUMO_AT_KNEES],
      [0.95, SUMO_LOCKOUT],
      [
        1.35,
        {
          ...SUMO_LOCKOUT,
          hands: {
            chestOffset: [15, -2, SUMO_GRIP_Z_CM],
            elbowSwivelDeg: 115,
            shoulderElevationCm: 3,
          },
        },
      ],
      [1.9, SUMO_LOCKOUT],
      [2.4, SUMO_AT_KNEES],
    ],
  },
  {
    slug: 'power-clean',
    durationSec: 4.3,
    cameraYawDeg: 54,
    posterTimeSec: 1.6,
    equipment: BARBELL,
    keyframes: [
      ...CLEAN_PULL,
      [1.6, POWER_CATCH],
      [1.75, POWER_CATCH],
      [2.25, RACK_STAND],
      ...listUnrackKeyframes(2.6),
      [3.8, CLEAN_AT_KNEES],
    ],
  },
  {
    slug: 'hang-power-clean',
    durationSec: 3.5,
    cameraYawDeg: 54,
    posterTimeSec: 1.29,
    equipment: BARBELL,
    keyframes: [
      [0, CLEAN_AT_THIGHS],
      [0.6, CLEAN_HANG],
      [0.76, CLEAN_HANG],
      ...listSecondPullKeyframes(CLEAN_GRIP_Z_CM, 1),
      ...CLEAN_PULL_UNDER,
      [1.6, POWER_CATCH],
      [1.75, POWER_CATCH],
      [2.25, RACK_STAND],
      ...listUnrackKeyframes(2.6),
    ],
  },
  {
    slug: 'squat-clean',
    durationSec: 4.9,
    cameraYawDeg: 54,
    posterTimeSec: 1.95,
    equipment: BARBELL,
    keyframes: widenStance([
      ...CLEAN_PULL,
      [1.58, { ...POWER_CATCH, pelvisPosition: [-16, 65], pelvisPitchDeg: 16 }],
      [
        1.95,
        { ...POWER_CATCH, pelvisPosition: [-19, 40], pelvisPitchDeg: 25, spineFlexionDeg: -8 },
      ],
      [2.45, POWER_CATCH],
      [2.85, RACK_STAND],
      ...listUnrackKeyframes(3.2),
      [4.4, CLEAN_AT_KNEES],
    ]),
  },
  {
    slug: 'clean-and-jerk',
    durationSec: 6.6,
    cameraYawDeg: 54,
    posterTimeSec: 3.3,
    equipment: BARBELL,
    keyframes: [
      ...CLEAN_PULL,
      [1.6, POWER_CATCH],
      [2.15, RACK_STAND],
      ...listJerkKeyframes(2.35),
      ...listUnrackKeyframes(4.9),
      [6.1, CLEAN_AT_KNEES],
    ],
  },
  {
    slug: 'power-snatch',
    durationSec: 4.9,
    cameraYawDeg: 54,
    posterTimeSec: 1.68,
    equipment: BARBELL,
    keyframes: [
      ...listPullKeyframes(SNATCH_GRIP_Z_CM, {
        ...DEADLIFT_BOTTOM,
        pelvisPosition: [-31, 53.2],
        pelvisPitchDeg: 56,
        neckFlexionDeg: -24,
        feet: { ...HIP_STANCE, kneeSwivelDeg: 20 },
      }),
      [
        1.32,
        { ...STANDING, pelvisPosition: [-1, 92], pelvisPitchDeg: -4, hands: SNATCH_HIGH_PULL },
      ],
      [
        1.48,
        { ...PARTIAL_SQUAT, pelvisPosition: [-9, 81], pelvisPitchDeg: 4, hands: SNATCH_TURNOVER },
      ],
      [1.68, SNATCH_CATCH],
      [1.9, SNATCH_CATCH],
      [2.45, SNATCH_STAND],
      [2.85, SNATCH_STAND],
      [3.25, { ...STANDING, pelvisPitchDeg: -4, hands: SNATCH_TURNOVER }],
      [3.55, { ...STANDING, pelvisPitchDeg: -3, hands: SNATCH_HIGH_PULL }],
      [3.9, { ...STANDING, hands: { floorPosition: [13, SNATCH_GRIP_Z_CM], elbowSwivelDeg: 60 } }],
      [4.4, { ...HIP_HINGE, hands: { floorPosition: [10.5, SNATCH_GRIP_Z_CM] } }],
    ],
  },
];
