import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createTwoPoseRepetition } from '../common/motions.ts';
import { QUADRUPED } from '../common/quadruped.ts';

const CAT: Pose = {
  ...QUADRUPED,
  pelvisPosition: [2, 48],
  pelvisPitchDeg: 51,
  spineFlexionDeg: 47,
  neckFlexionDeg: 35,
};
const COW: Pose = { ...QUADRUPED, pelvisPitchDeg: 96, spineFlexionDeg: -33, neckFlexionDeg: -20 };
const HAND_BEHIND_HEAD: Pose = {
  ...QUADRUPED,
  rightHand: { chestOffset: [-8, 20, 8], elbowSwivelDeg: 110, fingerExtension: 0.8 },
};

export const QUADRUPED_DEMOS: Demo[] = [
  alternateSides({
    slug: 'bird-dog',
    cameraYawDeg: 20,
    ...createTwoPoseRepetition(QUADRUPED, {
      ...QUADRUPED,
      rightFoot: { hipAngles: [-13, 0, 3], pitchDeg: 15 },
      leftHand: { shoulderAngles: [170, 0, 4], fingerExtension: 1 },
    }),
  }),
  {
    slug: 'donkey-kick',
    cameraYawDeg: 14,
    ...createTwoPoseRepetition(
      { ...QUADRUPED, rightFoot: { hipAngles: [16, 0, 100] } },
      { ...QUADRUPED, rightFoot: { hipAngles: [-58, 0, 90] } },
      0.85,
    ),
  },
  { slug: 'cat-cow', cameraYawDeg: 10, ...createTwoPoseRepetition(COW, CAT, 2.2) },
  {
    slug: 'quadruped-thoracic-rotation',
    cameraYawDeg: 45,
    ...createTwoPoseRepetition(
      { ...HAND_BEHIND_HEAD, pelvisPitchDeg: 93, spineRotationDeg: 45 },
      { ...HAND_BEHIND_HEAD, pelvisPitchDeg: 62, spineRotationDeg: -55, neckRotationDeg: -10 },
      1.7,
    ),
  },
];
