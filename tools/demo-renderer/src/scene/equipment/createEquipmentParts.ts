import type { Equipment } from '../../equipment.ts';
import { SIDE_SIGNS } from '../../rig/skeleton.ts';
import { COLORS } from '../colors.ts';
import { type Part, createStaticPart } from '../part.ts';
import { createCylinder } from '../shapes.ts';
import { createBackpackPart } from './backpack.ts';
import {
  createBallPart,
  createBarbellPart,
  createDumbbellPart,
  createKettlebellPart,
} from './freeWeights.ts';
import { createFurniturePart } from './furniture.ts';
import { createJumpRopePart } from './jumpRope.ts';
import { createRowerParts } from './rower.ts';

function createPullUpBarPart(heightCm: number): Part {
  const shapes = SIDE_SIGNS.flatMap((sign) => [
    createCylinder(COLORS.steel, 1.7, [0, heightCm], [0, heightCm, 62 * sign]),
    createCylinder(COLORS.iron, 2.6, [0, 2, 62 * sign], [0, heightCm + 5, 62 * sign]),
    createCylinder(COLORS.iron, 2.6, [-35, 2.6, 62 * sign], [35, 2.6, 62 * sign]),
  ]);
  return createStaticPart('pullUpBar', shapes);
}

export function createEquipmentParts(equipment: Equipment): Part[] {
  switch (equipment.type) {
    case 'box':
    case 'bench':
    case 'chair':
    case 'wall':
      return [createFurniturePart(equipment)];
    case 'dumbbell':
      return [createDumbbellPart(equipment.hold)];
    case 'kettlebell':
      return [createKettlebellPart(equipment.hold)];
    case 'backpack':
      return [createBackpackPart(equipment.hold)];
    case 'barbell':
      return [createBarbellPart()];
    case 'ball':
      return [createBallPart()];
    case 'pullUpBar':
      return [createPullUpBarPart(equipment.heightCm)];
    case 'jumpRope':
      return [createJumpRopePart(equipment.turnCount)];
    case 'rower':
      return createRowerParts();
  }
}
