import type { Demo } from '../../../demo.ts';
import type { FootPose } from '../../../pose.ts';
import { createSquatMotion } from '../../common/createSquatMotion.ts';
import { DUMBBELL_RACK, GOBLET_HOLD, TWO_DUMBBELLS } from '../../common/holds.ts';
import { BRIDGE, SUPINE } from '../../common/lying.ts';
import { alternateSides } from '../../common/mirror.ts';
import { createEvenRepetition } from '../../common/motions.ts';
import { DEADLIFT_BOTTOM, STANDING } from '../../common/standing.ts';
import { createReverseLungeMotion } from '../motions/legMotions.ts';
import {
  HANG_POSITION,
  ROMANIAN_BOTTOM,
  ROMANIAN_MIDDLE,
  ROMANIAN_TOP,
  SUMO_TOP,
} from '../motions/liftingPoses.ts';
import {
  CROSSWISE_DUMBBELL,
  CUPPED_DUMBBELL,
  DUMBBELL_AT_SIDE,
  DUMBBELL_BESIDE_SHIN,
  GOBLET_DUMBBELL,
} from './dumbbellPoses.ts';

const LATERAL_STANCE: FootPose = { worldPosition: [0, 0, 48], yawDeg: 15, kneeSwivelDeg: 25 };

export const DUMBBELL_LEG_DEMOS: Demo[] = [
  {
    slug: 'dumbbell-goblet-squat',
    cameraYawDeg: 40,
    posterTimeSec: 1.55,
    equipment: GOBLET_DUMBBELL,
    ...createSquatMotion({ hands: { ...GOBLET_HOLD, chestOffset: [18.5, -3, 6.5] } }),
  },
  {
    slug: 'dumbbell-front-squat',
    cameraYawDeg: 35,
    posterTimeSec: 1.55,
    equipment: TWO_DUMBBELLS,
    ...createSquatMotion({ hands: DUMBBELL_RACK }),
  },
  {
    slug: 'dumbbell-sumo-squat',
    cameraYawDeg: 62,
    equipment: CUPPED_DUMBBELL,
    ...createEvenRepetition([
      { ...SUMO_TOP, hands: { floorPosition: [15, 4] } },
      {
        ...SUMO_TOP,
        pelvisPosition: [-14, 47],
        pelvisPitchDeg: 25,
        neckFlexionDeg: -14,
        hands: { floorPosition: [10, 4] },
      },
    ]),
  },
  {
    slug: 'dumbbell-reverse-lunge',
    cameraYawDeg: 24,
    equipment: TWO_DUMBBELLS,
    ...createReverseLungeMotion({ hands: { shoulderAngles: [10.5, 58, 3], wristRotationDeg: 90 } }),
  },
  alternateSides({
    slug: 'dumbbell-lateral-lunge',
    cameraYawDeg: 72,
    equipment: GOBLET_DUMBBELL,
    ...createEvenRepetition(
      [
        { pelvisPosition: [0, 82.8], feet: LATERAL_STANCE, hands: GOBLET_HOLD },
        {
          pelvisPosition: [-22, 55, 27.5],
          pelvisPitchDeg: 34,
          neckFlexionDeg: -20,
          feet: LATERAL_STANCE,
          hands: GOBLET_HOLD,
        },
      ],
      2.6,
    ),
  }),
  {
    slug: 'dumbbell-deadlift',
    cameraYawDeg: 25,
    equipment: TWO_DUMBBELLS,
    ...createEvenRepetition([
      { ...STANDING, hands: DUMBBELL_AT_SIDE },
      {
        ...HANG_POSITION,
        pelvisPosition: [-19, 81],
        pelvisPitchDeg: 34,
        hands: DUMBBELL_BESIDE_SHIN,
      },
      { ...DEADLIFT_BOTTOM, pelvisPitchDeg: 55, hands: DUMBBELL_BESIDE_SHIN },
    ]),
  },
  {
    slug: 'dumbbell-romanian-deadlift',
    cameraYawDeg: 36,
    equipment: TWO_DUMBBELLS,
    ...createEvenRepetition(
      [
        { ...ROMANIAN_TOP, hands: { floorPosition: [17, 20] } },
        { ...ROMANIAN_MIDDLE, hands: { floorPosition: [11, 20] } },
        { ...ROMANIAN_BOTTOM, hands: { floorPosition: [11, 20] } },
      ],
      3.4,
    ),
  },
  {
    slug: 'dumbbell-glute-bridge',
    cameraYawDeg: 24,
    cameraPitchDeg: 18,
    equipment: CROSSWISE_DUMBBELL,
    ...createEvenRepetition([
      {
        ...SUPINE,
        hands: { chestOffset: [16.5, -43, 16], elbowSwivelDeg: 55, wristRotationDeg: 90 },
      },
      {
        ...BRIDGE,
        hands: { chestOffset: [16, -48, 16], elbowSwivelDeg: 55, wristRotationDeg: 90 },
      },
    ]),
  },
];
