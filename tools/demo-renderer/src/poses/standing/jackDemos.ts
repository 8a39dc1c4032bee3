import type { Demo } from '../../demo.ts';

export const JACK_DEMOS: Demo[] = [
  {
    slug: 'jumping-jack',
    durationSec: 1.2,
    cameraYawDeg: 78,
    posterTimeSec: 0.6,
    keyframes: [
      [
        0,
        {
          pelvisPosition: [0, 88],
          pelvisPitchDeg: 4,
          feet: { worldPosition: [0, 0, 9], pitchDeg: 6, yawDeg: 10 },
          hands: { shoulderAngles: [8, 90, 8], fingerExtension: 1 },
        },
      ],
      [
        0.14,
        {
          pelvisPosition: [3, 97],
          feet: { worldPosition: [0, 0, 9], pitchDeg: 28, yawDeg: 10 },
          hands: { shoulderAngles: [32, 88, 10], fingerExtension: 1 },
        },
      ],
      [
        0.3,
        {
          pelvisPosition: [3, 103],
          feet: { worldPosition: [0, 7, 24], pitchDeg: 32, yawDeg: 14 },
          hands: { shoulderAngles: [95, 86, 12], fingerExtension: 1, elbowSwivelDeg: 20 },
        },
      ],
      [
        0.46,
        {
          pelvisPosition: [3, 92],
          feet: { worldPosition: [0, 0, 36], pitchDeg: 26, yawDeg: 18 },
          hands: { shoulderAngles: [160, 86, 25], fingerExtension: 1, elbowSwivelDeg: 60 },
        },
      ],
      [
        0.6,
        {
          pelvisPosition: [0, 86.5],
          pelvisPitchDeg: 4,
          feet: { worldPosition: [0, 0, 36], pitchDeg: 6, yawDeg: 18, kneeSwivelDeg: 38 },
          hands: { shoulderAngles: [188, 88, 45], fingerExtension: 1, elbowSwivelDeg: 85 },
        },
      ],
      [
        0.74,
        {
          pelvisPosition: [3, 92],
          feet: { worldPosition: [0, 0, 36], pitchDeg: 26, yawDeg: 18 },
          hands: { shoulderAngles: [160, 86, 25], fingerExtension: 1, elbowSwivelDeg: 60 },
        },
      ],
      [
        0.9,
        {
          pelvisPosition: [3, 103],
          feet: { worldPosition: [0, 7, 24], pitchDeg: 32, yawDeg: 14 },
          hands: { shoulderAngles: [95, 86, 12], fingerExtension: 1, elbowSwivelDeg: 20 },
        },
      ],
      [
        1.06,
        {
          pelvisPosition: [3, 97],
          feet: { worldPosition: [0, 0, 9], pitchDeg: 28, yawDeg: 10 },
          hands: { shoulderAngles: [32, 88, 10], fingerExtension: 1 },
        },
      ],
    ],
  },
];
