import { type BufferGeometry, Matrix3, Matrix4, type Quaternion, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Skeleton } from '../rig/skeleton.ts';

export type Part = {
  name: string;
  /** True when the geometry is the same in every frame. */
  isStatic: boolean;
  /** Returns world-space geometry that is valid until the next call. Only shading needs normals. */
  poseGeometry(skeleton: Skeleton, options?: { skipsNormals: boolean }): BufferGeometry;
};

export type Transform = [position: Vector3, rotation: Quaternion, scale?: Vector3];

const UNIT_SCALE = new Vector3(1, 1, 1);

export function createStaticPart(name: string, shapes: BufferGeometry[]): Part {
  const geometry = mergeGeometries(shapes);
  return { name, isStatic: true, poseGeometry: () => geometry };
}

export function createRigidPart(
  name: string,
  calculateTransform: (skeleton: Skeleton) => Transform,
  shapes: BufferGeometry[],
): Part {
  const localGeometry = mergeGeometries(shapes);
  const worldGeometry = localGeometry.clone();
  return {
    name,
    isStatic: false,
    poseGeometry(skeleton, options) {
      const [position, rotation, scale = UNIT_SCALE] = calculateTransform(skeleton);
      const matrix = new Matrix4().compose(position, rotation, scale);
      const positions = worldGeometry.getAttribute('position');
      positions.array.set(localGeometry.getAttribute('position').array);
      positions.applyMatrix4(matrix);
      if (!options?.skipsNormals) {
        const normals = worldGeometry.getAttribute('normal');
        normals.array.set(localGeometry.getAttribute('normal').array);
        normals.applyNormalMatrix(new Matrix3().getNormalMatrix(matrix));
      }
      return worldGeometry;
    },
  };
}

/** Every call of `visitVertex` receives the same, reused vector. */
export function visitVertices(
  geometry: BufferGeometry,
  visitVertex: (vertex: Vector3, index: number) => void,
): void {
  const positions = geometry.getAttribute('position');
  const vertex = new Vector3();
  for (let index = 0; index < positions.count; index++) {
    visitVertex(vertex.fromArray(positions.array, index * 3), index);
  }
}
