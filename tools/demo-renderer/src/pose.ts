// Positions are in centimeters and angles in degrees. x is forward, y is up and z is the athlete's
// right. In hand and foot targets z is outward, so one target serves both sides.

export type Point = [x: number, y: number, z?: number];
export type FloorPoint = [x: number, z: number];

type FootTarget =
  /** The sole under the ankle, before `pitchDeg` and `rollDeg`. */
  | { worldPosition: Point }
  /** Knee on the floor with the shin pointing to -x. The trunk moves to hold the contact. */
  | { kneePosition: FloorPoint }
  /** Direction of the hip-to-ankle line in the pelvis frame. `pitchDeg` is then relative to the shin. */
  | { hipAngles: [flexionDeg: number, abductionDeg: number, kneeFlexionDeg: number] };

export type FootPose = FootTarget & {
  /** Positive pivots on the ball, negative on the heel. */
  pitchDeg?: number;
  /** Positive pivots on the outer edge, negative on the inner edge. */
  rollDeg?: number;
  /** Positive turns the toes outward. */
  yawDeg?: number;
  /** Positive moves the knee outward. Defaults to `yawDeg`. */
  kneeSwivelDeg?: number;
  /** Height of the surface on which the toes bend. Defaults to the floor. */
  surfaceHeightCm?: number;
};

type HandTarget =
  /** The center of the fist, or the wrist when `palmContact` is 1. */
  | { worldPosition: Point }
  /** Elbow on the floor with the forearm pointing to +x. The trunk moves to hold the contact. */
  | { elbowPosition: FloorPoint }
  /** Offset from the shoulder midpoint, in the chest frame. */
  | { chestOffset: Point }
  /**
   * Direction of the shoulder-to-hand line in the chest frame. Elevation: 0 down, 180 overhead,
   * negative backward. Plane: 0 forward, 90 outward.
   */
  | { shoulderAngles: [elevationDeg: number, planeDeg: number, elbowFlexionDeg: number] }
  /** Straight arm with the hand above this point. The height is solved. */
  | { floorPosition: FloorPoint };

export type HandPose = HandTarget & {
  /** Positive moves the elbow outward. */
  elbowSwivelDeg?: number;
  /** 1 lays the palm flat on a surface. */
  palmContact?: number;
  /** With `palmContact`: 0 points the fingers to +x, 90 outward and 180 to -x. */
  palmYawDeg?: number;
  /** With `palmContact`: 0 is a horizontal surface and 90 is a wall, with the fingers up. */
  palmPitchDeg?: number;
  /** 0 is a fist and 1 is an open hand. */
  fingerExtension?: number;
  /** 0 is pronated, 90 neutral and 180 supinated. */
  wristRotationDeg?: number;
  /** Bends the wrist back, as in a barbell front rack. */
  wristExtensionDeg?: number;
  /** 1 holds an `alternating` load. Change it only while the hands are together. */
  gripWeight?: number;
  /** Rotation of the held dumbbell, kettlebell or backpack about the grip. */
  loadTiltDeg?: number;
  /** 0 aligns the load with the hand. 1 points a kettlebell straight down and levels a dumbbell. */
  gravityAlignment?: number;
  shoulderElevationCm?: number;
  shoulderProtractionCm?: number;
};

/** Requires exactly one of the first three fields, and a target for every limb. */
export type Pose = {
  /** Midpoint of the hips. */
  pelvisPosition?: Point;
  /** Midpoint of the shoulders. */
  shoulderPosition?: Point;
  /** Forward angle of straight legs that pivot on the ankles. The default for `pelvisPitchDeg`. */
  legPitchDeg?: number;
  /** Pelvis rotations, in order: leftward about y, rightward, forward, leftward about the spine. */
  pelvisYawDeg?: number;
  pelvisRollDeg?: number;
  pelvisPitchDeg?: number;
  pelvisTwistDeg?: number;
  /** Chest rotations from the pelvis, in order: forward, rightward, leftward about the spine. */
  spineFlexionDeg?: number;
  spineLateralFlexionDeg?: number;
  spineRotationDeg?: number;
  /** Head rotations from the chest, with the same order and signs. */
  neckFlexionDeg?: number;
  neckLateralFlexionDeg?: number;
  neckRotationDeg?: number;
  /** Center of the ball while it is out of the hands. */
  ballPosition?: Point;
  /** Center of a dumbbell whose hold is `floor`. */
  dumbbellPosition?: Point;
  feet?: FootPose;
  leftFoot?: FootPose;
  rightFoot?: FootPose;
  hands?: HandPose;
  leftHand?: HandPose;
  rightHand?: HandPose;
};
