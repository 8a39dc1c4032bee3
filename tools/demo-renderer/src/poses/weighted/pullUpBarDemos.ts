import type { Demo } from '../../demo.ts';
import type { HandPose } from '../../pose.ts';

const BAR_GRIP: HandPose = { worldPosition: [0, 228, 30], elbowSwivelDeg: 25 };

export const PULL_UP_BAR_DEMOS: Demo[] = [
  {
    slug: 'pull-up',
    durationSec: 3,
    cameraYawDeg: 55,
    posterTimeSec: 1.4,
    equipment: [{ type: 'pullUpBar', heightCm: 228 }],
    keyframes: [
      [
        0,
        {
          pelvisPosition: [0, 116.2],
          feet: { worldPosition: [6, 19, 6], pitchDeg: 35 },
          hands: BAR_GRIP,
        },
      ],
      [
        0.25,
        {
          pelvisPosition: [0, 116.2],
          feet: { worldPosition: [6, 19, 6], pitchDeg: 35 },
          hands: BAR_GRIP,
        },
      ],
      [
        1.35,
        {
          pelvisPosition: [-7, 171],
          pelvisPitchDeg: -15,
          feet: { worldPosition: [14, 77, 6], pitchDeg: 30 },
          hands: BAR_GRIP,
        },
      ],
      [
        1.6,
        {
          pelvisPosition: [-7, 171],
          pelvisPitchDeg: -15,
          feet: { worldPosition: [14, 77, 6], pitchDeg: 30 },
          hands: BAR_GRIP,
        },
      ],
    ],
  },
];
