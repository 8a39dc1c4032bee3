import type { Demo } from '../../demo.ts';
import type { Point, Pose } from '../../pose.ts';
import { createHold, createRepetition } from '../common/motions.ts';
import { HIP_STANCE } from '../common/standing.ts';
import { ARMS_CROSSED } from './arms.ts';

function createWallPlank(legPitchDeg: number, wristPosition: Point, elbowSwivelDeg: number): Pose {
  return {
    legPitchDeg,
    feet: HIP_STANCE,
    hands: { worldPosition: wristPosition, palmContact: 1, palmPitchDeg: 90, elbowSwivelDeg },
  };
}

function createWallSlidePose(chestOffset: Point, elbowSwivelDeg: number): Pose {
  return {
    pelvisPosition: [-18, 88],
    feet: HIP_STANCE,
    hands: { chestOffset, elbowSwivelDeg, fingerExtension: 1, shoulderProtractionCm: -3 },
  };
}

export const WALL_DEMOS: Demo[] = [
  {
    slug: 'wall-sit',
    cameraYawDeg: 18,
    equipment: [{ type: 'wall', floorPosition: [-55, 0], heightCm: 180 }],
    ...createHold([
      [0, { ...ARMS_CROSSED, pelvisPosition: [-43, 78], feet: HIP_STANCE }],
      [1.2, { ...ARMS_CROSSED, pelvisPosition: [-43, 50], spineFlexionDeg: 1, feet: HIP_STANCE }],
    ]),
  },
  {
    slug: 'wall-push-up',
    cameraYawDeg: -16,
    equipment: [{ type: 'wall', floorPosition: [85, 0] }],
    ...createRepetition([
      [0, createWallPlank(12, [82, 127, 25], 25)],
      [1.2, createWallPlank(25, [82, 127, 25], 25)],
    ]),
    posterTimeSec: 0.6,
  },
  {
    slug: 'wall-triceps-extension',
    cameraYawDeg: -12,
    equipment: [{ type: 'wall', floorPosition: [85, 0] }],
    ...createRepetition([
      [0, createWallPlank(12, [82, 154, 18], 0)],
      [1.2, createWallPlank(22, [82, 154, 18], 0)],
    ]),
  },
  {
    slug: 'wall-elbow-row',
    cameraYawDeg: 14,
    equipment: [{ type: 'wall', floorPosition: [-52, 0] }],
    ...createRepetition(
      [
        [
          0,
          {
            legPitchDeg: -17,
            neckFlexionDeg: 12,
            feet: HIP_STANCE,
            hands: {
              worldPosition: [-17, 123, 35],
              elbowSwivelDeg: 35,
              wristRotationDeg: 80,
              shoulderProtractionCm: 2,
            },
          },
        ],
        [
          1,
          {
            legPitchDeg: -10.5,
            feet: HIP_STANCE,
            hands: {
              worldPosition: [-15.5, 124, 36],
              elbowSwivelDeg: 39,
              wristRotationDeg: 80,
              shoulderProtractionCm: -4,
            },
          },
        ],
      ],
      0.5,
    ),
  },
  {
    slug: 'wall-slide',
    cameraYawDeg: 62,
    equipment: [{ type: 'wall', floorPosition: [-30, 0], heightCm: 215, widthCm: 140 }],
    ...createRepetition([
      [0, createWallSlidePose([-8, 5, 48], 14)],
      [0.7, createWallSlidePose([-8, 33, 49], 54)],
      [1.4, createWallSlidePose([-8, 58, 39], 84)],
    ]),
    posterTimeSec: 0.7,
  },
];
