import { type BufferGeometry, MathUtils, Quaternion, Vector3 } from 'three';
import { SIDE_SIGNS, type Skeleton } from '../../rig/skeleton.ts';
import { UP, calculateDirection } from '../../rig/transforms.ts';
import { COLORS } from '../colors.ts';
import { type Part, type Transform, createRigidPart, createStaticPart } from '../part.ts';
import { createCuboid, createCylinder } from '../shapes.ts';
import { calculateBarTransform } from './grips.ts';

const CHAIN_ORIGIN = new Vector3(92, 72, 0);
const FOOTPLATE_PITCH_DEG = 42;

function createFrameShapes(): BufferGeometry[] {
  const rail = createCuboid(COLORS.steel, [-8, 27], [140, 6, 7]);
  const flywheel = createCylinder(COLORS.load, 23, [106, 58, -9], [106, 58, 9]);
  const hub = createCylinder(COLORS.iron, 10, [106, 58, -10], [106, 58, 10]);
  const supports = [
    createCylinder(COLORS.iron, 3.5, [58, 27], [100, 52]),
    createCylinder(COLORS.iron, 2.6, [-72, 2], [-72, 26]),
    createCylinder(COLORS.iron, 2.6, [106, 2], [106, 40]),
    ...[-72, 106].map((x) => createCuboid(COLORS.iron, [x, 2], [6, 4, 46])),
  ];
  const footplates = SIDE_SIGNS.map((sign) =>
    createCuboid(COLORS.iron, [10, -4.5], [32, 3, 14])
      .rotateZ(MathUtils.degToRad(FOOTPLATE_PITCH_DEG))
      .translate(37, 19, 10.5 * sign),
  );
  return [rail, flywheel, hub, ...supports, ...footplates];
}

/** Scales a chain of length 1 from the flywheel to the handle. */
function calculateChainTransform(skeleton: Skeleton): Transform {
  const [handle] = calculateBarTransform(skeleton);
  const rotation = new Quaternion().setFromUnitVectors(
    UP,
    calculateDirection(CHAIN_ORIGIN, handle),
  );
  return [CHAIN_ORIGIN, rotation, new Vector3(1, CHAIN_ORIGIN.distanceTo(handle), 1)];
}

export function createRowerParts(): Part[] {
  return [
    createStaticPart('rower', createFrameShapes()),
    createRigidPart(
      'rower seat',
      ({ pelvis }) => [new Vector3(pelvis.x, 33, 0), new Quaternion()],
      [createCuboid(COLORS.load, [0, 0], [26, 6, 30])],
    ),
    createRigidPart('rower handle', calculateBarTransform, [
      createCylinder(COLORS.load, 1.7, [0, 0, -27], [0, 0, 27]),
    ]),
    createRigidPart('rower chain', calculateChainTransform, [
      createCylinder(COLORS.steel, 0.6, [0, 0], [0, 1]),
    ]),
  ];
}
