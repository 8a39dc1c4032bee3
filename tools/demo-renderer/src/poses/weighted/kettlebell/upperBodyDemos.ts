import type { Demo } from '../../../demo.ts';
import { KETTLEBELL_OVERHEAD, KETTLEBELL_RACK } from '../../common/holds.ts';
import { SUPINE } from '../../common/lying.ts';
import { createArmRepetition, createEvenRepetition } from '../../common/motions.ts';
import { SQUAT_STANCE, STANDING } from '../../common/standing.ts';
import { BENT_OVER, STAGGERED_ROW, SUMO_TOP } from '../motions/liftingPoses.ts';
import {
  GOBLET_KETTLEBELL,
  HORNS_AT_CHEST,
  HORNS_AT_FOREHEAD,
  HORNS_OVERHEAD,
  KETTLEBELL_PRESS_MIDDLE,
  RIGHT_KETTLEBELL,
  TWO_HAND_KETTLEBELL,
} from './kettlebellPoses.ts';

const HORNS_GRIP = { wristRotationDeg: 90 };

export const KETTLEBELL_UPPER_BODY_DEMOS: Demo[] = [
  {
    slug: 'kettlebell-two-hand-press',
    cameraYawDeg: 38,
    equipment: GOBLET_KETTLEBELL,
    ...createEvenRepetition([
      { ...STANDING, hands: HORNS_AT_CHEST },
      { ...STANDING, neckFlexionDeg: -12, hands: HORNS_AT_FOREHEAD },
      { ...STANDING, hands: HORNS_OVERHEAD },
    ]),
  },
  {
    slug: 'kettlebell-strict-press',
    cameraYawDeg: 55,
    equipment: RIGHT_KETTLEBELL,
    ...createEvenRepetition(
      [KETTLEBELL_RACK, KETTLEBELL_PRESS_MIDDLE, KETTLEBELL_OVERHEAD].map((rightHand) => ({
        ...STANDING,
        rightHand,
      })),
    ),
  },
  {
    slug: 'kettlebell-floor-press',
    cameraYawDeg: 10,
    cameraPitchDeg: 18,
    equipment: RIGHT_KETTLEBELL,
    ...createEvenRepetition([
      {
        ...SUPINE,
        rightHand: {
          chestOffset: [27.5, -21, 36],
          elbowSwivelDeg: 42,
          wristRotationDeg: 45,
          loadTiltDeg: 140,
        },
      },
      {
        ...SUPINE,
        rightHand: {
          chestOffset: [62.9, -2, 19],
          elbowSwivelDeg: 42,
          wristRotationDeg: 20,
          loadTiltDeg: 140,
        },
      },
    ]),
  },
  {
    slug: 'kettlebell-triceps-extension',
    cameraYawDeg: 24,
    equipment: GOBLET_KETTLEBELL,
    ...createArmRepetition({ ...STANDING, neckFlexionDeg: 8 }, [
      { ...HORNS_GRIP, chestOffset: [1, 62.1, 9], elbowSwivelDeg: 10, loadTiltDeg: -125 },
      { ...HORNS_GRIP, chestOffset: [-20, 48, 9], elbowSwivelDeg: 18, loadTiltDeg: -70 },
      { ...HORNS_GRIP, chestOffset: [-25, 23, 9], elbowSwivelDeg: 41, loadTiltDeg: -15 },
    ]),
  },
  {
    slug: 'kettlebell-bent-over-row',
    cameraYawDeg: 36,
    equipment: TWO_HAND_KETTLEBELL,
    ...createArmRepetition({ ...BENT_OVER, feet: SQUAT_STANCE }, [
      { floorPosition: [20, 4], elbowSwivelDeg: 20, gravityAlignment: 1 },
      { chestOffset: [18, -23, 4.5], elbowSwivelDeg: 32, gravityAlignment: 1 },
    ]),
  },
  {
    slug: 'single-arm-kettlebell-row',
    cameraYawDeg: 24,
    equipment: RIGHT_KETTLEBELL,
    ...createEvenRepetition([
      {
        ...STAGGERED_ROW,
        rightHand: {
          floorPosition: [27, 20],
          wristRotationDeg: 90,
          gravityAlignment: 1,
          shoulderProtractionCm: 4,
        },
      },
      {
        ...STAGGERED_ROW,
        rightHand: {
          chestOffset: [14, -31, 27],
          elbowSwivelDeg: 8,
          wristRotationDeg: 90,
          gravityAlignment: 1,
          shoulderProtractionCm: -2,
        },
      },
    ]),
  },
  {
    slug: 'kettlebell-high-pull',
    cameraYawDeg: 60,
    equipment: TWO_HAND_KETTLEBELL,
    ...createEvenRepetition(
      [
        {
          ...SUMO_TOP,
          pelvisPosition: [-26, 58],
          pelvisPitchDeg: 49.5,
          neckFlexionDeg: -18,
          hands: { floorPosition: [9, 4], gravityAlignment: 1 },
        },
        { ...SUMO_TOP, hands: { floorPosition: [20, 4], elbowSwivelDeg: 80, gravityAlignment: 1 } },
        {
          ...SUMO_TOP,
          pelvisPitchDeg: -2,
          hands: {
            chestOffset: [23, -6, 4],
            elbowSwivelDeg: 115,
            gravityAlignment: 1,
            shoulderElevationCm: 2,
          },
        },
      ],
      2.6,
    ),
  },
  {
    slug: 'kettlebell-curl',
    cameraYawDeg: 38,
    equipment: GOBLET_KETTLEBELL,
    ...createArmRepetition(STANDING, [
      { ...HORNS_GRIP, chestOffset: [18, -59.4, 9], loadTiltDeg: 20 },
      { ...HORNS_GRIP, chestOffset: [37, -34, 9], elbowSwivelDeg: 8, loadTiltDeg: 30 },
      { ...HORNS_GRIP, chestOffset: [25, -4, 9], elbowSwivelDeg: 12, loadTiltDeg: 30 },
    ]),
    posterTimeSec: 0.8,
  },
  {
    slug: 'kettlebell-pullover',
    cameraYawDeg: 20,
    cameraPitchDeg: 18,
    equipment: GOBLET_KETTLEBELL,
    ...createArmRepetition(SUPINE, [
      { ...HORNS_GRIP, shoulderAngles: [82, -9, 25], loadTiltDeg: 110 },
      { ...HORNS_GRIP, shoulderAngles: [124, -11, 28], loadTiltDeg: 150 },
      { ...HORNS_GRIP, shoulderAngles: [163, -32, 30], loadTiltDeg: 195 },
    ]),
    posterTimeSec: 0.8,
  },
];
