import type { Demo, Keyframe } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { alternateSides, mirrorPose } from '../common/mirror.ts';
import { HANDS_CLASPED, createArmSwing } from './arms.ts';

/** z is toward the athlete's right for both feet. */
type FrontalPoint = [z: number, y: number];
type StepPhase = { timeSec: number; pelvis: FrontalPoint; left: FrontalPoint; right: FrontalPoint };
type SideStep = { durationSec: number; lengthCm: number; upperBody: Pose; phases: StepPhase[] };

/** Returns two steps to the right, centered on z = 0. `phases` are relative to the step's start. */
function createSideSteps({
  durationSec,
  lengthCm,
  upperBody,
  phases,
}: SideStep): Pick<Demo, 'durationSec' | 'keyframes'> {
  const footAngles = { yawDeg: 8, kneeSwivelDeg: 18 };
  const keyframes = [-lengthCm, 0].flatMap((startZ, stepIndex) =>
    phases.map(({ timeSec, pelvis, left, right }): Keyframe => [
      stepIndex * durationSec + timeSec,
      {
        ...upperBody,
        pelvisPosition: [-16, pelvis[1], startZ + pelvis[0]],
        pelvisPitchDeg: 29,
        neckFlexionDeg: -20,
        leftFoot: { ...footAngles, worldPosition: [0, left[1], -(startZ + left[0])] },
        rightFoot: { ...footAngles, worldPosition: [0, right[1], startZ + right[0]] },
      },
    ]),
  );
  return { durationSec: 2 * durationSec, keyframes };
}

const SKATER_TAKEOFF: Pose = {
  ...createArmSwing(-10),
  pelvisPosition: [-9, 84, 26],
  pelvisPitchDeg: 28,
  neckFlexionDeg: -16,
  leftFoot: { worldPosition: [-26, 18, -4], pitchDeg: 35 },
  rightFoot: { worldPosition: [0, 0, 56], yawDeg: 8, pitchDeg: 14, kneeSwivelDeg: 22 },
};

export const LATERAL_DEMOS: Demo[] = [
  alternateSides({
    slug: 'lateral-squat-walk',
    cameraYawDeg: 55,
    posterTimeSec: 0.55,
    ...createSideSteps({
      durationSec: 1.1,
      lengthCm: 28,
      upperBody: { hands: HANDS_CLASPED },
      phases: [
        { timeSec: 0, pelvis: [0, 72], left: [-15, 0], right: [15, 0] },
        { timeSec: 0.28, pelvis: [3, 72], left: [-15, 0], right: [29, 6] },
        { timeSec: 0.55, pelvis: [14, 72], left: [-15, 0], right: [43, 0] },
        { timeSec: 0.82, pelvis: [25, 72], left: [-1, 6], right: [43, 0] },
      ],
    }),
  }),
  alternateSides({
    slug: 'lateral-shuffle',
    cameraYawDeg: 70,
    posterTimeSec: 0.4,
    ...createSideSteps({
      durationSec: 0.52,
      lengthCm: 44,
      upperBody: {
        hands: { shoulderAngles: [78, 15, 85], fingerExtension: 1, wristRotationDeg: 90 },
      },
      phases: [
        { timeSec: 0, pelvis: [0, 71], left: [-31, 0], right: [31, 0] },
        { timeSec: 0.15, pelvis: [14, 76], left: [-10, 6], right: [31, 0] },
        { timeSec: 0.27, pelvis: [26, 78], left: [13, 0], right: [43, 6] },
        { timeSec: 0.39, pelvis: [36, 75], left: [13, 0], right: [63, 6] },
      ],
    }),
  }),
  alternateSides({
    slug: 'skater-jump',
    durationSec: 1.1,
    cameraYawDeg: 68,
    posterTimeSec: 0,
    keyframes: [
      [
        0,
        {
          pelvisPosition: [-18, 70, 50],
          pelvisPitchDeg: 44,
          spineRotationDeg: -14,
          neckFlexionDeg: -26,
          leftFoot: { worldPosition: [-62, 10, -72], pitchDeg: 60, kneeSwivelDeg: 10 },
          rightFoot: { worldPosition: [0, 0, 56], yawDeg: 8 },
          leftHand: { shoulderAngles: [70, -25, 55], elbowSwivelDeg: 25, wristRotationDeg: 80 },
          rightHand: { shoulderAngles: [-30, -45, 25], wristRotationDeg: 80 },
        },
      ],
      [0.35, SKATER_TAKEOFF],
      [
        0.54,
        {
          ...createArmSwing(0),
          pelvisPosition: [-7, 100],
          pelvisPitchDeg: 22,
          neckFlexionDeg: -14,
          feet: { worldPosition: [-10, 18, 32], pitchDeg: 28, kneeSwivelDeg: 15 },
        },
      ],
      [0.73, mirrorPose(SKATER_TAKEOFF)],
    ],
  }),
];
