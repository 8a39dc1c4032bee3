import type { Demo, Keyframe } from '../../../demo.ts';
import type { HandPose, Point, Pose } from '../../../pose.ts';
import { createWalkingMotion } from '../../common/createWalkingMotion.ts';
import { alternateSides } from '../../common/mirror.ts';
import { ARMS_DOWN, STANDING } from '../../common/standing.ts';
import { createDeadBugMotion, createRussianTwistMotion } from '../motions/coreMotions.ts';
import { createMarchMotion } from '../motions/legMotions.ts';
import { GOBLET_KETTLEBELL, HORNS_AT_CHEST, RIGHT_KETTLEBELL } from './kettlebellPoses.ts';

/** Returns a standing pose with the midpoint of the hands at `[x, y, z]`, in the chest frame. */
function createHaloPose(
  [x, y, z = 0]: Point,
  loadTiltDeg: number,
  [leftSwivelDeg, rightSwivelDeg]: [number, number],
): Pose {
  const grip = { wristRotationDeg: 90, loadTiltDeg };
  return {
    ...STANDING,
    leftHand: { ...grip, chestOffset: [x, y, 8 - z], elbowSwivelDeg: leftSwivelDeg },
    rightHand: { ...grip, chestOffset: [x, y, 8 + z], elbowSwivelDeg: rightSwivelDeg },
  };
}

const SUSPENDED = { gravityAlignment: 1, elbowSwivelDeg: 30 };
const FRONT_PASS: HandPose = { ...SUSPENDED, floorPosition: [28, 3] };
const FRONT_DIAGONAL: HandPose = { ...SUSPENDED, floorPosition: [22, 27], wristRotationDeg: 45 };
const BESIDE_HIP: HandPose = { ...SUSPENDED, floorPosition: [0, 37], wristRotationDeg: 60 };
const REAR_DIAGONAL: HandPose = { ...SUSPENDED, floorPosition: [-20, 26], wristRotationDeg: 30 };
const REAR_PASS: HandPose = { ...SUSPENDED, floorPosition: [-25, 3] };
const HALF_CIRCLE = [FRONT_PASS, FRONT_DIAGONAL, BESIDE_HIP, REAR_DIAGONAL, REAR_PASS];

/** Moves both hands through `handPoses` in 1.12 s, with the kettlebell in `loadedHand`. */
function listPassKeyframes(
  handPoses: HandPose[],
  loadedHand: 'leftHand' | 'rightHand',
  startSec: number,
): Keyframe[] {
  return handPoses.map((hands, index) => [
    startSec + index * 0.28,
    { ...STANDING, hands, [loadedHand]: { ...hands, gripWeight: 1 } },
  ]);
}

export const KETTLEBELL_CORE_DEMOS: Demo[] = [
  alternateSides({
    slug: 'kettlebell-halo',
    durationSec: 3,
    cameraYawDeg: 50,
    posterTimeSec: 0.95,
    equipment: GOBLET_KETTLEBELL,
    keyframes: [
      [0, createHaloPose([26, 0], 180, [10, 10])],
      [0.5, createHaloPose([20, 20, 20], 205, [35, 5])],
      [0.95, createHaloPose([-3, 37, 21], 275, [85, 15])],
      [1.5, createHaloPose([-21, 28], 345, [55, 55])],
      [2.05, createHaloPose([-3, 37, -21], 275, [15, 85])],
      [2.5, createHaloPose([20, 20, -20], 205, [5, 35])],
    ],
  }),
  alternateSides({
    slug: 'kettlebell-around-the-world',
    durationSec: 2.4,
    cameraYawDeg: 55,
    cameraPitchDeg: 16,
    posterTimeSec: 0.56,
    equipment: [{ type: 'kettlebell', hold: 'alternating' }],
    keyframes: [
      ...listPassKeyframes(HALF_CIRCLE, 'rightHand', 0),
      ...listPassKeyframes(HALF_CIRCLE.toReversed(), 'leftHand', 1.2),
    ],
  }),
  {
    slug: 'kettlebell-russian-twist',
    cameraYawDeg: 58,
    cameraPitchDeg: 16,
    equipment: GOBLET_KETTLEBELL,
    ...createRussianTwistMotion({
      leftHand: { ...HORNS_AT_CHEST, chestOffset: [26, -16, -3], elbowSwivelDeg: 45 },
      rightHand: { ...HORNS_AT_CHEST, chestOffset: [26, -16, 21] },
    }),
  },
  alternateSides({
    slug: 'kettlebell-dead-bug',
    cameraYawDeg: 24,
    cameraPitchDeg: 18,
    equipment: GOBLET_KETTLEBELL,
    ...createDeadBugMotion({ chestOffset: [61.8, -6, 9], wristRotationDeg: 90, loadTiltDeg: -15 }),
  }),
  {
    slug: 'kettlebell-suitcase-carry',
    cameraYawDeg: 48,
    posterTimeSec: 0.6,
    equipment: RIGHT_KETTLEBELL,
    ...createWalkingMotion({
      leftHand: ARMS_DOWN,
      rightHand: { floorPosition: [0, 31], wristRotationDeg: 90, gravityAlignment: 1 },
    }),
  },
  {
    slug: 'kettlebell-goblet-march',
    cameraYawDeg: 35,
    equipment: GOBLET_KETTLEBELL,
    ...createMarchMotion({ hands: HORNS_AT_CHEST }),
  },
];
