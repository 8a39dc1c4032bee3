import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { HIGH_PLANK, PUSH_UP_BOTTOM } from '../shared/plank.ts';

const HANDSTAND: Pose = {
  shoulderPosition: [0, 57.5],
  pelvisPitchDeg: 187,
  feet: { hipAngles: [-1, -1, 3], pitchDeg: 40 },
  hands: { worldPosition: [-6, 3, 29], palmContact: 1, elbowSwivelDeg: 20 },
};

export const PUSH_DEMOS: Demo[] = [
  {
    slug: 'push-up',
    durationSec: 2.4,
    cameraYawDeg: 22,
    posterTimeSec: 0.9,
    keyframes: [
      [0, HIGH_PLANK],
      [1.3, PUSH_UP_BOTTOM],
    ],
  },
  {
    slug: 'handstand-push-up',
    durationSec: 3,
    cameraYawDeg: -35,
    posterTimeSec: 0.8,
    equipment: [{ type: 'wall', floorPosition: [26.5, 0], heightCm: 220 }],
    keyframes: [
      [0, HANDSTAND],
      [0.3, HANDSTAND],
      [1.7, { ...HANDSTAND, shoulderPosition: [10, 39], pelvisPitchDeg: 183 }],
    ],
  },
];
