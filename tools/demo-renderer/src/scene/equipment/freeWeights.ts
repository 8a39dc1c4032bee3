import { type BufferGeometry, Quaternion, TorusGeometry, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { DumbbellHold, HandHold, KettlebellHold } from '../../equipment.ts';
import { SIDE_SIGNS, type Skeleton } from '../../rig/skeleton.ts';
import { FORWARD, RIGHT, UP, composeRotation, convertToWorld } from '../../rig/transforms.ts';
import { COLORS } from '../colors.ts';
import { type Part, type Transform, createRigidPart } from '../part.ts';
import { createCylinder, createShape, createSphere } from '../shapes.ts';
import {
  calculateAlternatingTransform,
  calculateBarTransform,
  calculateGobletTransform,
  calculateGripTransform,
  getHoldingArm,
} from './grips.ts';

const DOWN = new Vector3(0, -1, 0);
const BALL_RADIUS_CM = 14;

/** The handle follows z. */
function createDumbbellShape(): BufferGeometry {
  return mergeGeometries(
    SIDE_SIGNS.flatMap((sign) => [
      createCylinder(COLORS.steel, 1.6, [0, 0], [0, 0, 14.4 * sign]),
      createCylinder(COLORS.load, 5.8, [0, 0, 6.5 * sign], [0, 0, 14 * sign]),
    ]),
  );
}

function calculateDumbbellTransform(skeleton: Skeleton, hold: 'left' | 'right'): Transform {
  const [grip, rotation] = calculateGripTransform(skeleton, hold);
  const { loadTiltDeg, gravityAlignment } = getHoldingArm(skeleton, hold);
  const tiltDeg = hold === 'left' ? loadTiltDeg : -loadTiltDeg;
  rotation.multiply(composeRotation([FORWARD, tiltDeg]));
  const handleAxis = convertToWorld(RIGHT, rotation);
  const levelRotation = new Quaternion()
    .setFromUnitVectors(handleAxis, handleAxis.clone().setY(0).normalize())
    .multiply(rotation);
  return [grip, rotation.slerp(levelRotation, gravityAlignment)];
}

export function createDumbbellPart(hold: DumbbellHold): Part {
  const shape = createDumbbellShape();
  switch (hold) {
    case 'both':
      return createRigidPart('dumbbell', calculateBarTransform, [shape]);
    case 'goblet':
      return createRigidPart('dumbbell', calculateGobletTransform, [
        shape.rotateX(Math.PI / 2).translate(0, -6, 0),
      ]);
    case 'cupped':
      return createRigidPart('dumbbell', (skeleton) => calculateGripTransform(skeleton, 'both'), [
        shape.rotateX(Math.PI / 2).translate(0, 8, 0),
      ]);
    case 'alternating':
      return createRigidPart(
        'dumbbell',
        (skeleton) => calculateAlternatingTransform(skeleton, calculateDumbbellTransform),
        [shape],
      );
    case 'floor':
      return createRigidPart(
        'dumbbell',
        ({ dumbbellPosition }) => [dumbbellPosition, composeRotation([UP, 90])],
        [shape],
      );
    case 'left':
    case 'right':
      return createRigidPart('dumbbell', (skeleton) => calculateDumbbellTransform(skeleton, hold), [
        shape,
      ]);
  }
}

function calculateKettlebellTransform(skeleton: Skeleton, hold: HandHold): Transform {
  const [grip, rotation] = calculateGripTransform(skeleton, hold);
  const { loadTiltDeg, gravityAlignment } = getHoldingArm(skeleton, hold);
  rotation.multiply(composeRotation([RIGHT, loadTiltDeg]));
  const suspendedRotation = new Quaternion()
    .setFromUnitVectors(convertToWorld(UP, rotation), DOWN)
    .multiply(rotation);
  return [grip, rotation.slerp(suspendedRotation, gravityAlignment)];
}

export function createKettlebellPart(hold: KettlebellHold): Part {
  const shape = mergeGeometries([
    createSphere(COLORS.load, 10, [0, 19]),
    createShape(new TorusGeometry(8.8, 1.6, 8, 24).rotateY(Math.PI / 2), COLORS.load, [0, 7.5]),
  ]);
  if (hold === 'alternating') {
    return createRigidPart(
      'kettlebell',
      (skeleton) => calculateAlternatingTransform(skeleton, calculateKettlebellTransform),
      [shape],
    );
  }
  if (hold === 'goblet') {
    return createRigidPart('kettlebell', calculateGobletTransform, [
      shape.rotateZ(Math.PI).translate(0, 5, 0),
    ]);
  }
  return createRigidPart('kettlebell', (skeleton) => calculateKettlebellTransform(skeleton, hold), [
    shape,
  ]);
}

export function createBarbellPart(): Part {
  const shapes = SIDE_SIGNS.flatMap((sign) => [
    createCylinder(COLORS.steel, 1.5, [0, 0, 0], [0, 0, 62 * sign]),
    createCylinder(COLORS.steel, 2.5, [0, 0, 60 * sign], [0, 0, 84 * sign]),
    createCylinder(COLORS.iron, 6.5, [0, 0, 62 * sign], [0, 0, 70 * sign]),
    createCylinder(COLORS.load, 22.5, [0, 0, 63 * sign], [0, 0, 69 * sign]),
  ]);
  return createRigidPart('barbell', calculateBarTransform, shapes);
}

export function createBallPart(): Part {
  return createRigidPart('ball', ({ ballPosition }) => [ballPosition, new Quaternion()], [
    createSphere(COLORS.load, BALL_RADIUS_CM),
  ]);
}
