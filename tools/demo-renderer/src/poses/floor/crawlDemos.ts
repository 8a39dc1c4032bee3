import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { createContinuousRepetition } from '../common/motions.ts';
import { STANDING } from '../common/standing.ts';
import {
  type FootPlacement,
  type Stance,
  createStancePose,
  createSteppingKeyframes,
} from './createSteppingKeyframes.ts';

const BEAR_CRAWL_STANCES: Stance[] = [
  [85, 0, 0, [-107, 0, 72], [-107, 0, 72]],
  [86, 0, 18, [-89, 0, 72], [-107, 0, 72]],
  [86, 36, 18, [-89, 0, 72], [-71, 0, 72]],
  [86, 36, 54, [-53, 0, 72], [-71, 0, 72]],
  [85, 54, 54, [-53, 0, 72], [-53, 0, 72]],
];

const INCHWORM_FEET: FootPose = { worldPosition: [0, 0, 10] };
const INCHWORM_FOLD: Pose = {
  pelvisPosition: [-10, 90.5],
  pelvisPitchDeg: 85,
  spineFlexionDeg: 8,
  feet: INCHWORM_FEET,
  hands: { shoulderAngles: [98, 4, 8], fingerExtension: 1, palmContact: 0.5 },
};
const INCHWORM_STANCES: Stance[] = [
  [130.3, 46, 46, [0, 0, 0], [0, 0, 0]],
  [131.7, 46, 70, [0, 0, 4], [0, 0, 4]],
  [125.4, 94, 70, [0, 0, 18], [0, 0, 18]],
  [115.3, 94, 118, [0, 0, 38], [0, 0, 38]],
  [98.5, 142, 118, [0, 0, 62], [0, 0, 62]],
  [77.1, 142, 142, [0, 0, 75], [0, 0, 75]],
];

const WALL_BASE: FootPlacement = [-110, 0, 75];
const WALL_WALK_PLANK: Stance = [77, 31, 31, WALL_BASE, WALL_BASE];
const WALL_WALK_PRONE: Pose = {
  ...createStancePose(WALL_WALK_PLANK),
  shoulderPosition: [39.3, 13.5],
  pelvisPitchDeg: 91,
  neckFlexionDeg: -12,
};
const WALL_WALK_STANCES: Stance[] = [
  WALL_WALK_PLANK,
  [84, 31, 31, WALL_BASE, [-116, 42, 90]],
  [101, 31, 31, [-115, 86.5, 108], [-116, 42, 90]],
  [131, 31, 17, [-115, 86.5, 108], [-113, 120.5, 128]],
  [142, 3, 17, [-111.5, 147, 148], [-113, 120.5, 128]],
  [149, 3, -13, [-111.5, 147, 148], [-111, 164, 162]],
  [156, -31, -13, [-110.5, 177, 174], [-111, 164, 162]],
  [163, -31, -49, [-110.5, 177, 174], [-110.5, 187, 184]],
  [165, -49, -49, [-110.5, 192, 188], [-110.5, 187, 184]],
  [165, -49, -49, [-110.5, 192, 188], [-110.5, 192, 188]],
];

export const CRAWL_DEMOS: Demo[] = [
  {
    slug: 'bear-crawl',
    cameraYawDeg: 18,
    ...createContinuousRepetition(
      createSteppingKeyframes(BEAR_CRAWL_STANCES, { startSec: 0, stepSec: 0.6 }),
      0.1,
    ),
    posterTimeSec: 1.2,
  },
  {
    slug: 'inchworm',
    cameraYawDeg: 20,
    ...createContinuousRepetition([
      [0, { ...STANDING, feet: INCHWORM_FEET }],
      [0.75, INCHWORM_FOLD],
      ...createSteppingKeyframes(INCHWORM_STANCES, { startSec: 1.3, stepSec: 0.4 }),
    ]),
    posterTimeSec: 2.1,
  },
  {
    slug: 'wall-walk',
    cameraYawDeg: 14,
    equipment: [{ type: 'wall', floorPosition: [-106.5, 0], heightCm: 220 }],
    ...createContinuousRepetition([
      [0, WALL_WALK_PRONE],
      [0.45, { ...WALL_WALK_PRONE, shoulderPosition: [37.3, 38], pelvisPitchDeg: 83 }],
      ...createSteppingKeyframes(WALL_WALK_STANCES, { startSec: 0.8, stepSec: 0.44 }),
    ]),
  },
];
