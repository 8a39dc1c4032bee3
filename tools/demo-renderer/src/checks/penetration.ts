import { type Box3, Line3, Vector3 } from 'three';
import type { Skeleton } from '../rig/skeleton.ts';
import { type Part, visitVertices } from '../scene/part.ts';
import type { Measurement } from './limits.ts';

type Capsule = { name: string; axis: Line3; radiusCm: number };

const BAR_PART_NAMES = ['barbell', 'pullUpBar', 'rower handle'];
const BAR_SAMPLE_COUNT = 20;

/** Returns the distance from `point` to the nearest face of the box; negative outside it. */
function calculateDepthCm({ min, max }: Box3, { x, y, z }: Vector3): number {
  return Math.min(x - min.x, max.x - x, y - min.y, max.y - y, z - min.z, max.z - z);
}

/** Measures how far the body `part` is inside the floor and inside `furnitureBoxes`. */
export function measureBodyPenetration(
  part: Part,
  skeleton: Skeleton,
  furnitureBoxes: Box3[],
): Measurement[] {
  let floorDepthCm = 0;
  let furnitureDepthCm = 0;
  visitVertices(part.poseGeometry(skeleton, { skipsNormals: true }), (vertex) => {
    floorDepthCm = Math.max(floorDepthCm, -vertex.y);
    for (const box of furnitureBoxes) {
      furnitureDepthCm = Math.max(furnitureDepthCm, calculateDepthCm(box, vertex));
    }
  });
  return [
    ['floor penetration', floorDepthCm, part.name],
    ['furniture penetration', furnitureDepthCm, part.name],
  ];
}

function listBodyCapsules({ head, pelvis, waist, chest, legs }: Skeleton): Capsule[] {
  return [
    { name: 'head', axis: new Line3(head, head.clone().lerp(chest, 0.01)), radiusCm: 9 },
    { name: 'torso', axis: new Line3(pelvis, waist), radiusCm: 10 },
    { name: 'torso', axis: new Line3(waist, chest), radiusCm: 10 },
    ...legs.flatMap(({ root, middle, end }) => [
      { name: 'thigh', axis: new Line3(root, root.clone().lerp(middle, 0.6)), radiusCm: 8 },
      { name: 'thigh', axis: new Line3(root, middle), radiusCm: 5.2 },
      { name: 'shin', axis: new Line3(middle, end), radiusCm: 4 },
    ]),
  ];
}

/** Measures how far the equipment `part` is inside the floor and inside the body. */
export function measureEquipmentPenetration(part: Part, skeleton: Skeleton): Measurement[] {
  const points: Vector3[] = [];
  visitVertices(part.poseGeometry(skeleton, { skipsNormals: true }), (vertex) =>
    points.push(vertex.clone()),
  );
  if (BAR_PART_NAMES.includes(part.name)) {
    // A cylinder has vertices only at its ends, so the span between the hands is sampled.
    const gripSpan = new Line3(skeleton.arms[0].end, skeleton.arms[1].end);
    for (let index = 0; index <= BAR_SAMPLE_COUNT; index++) {
      points.push(gripSpan.at(index / BAR_SAMPLE_COUNT, new Vector3()));
    }
  }
  const calculateMaximum = (measurePoint: (point: Vector3) => number): number =>
    points.reduce((maximum, point) => Math.max(maximum, measurePoint(point)), 0);
  const closestPoint = new Vector3();
  return [
    ['floor penetration', calculateMaximum((point) => -point.y), part.name],
    ...listBodyCapsules(skeleton).map(({ name, axis, radiusCm }): Measurement => [
      'equipment penetration',
      calculateMaximum(
        (point) => radiusCm - axis.closestPointToPoint(point, true, closestPoint).distanceTo(point),
      ),
      `${part.name} in ${name}`,
    ]),
  ];
}
