import {
  type BufferGeometry,
  Color,
  CubicInterpolant,
  CylinderGeometry,
  Float32BufferAttribute,
  LatheGeometry,
  MathUtils,
  Quaternion,
  SphereGeometry,
  Vector2,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import type { Point } from '../pose.ts';
import { UP, createVector, calculateDirection, calculateMidpoint } from '../rig/transforms.ts';

/** Elliptical cross-sections along a bone. */
export type Profile = [
  distance: number,
  halfDepth: number,
  halfWidth: number,
  forwardOffset: number,
][];

export type ProfileOptions = {
  startCm?: number;
  endCm?: number;
  girth?: number;
  paddingCm?: number;
  ringSpacingCm?: number;
};

const RADIAL_SEGMENT_COUNT = 16;

/** Gives the indexed `geometry` the vertex `color` and translates it to `position`. */
export function createShape(
  geometry: BufferGeometry,
  color: number,
  position?: Point,
): BufferGeometry {
  const linearColor = new Color(color);
  const colors = new Float32Array(geometry.getAttribute('position').count * 3);
  for (let offset = 0; offset < colors.length; offset += 3) {
    linearColor.toArray(colors, offset);
  }
  return geometry
    .deleteAttribute('uv')
    .setAttribute('color', new Float32BufferAttribute(colors, 3))
    .translate(...createVector(position).toArray());
}

/** `tiltDeg` rotates the ellipsoid about z. Small ellipsoids get fewer segments. */
export function createEllipsoid(
  color: number,
  center: Point,
  radiiCm: Required<Point>,
  tiltDeg = 0,
): BufferGeometry {
  const segmentCount = Math.round(7 * Math.sqrt((radiiCm[0] + radiiCm[1] + radiiCm[2]) / 3));
  const geometry = new SphereGeometry(1, segmentCount, Math.round(segmentCount * 0.6));
  return createShape(
    geometry.scale(...radiiCm).rotateZ(MathUtils.degToRad(tiltDeg)),
    color,
    center,
  );
}

export function createSphere(
  color: number,
  radiusCm: number,
  center: Point = [0, 0],
): BufferGeometry {
  return createEllipsoid(color, center, [radiusCm, radiusCm, radiusCm]);
}

export function createCylinder(
  color: number,
  radiusCm: number,
  startPoint: Point,
  endPoint: Point,
): BufferGeometry {
  const start = createVector(startPoint);
  const end = createVector(endPoint);
  const segmentCount = Math.round(9 * Math.sqrt(radiusCm));
  const geometry = new CylinderGeometry(radiusCm, radiusCm, start.distanceTo(end), segmentCount);
  geometry.applyQuaternion(new Quaternion().setFromUnitVectors(UP, calculateDirection(start, end)));
  return createShape(geometry, color, calculateMidpoint(start, end).toArray());
}

export function createCuboid(
  color: number,
  center: Point,
  sizeCm: Required<Point>,
): BufferGeometry {
  return createShape(mergeVertices(new RoundedBoxGeometry(...sizeCm, 2, 1.5)), color, center);
}

/** Returns a tube along +y whose cross-sections follow `profile`. */
export function createProfileGeometry(
  profile: Profile,
  options: ProfileOptions = {},
): BufferGeometry {
  const distances = profile.map(([distance]) => distance);
  const {
    startCm = Math.min(...distances),
    endCm = Math.max(...distances),
    girth = 1,
    paddingCm = 0,
    ringSpacingCm = 4,
  } = options;
  const sectionValues = new Float32Array(profile.flatMap((row) => row.slice(1)));
  const sections = new CubicInterpolant(new Float32Array(distances), sectionValues, 3);
  const stepCount = Math.ceil((endCm - startCm) / ringSpacingCm);
  const rings = Array.from(
    { length: stepCount + 1 },
    (_, index) => new Vector2(1, MathUtils.lerp(startCm, endCm, index / stepCount)),
  );
  const tube = new LatheGeometry(rings, RADIAL_SEGMENT_COUNT);
  // Merging the seam vertices keeps the recomputed normals continuous.
  const geometry = mergeVertices(tube.deleteAttribute('uv').deleteAttribute('normal'));
  const positions = geometry.getAttribute('position');
  for (let index = 0; index < positions.count; index++) {
    const [halfDepth = 0, halfWidth = 0, forwardOffset = 0] = sections.evaluate(
      positions.getY(index),
    );
    positions.setX(index, positions.getX(index) * (halfDepth * girth + paddingCm) + forwardOffset);
    positions.setZ(index, positions.getZ(index) * (halfWidth * girth + paddingCm));
  }
  geometry.computeVertexNormals();
  return geometry;
}
