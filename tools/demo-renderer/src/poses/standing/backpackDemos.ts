import type { Demo } from '../../demo.ts';
import type { Equipment } from '../../equipment.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { createSquatMotion } from '../common/createSquatMotion.ts';
import { createWalkingMotion } from '../common/createWalkingMotion.ts';
import { mirrorPose } from '../common/mirror.ts';
import { createRepetition } from '../common/motions.ts';
import { HIP_HINGE, STANDING } from '../common/standing.ts';

const BACKPACK_ON_CHEST: Equipment[] = [{ type: 'backpack', hold: 'chest' }];
const BACKPACK_BETWEEN_HANDS: Equipment[] = [{ type: 'backpack', hold: 'sides' }];
const BEAR_HUG: HandPose = {
  chestOffset: [32, -10, 4],
  elbowSwivelDeg: 65,
  fingerExtension: 0.7,
  wristRotationDeg: 90,
};

/** `x` and `y` are offsets from the shoulder midpoint, in the chest frame. */
function createSideGrip(x: number, y: number): HandPose {
  return { chestOffset: [x, y, 16], wristRotationDeg: 90, elbowSwivelDeg: 15 };
}

const SEATED_TWIST: Pose = {
  pelvisPosition: [0, 10.5],
  pelvisPitchDeg: -34,
  spineRotationDeg: -48,
  neckFlexionDeg: 14,
  feet: { worldPosition: [72, 0, 11], pitchDeg: -25 },
  hands: { ...createSideGrip(23, -17), elbowSwivelDeg: 30 },
};

export const BACKPACK_DEMOS: Demo[] = [
  {
    slug: 'backpack-squat',
    cameraYawDeg: 30,
    posterTimeSec: 1.55,
    equipment: BACKPACK_ON_CHEST,
    ...createSquatMotion({ hands: BEAR_HUG }),
  },
  {
    slug: 'backpack-bear-hug-carry',
    cameraYawDeg: 35,
    posterTimeSec: 0,
    equipment: BACKPACK_ON_CHEST,
    ...createWalkingMotion({ hands: BEAR_HUG }),
  },
  {
    slug: 'backpack-deadlift',
    cameraYawDeg: 20,
    equipment: [{ type: 'backpack', hold: 'both' }],
    ...createRepetition([
      [0, { ...STANDING, hands: { floorPosition: [18, 4] } }],
      [
        1.3,
        {
          ...HIP_HINGE,
          pelvisPosition: [-23, 85],
          pelvisPitchDeg: 63,
          hands: { floorPosition: [19, 4] },
        },
      ],
    ]),
  },
  {
    slug: 'backpack-row',
    cameraYawDeg: 22,
    equipment: BACKPACK_BETWEEN_HANDS,
    ...createRepetition([
      [
        0,
        {
          ...HIP_HINGE,
          pelvisPosition: [-22, 86],
          pelvisPitchDeg: 60,
          hands: { floorPosition: [27, 16], wristRotationDeg: 90, loadTiltDeg: 55 },
        },
      ],
      [
        1,
        {
          ...HIP_HINGE,
          pelvisPosition: [-22, 86],
          pelvisPitchDeg: 60,
          hands: createSideGrip(20, -18),
        },
      ],
    ]),
  },
  {
    slug: 'backpack-overhead-press',
    cameraYawDeg: 32,
    equipment: BACKPACK_BETWEEN_HANDS,
    ...createRepetition(
      [
        [0, { ...STANDING, hands: createSideGrip(23, -4) }],
        [0.6, { ...STANDING, hands: createSideGrip(22, 38) }],
        [1.15, { ...STANDING, hands: { ...createSideGrip(2, 64.7), shoulderElevationCm: 2 } }],
      ],
      0.3,
    ),
  },
  {
    slug: 'backpack-curl',
    cameraYawDeg: 22,
    equipment: BACKPACK_BETWEEN_HANDS,
    ...createRepetition([
      [0, { ...STANDING, hands: { shoulderAngles: [18, -7, 12], wristRotationDeg: 90 } }],
      [1.1, { ...STANDING, hands: { shoulderAngles: [80, -6, 138], wristRotationDeg: 90 } }],
    ]),
    posterTimeSec: 0.7,
  },
  {
    slug: 'backpack-russian-twist',
    durationSec: 2.6,
    cameraYawDeg: 62,
    cameraPitchDeg: 22,
    posterTimeSec: 0,
    equipment: BACKPACK_BETWEEN_HANDS,
    keyframes: [
      [0, SEATED_TWIST],
      [1.3, mirrorPose(SEATED_TWIST)],
    ],
  },
];
