import { type BufferGeometry, Quaternion, TorusGeometry } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import type { BackpackHold } from '../../equipment.ts';
import type { Skeleton } from '../../rig/skeleton.ts';
import { COLORS } from '../colors.ts';
import { type Part, type Transform, createRigidPart } from '../part.ts';
import { createShape } from '../shapes.ts';
import { calculateGobletTransform, calculateGripTransform } from './grips.ts';

const HANDLE_HEIGHT_CM = 23;

/** Centered on the origin, with the pocket toward +x. */
function createBagShape(): BufferGeometry {
  return mergeGeometries([
    createShape(mergeVertices(new RoundedBoxGeometry(15, 38, 28, 3, 6.5)), COLORS.load),
    createShape(mergeVertices(new RoundedBoxGeometry(7, 16, 20, 2, 3)), COLORS.loadTrim, [7, -7]),
    createShape(new TorusGeometry(6, 0.9, 6, 16).rotateY(Math.PI / 2), COLORS.loadTrim, [
      0,
      HANDLE_HEIGHT_CM - 6,
    ]),
  ]);
}

function getChestTransform({ chest, chestRotation }: Skeleton): Transform {
  return [chest, chestRotation];
}

export function createBackpackPart(hold: BackpackHold): Part {
  const bag = createBagShape();
  switch (hold) {
    case 'chest':
      return createRigidPart('backpack', getChestTransform, [bag.translate(20.5, -12, 0)]);
    case 'sides':
      return createRigidPart('backpack', calculateGobletTransform, [bag]);
    case 'left':
    case 'right':
    case 'both':
      // In one hand the flat side faces the leg.
      bag.rotateY({ left: Math.PI / 2, right: -Math.PI / 2, both: 0 }[hold]);
      return createRigidPart(
        'backpack',
        (skeleton) => [calculateGripTransform(skeleton, hold)[0], new Quaternion()],
        [bag.translate(0, -HANDLE_HEIGHT_CM, 0)],
      );
  }
}
