import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createHold, createRepetition } from '../common/motions.ts';
import { ARMS_DOWN, SQUAT_STANCE, SQUAT_TOP } from '../common/standing.ts';
import { HANDS_CLASPED, createStraightArm } from './arms.ts';
import { createSquatPose } from './createSquatPose.ts';
import { LEFT_LEG_STANCE, NARROW_STANDING } from './singleLegStance.ts';

const SQUAT_START: Pose = { ...SQUAT_TOP, hands: ARMS_DOWN };
const SUMO_STANCE: FootPose = { worldPosition: [0, 0, 34], yawDeg: 35, kneeSwivelDeg: 43 };

export const SQUAT_DEMOS: Demo[] = [
  {
    slug: 'air-squat',
    cameraYawDeg: 28,
    ...createRepetition([
      [0, SQUAT_START],
      [0.6, { ...createSquatPose([-17, 70], 28), hands: createStraightArm(85) }],
      [1.25, { ...createSquatPose([-21, 40], 36), spineFlexionDeg: -4 }],
    ]),
  },
  {
    slug: 'half-squat',
    cameraYawDeg: 20,
    ...createRepetition([
      [0, SQUAT_START],
      [1.1, createSquatPose([-19, 72], 30)],
    ]),
  },
  {
    slug: 'sumo-squat',
    cameraYawDeg: 72,
    ...createRepetition([
      [0, { pelvisPosition: [1, 88.8], feet: SUMO_STANCE, hands: HANDS_CLASPED }],
      [
        1.3,
        {
          pelvisPosition: [-10, 48],
          pelvisPitchDeg: 18,
          neckFlexionDeg: -12,
          feet: SUMO_STANCE,
          hands: HANDS_CLASPED,
        },
      ],
    ]),
  },
  alternateSides({
    slug: 'pistol',
    cameraYawDeg: 22,
    ...createRepetition([
      [0, NARROW_STANDING],
      [
        0.45,
        {
          ...LEFT_LEG_STANCE,
          rightFoot: { hipAngles: [32, 2, 10], pitchDeg: 10 },
          hands: createStraightArm(65),
        },
      ],
      [
        1,
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-19, 66, -5],
          pelvisPitchDeg: 30,
          neckFlexionDeg: -16,
          rightFoot: { hipAngles: [92, 2, 6], pitchDeg: 10 },
          hands: createStraightArm(116),
        },
      ],
      [
        1.6,
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-18, 33, -5],
          pelvisPitchDeg: 36,
          spineFlexionDeg: 6,
          neckFlexionDeg: -26,
          rightFoot: { hipAngles: [122, 2, 4], pitchDeg: 10 },
          hands: createStraightArm(130),
        },
      ],
    ]),
  }),
  {
    slug: 'deep-squat-hold',
    cameraYawDeg: 64,
    ...createHold([
      [0, { ...SQUAT_TOP, hands: HANDS_CLASPED }],
      [0.6, { ...createSquatPose([-18, 66], 30), hands: HANDS_CLASPED }],
      [
        1.3,
        {
          ...createSquatPose([-15, 30], 27),
          spineFlexionDeg: -2,
          feet: { ...SQUAT_STANCE, kneeSwivelDeg: 25 },
          hands: { ...HANDS_CLASPED, chestOffset: [27, 2, 3], elbowSwivelDeg: 30 },
        },
      ],
    ]),
  },
];
