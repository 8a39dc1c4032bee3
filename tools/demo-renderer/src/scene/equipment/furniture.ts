import { Box3, MathUtils, Matrix4, Vector3 } from 'three';
import type { Furniture } from '../../equipment.ts';
import type { Point } from '../../pose.ts';
import { SIDE_SIGNS } from '../../rig/skeleton.ts';
import { createVector } from '../../rig/transforms.ts';
import { COLORS } from '../colors.ts';
import { type Part, createStaticPart } from '../part.ts';
import { createCuboid } from '../shapes.ts';

const WALL_THICKNESS_CM = 8;
const COLOR_BY_TYPE = {
  box: COLORS.wood,
  chair: COLORS.wood,
  bench: COLORS.iron,
  wall: COLORS.wall,
};

function createBox(center: Point, sizeCm: Point): Box3 {
  return new Box3().setFromCenterAndSize(createVector(center), createVector(sizeCm));
}

function listLocalBoxes(furniture: Furniture): Box3[] {
  switch (furniture.type) {
    case 'box':
      return [createBox([0, furniture.sizeCm[1] / 2], furniture.sizeCm)];
    case 'wall': {
      const { floorPosition, heightCm = 200, widthCm = 110 } = furniture;
      const centerX = (Math.sign(floorPosition[0]) * WALL_THICKNESS_CM) / 2;
      return [createBox([centerX, heightCm / 2], [WALL_THICKNESS_CM, heightCm, widthCm])];
    }
    case 'bench':
      return [
        createBox([0, 40.5], [120, 7, 28]),
        ...SIDE_SIGNS.flatMap((sign) => [
          createBox([45 * sign, 20], [5, 38, 5]),
          createBox([45 * sign, 2], [6, 4, 34]),
        ]),
      ];
    case 'chair':
      return [
        createBox([0, 41.5], [42, 5, 46]),
        createBox([-19, 78], [4, 18, 46]),
        ...SIDE_SIGNS.flatMap((sign) => [
          createBox([18, 20, 20 * sign], [3.5, 40, 3.5]),
          createBox([-19, 40, 20 * sign], [3.5, 80, 3.5]),
        ]),
      ];
  }
}

/** Returns the world-space solids, for drawing and for the penetration check. */
export function listFurnitureBoxes(furniture: Furniture): Box3[] {
  const [x, z] = furniture.floorPosition;
  const yawDeg = 'yawDeg' in furniture ? (furniture.yawDeg ?? 0) : 0;
  const matrix = new Matrix4().makeRotationY(MathUtils.degToRad(yawDeg)).setPosition(x, 0, z);
  return listLocalBoxes(furniture).map((box) => box.applyMatrix4(matrix));
}

export function createFurniturePart(furniture: Furniture): Part {
  const shapes = listFurnitureBoxes(furniture).map((box) =>
    createCuboid(
      COLOR_BY_TYPE[furniture.type],
      box.getCenter(new Vector3()).toArray(),
      box.getSize(new Vector3()).toArray(),
    ),
  );
  return createStaticPart(furniture.type, shapes);
}
