import { type BufferGeometry, Vector3 } from 'three';
import { SIDE_SIGNS, type Side } from '../rig/skeleton.ts';
import { FORWARD, composeRotation, offsetPoint } from '../rig/transforms.ts';
import type { Athlete } from './athletes.ts';
import { COLORS } from './colors.ts';
import { type Part, createRigidPart } from './part.ts';
import {
  type Profile,
  type ProfileOptions,
  createEllipsoid,
  createShape,
  createProfileGeometry,
  createSphere,
} from './shapes.ts';

const THIGH: Profile = [
  [0, 9, 8.4, 0],
  [12, 9, 8.3, 0.4],
  [27, 7.6, 7, 0.5],
  [38, 5.7, 5.5, 0],
  [43, 5.2, 5.2, 0],
];
const SHIN: Profile = [
  [0, 5.2, 5.2, 0],
  [5, 5.2, 5.1, -0.3],
  [14, 6, 5.5, -1.1],
  [28, 4, 3.8, -0.3],
  [37, 3.2, 3, 0],
  [42, 3.2, 3, 0],
];
const UPPER_ARM: Profile = [
  [0, 5, 5, 0],
  [7, 5.6, 5.4, 0],
  [17, 5.3, 4.6, 0.2],
  [26, 4, 3.8, 0],
  [30, 3.8, 3.8, 0],
];
const FOREARM: Profile = [
  [0, 3.8, 3.8, 0],
  [7, 4.3, 4, 0],
  [19, 2.9, 2.7, 0],
  [26, 2.5, 2.4, 0],
];
const FIST_RADII_CM = new Vector3(3.6, 5.8, 4);
const OPEN_HAND_RADII_CM = new Vector3(1.9, 8.8, 4.1);

/** Returns a profiled tube that extends from the joint along -y. */
function createSegment(color: number, profile: Profile, options: ProfileOptions): BufferGeometry {
  return createShape(createProfileGeometry(profile, options).rotateX(Math.PI), color);
}

export function createLegParts(athlete: Athlete, side: Side): Part[] {
  const { skinColor, shortsLengthCm, legGirth: girth } = athlete;
  return [
    createRigidPart('thigh', ({ legs }) => [legs[side].root, legs[side].upperRotation], [
      createEllipsoid(COLORS.shorts, [0, 0], [9 * girth + 0.5, 9.5, 8.4 * girth + 0.5]),
      createSegment(COLORS.shorts, THIGH, { girth, endCm: shortsLengthCm, paddingCm: 0.5 }),
      createSegment(skinColor, THIGH, { girth, startCm: shortsLengthCm - 5 }),
    ]),
    createRigidPart('shin', ({ legs }) => [legs[side].middle, legs[side].lowerRotation], [
      createSphere(skinColor, 5.2 * girth),
      createSegment(skinColor, SHIN, { girth, endCm: 38 }),
      createSegment(COLORS.sole, SHIN, { girth, startCm: 35, paddingCm: 0.25 }),
    ]),
    createRigidPart('foot', ({ legs }) => [legs[side].end, legs[side].footRotation], [
      createSphere(COLORS.shoe, 3.9),
      createEllipsoid(COLORS.shoe, [-1, -3.4], [5.2, 4.4, 4.1]),
      createEllipsoid(COLORS.shoe, [5.6, -3.5], [10, 3.8, 4.4], -14),
      createEllipsoid(COLORS.sole, [5, -6.4], [10.5, 1.6, 4.9]),
      createEllipsoid(COLORS.sole, [-1, -6.2], [5.8, 1.8, 4.5]),
    ]),
    createRigidPart('toes', ({ legs }) => [legs[side].ball, legs[side].toeRotation], [
      createEllipsoid(COLORS.shoe, [0.8, 0], [6.2, 2.6, 4.4]),
      createEllipsoid(COLORS.sole, [0.6, -1.6], [7, 1.4, 5]),
    ]),
  ];
}

function createHandParts(skinColor: number, side: Side): Part[] {
  const fingers = createRigidPart(
    'hand',
    ({ arms }) => {
      const { wrist, handRotation, palmContact, fingerExtension } = arms[side];
      const center = offsetPoint(wrist, handRotation, [palmContact, 5.4 + 2 * fingerExtension]);
      const radiiCm = FIST_RADII_CM.clone().lerp(OPEN_HAND_RADII_CM, fingerExtension);
      return [center, handRotation, radiiCm.divideScalar(FIST_RADII_CM.y)];
    },
    [createSphere(skinColor, FIST_RADII_CM.y)],
  );
  const thumb = createRigidPart(
    'hand',
    ({ arms }) => {
      const { wrist, handRotation, palmContact, fingerExtension } = arms[side];
      const abductionDeg = -SIDE_SIGNS[side] * (25 + 15 * fingerExtension);
      const rotation = composeRotation([FORWARD, abductionDeg]).premultiply(handRotation);
      return [offsetPoint(wrist, rotation, [palmContact, 5.5]), rotation];
    },
    [createEllipsoid(skinColor, [0, 0], [1.5, 4, 1.5])],
  );
  return [fingers, thumb];
}

export function createArmParts(athlete: Athlete, side: Side): Part[] {
  const { skinColor, armGirth: girth } = athlete;
  return [
    createRigidPart('upper arm', ({ arms }) => [arms[side].root, arms[side].upperRotation], [
      createSphere(COLORS.shirt, 5 * girth + 0.47),
      createSegment(COLORS.shirt, UPPER_ARM, { girth, endCm: 13, paddingCm: 0.45 }),
      createSegment(skinColor, UPPER_ARM, { girth, startCm: 8 }),
    ]),
    createRigidPart('forearm', ({ arms }) => [arms[side].middle, arms[side].lowerRotation], [
      createSphere(skinColor, 3.8 * girth),
      createSegment(skinColor, FOREARM, { girth }),
      createSphere(skinColor, 2.55 * girth, [0, -26]),
    ]),
    ...createHandParts(skinColor, side),
  ];
}
