import type { Demo } from '../../demo.ts';
import { createSquatMotion } from '../shared/createSquatMotion.ts';
import { createWalkingMotion } from '../shared/createWalkingMotion.ts';
import { HIP_HINGE } from '../shared/standing.ts';

export const BACKPACK_DEMOS: Demo[] = [
  {
    slug: 'backpack-squat',
    cameraYawDeg: 25,
    posterTimeSec: 1.55,
    equipment: [{ type: 'backpack', hold: 'back' }],
    ...createSquatMotion({ hands: { chestOffset: [17, -10, 11], elbowSwivelDeg: 20 } }),
  },
  {
    slug: 'backpack-bear-hug-carry',
    cameraYawDeg: 35,
    posterTimeSec: 0,
    equipment: [{ type: 'backpack', hold: 'chest' }],
    ...createWalkingMotion({
      hands: {
        chestOffset: [35, -14, 4],
        elbowSwivelDeg: 65,
        fingerExtension: 0.7,
        wristRotationDeg: 90,
      },
    }),
  },
  {
    slug: 'backpack-row',
    durationSec: 2.4,
    cameraYawDeg: 30,
    posterTimeSec: 1.1,
    equipment: [{ type: 'backpack', hold: 'sides' }],
    keyframes: [
      [
        0,
        { ...HIP_HINGE, hands: { floorPosition: [28, 16], wristRotationDeg: 90, loadTiltDeg: 40 } },
      ],
      [
        1.1,
        {
          ...HIP_HINGE,
          hands: { chestOffset: [21, -14, 16.5], wristRotationDeg: 90, elbowSwivelDeg: 15 },
        },
      ],
    ],
  },
];
