import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { createRepetition } from '../common/motions.ts';

const DIP_CONTACTS: Pose = {
  feet: { worldPosition: [68, 0, 11] },
  hands: { worldPosition: [-6, 47, 20], palmContact: 1 },
};
const INCLINE_CONTACTS: Pose = {
  feet: { worldPosition: [-113, 0, 9], pitchDeg: 55 },
  hands: { worldPosition: [20, 47, 20], palmContact: 1, elbowSwivelDeg: 25 },
};
const DECLINE_CONTACTS: Pose = {
  feet: { worldPosition: [-118, 44, 9], surfaceHeightCm: 44, pitchDeg: 88 },
  hands: { worldPosition: [28, 3, 27], palmContact: 1, elbowSwivelDeg: 25 },
};
const SEATED_RECLINE: Pose = {
  pelvisPosition: [0, 54.5],
  pelvisPitchDeg: -25,
  neckFlexionDeg: 16,
  hands: { worldPosition: [-8, 44, 26.5], wristRotationDeg: 90, elbowSwivelDeg: 15 },
};

export const CHAIR_DEMOS: Demo[] = [
  {
    slug: 'chair-dip',
    cameraYawDeg: 18,
    equipment: [{ type: 'chair', floorPosition: [-20, 0] }],
    ...createRepetition([
      [0, { ...DIP_CONTACTS, pelvisPosition: [14, 53.7], pelvisPitchDeg: -14, neckFlexionDeg: 10 }],
      [1.1, { ...DIP_CONTACTS, pelvisPosition: [14, 33], pelvisPitchDeg: -2 }],
    ]),
  },
  {
    slug: 'incline-push-up',
    cameraYawDeg: -10,
    equipment: [{ type: 'chair', floorPosition: [39, 0], yawDeg: 180 }],
    ...createRepetition([
      [0, { ...INCLINE_CONTACTS, legPitchDeg: 51.8 }],
      [1.15, { ...INCLINE_CONTACTS, legPitchDeg: 68 }],
    ]),
    posterTimeSec: 0.5,
  },
  {
    slug: 'decline-push-up',
    cameraYawDeg: 18,
    equipment: [{ type: 'chair', floorPosition: [-116, 0] }],
    ...createRepetition([
      [0, { ...DECLINE_CONTACTS, legPitchDeg: 91.1 }],
      [1.15, { ...DECLINE_CONTACTS, legPitchDeg: 106, neckFlexionDeg: -12 }],
    ]),
    posterTimeSec: 0.65,
  },
  {
    slug: 'seated-knee-tuck',
    cameraYawDeg: 20,
    equipment: [{ type: 'chair', floorPosition: [-14, 0] }],
    ...createRepetition([
      [0, { ...SEATED_RECLINE, feet: { hipAngles: [56, 0, 10], pitchDeg: 20 } }],
      [
        1,
        {
          ...SEATED_RECLINE,
          spineFlexionDeg: 12,
          neckFlexionDeg: 8,
          feet: { hipAngles: [60, 0, 115], pitchDeg: 20 },
        },
      ],
    ]),
  },
];
