import { Box3, type BufferGeometry, CircleGeometry, MathUtils, Matrix4, Vector3 } from 'three';
import { type Demo, listFrameTimes } from '../demo.ts';
import { createSampler } from '../rig/createSampler.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBodyParts } from './body.ts';
import { createEquipmentParts } from './equipment/createEquipmentParts.ts';
import { type Part, visitVertices } from './part.ts';

type Scene = {
  parts: Part[];
  floor: BufferGeometry;
  /** Orthographic. Maps the view to x and y from 0 to 1, with y down and z toward the camera. */
  projection: Matrix4;
  sampleSkeleton: (timeSec: number) => Skeleton;
};

const DEFAULT_CAMERA_PITCH_DEG = 11;
const MINIMUM_VIEW_SIZE_CM = 140;
const VIEW_FILL_FRACTION = 0.92;
const MINIMUM_FLOOR_RADIUS_CM = 55;
const FLOOR_MARGIN_CM = 5;

/** The camera and floor are fitted to the keyframes and to this many evenly spaced frames. */
const FIT_FRAME_COUNT = 11;

function visitMotionVertices(
  parts: Part[],
  skeletons: Skeleton[],
  visitVertex: (vertex: Vector3) => void,
): void {
  for (const skeleton of skeletons) {
    for (const part of parts) {
      visitVertices(part.poseGeometry(skeleton), visitVertex);
    }
  }
}

/** Returns a disc that lies under `parts` in all `skeletons`. */
function fitFloor(parts: Part[], skeletons: Skeleton[]): BufferGeometry {
  const bounds = new Box3();
  visitMotionVertices(parts, skeletons, (vertex) => bounds.expandByPoint(vertex.setY(0)));
  const center = bounds.getCenter(new Vector3());
  let radiusCm = MINIMUM_FLOOR_RADIUS_CM;
  visitMotionVertices(parts, skeletons, (vertex) => {
    radiusCm = Math.max(radiusCm, vertex.setY(0).distanceTo(center) + FLOOR_MARGIN_CM);
  });
  return new CircleGeometry(radiusCm, 96).rotateX(-Math.PI / 2).translate(center.x, -1, center.z);
}

export function createScene(demo: Demo): Scene {
  const { cameraYawDeg, cameraPitchDeg = DEFAULT_CAMERA_PITCH_DEG, equipment = [] } = demo;
  const sampleSkeleton = createSampler(demo);
  const parts = [...createBodyParts(demo), ...equipment.flatMap(createEquipmentParts)];
  const skeletons = [
    ...demo.keyframes.map(([timeSec]) => timeSec),
    ...listFrameTimes(demo, FIT_FRAME_COUNT),
  ].map(sampleSkeleton);
  const floor = fitFloor(parts, skeletons);

  const view = new Matrix4()
    .makeRotationX(MathUtils.degToRad(cameraPitchDeg))
    .multiply(new Matrix4().makeRotationY(MathUtils.degToRad(-cameraYawDeg)));
  const viewBounds = new Box3();
  const includeVertex = (vertex: Vector3): Box3 =>
    viewBounds.expandByPoint(vertex.applyMatrix4(view));
  visitMotionVertices(parts, skeletons, includeVertex);
  visitVertices(floor, includeVertex);

  const center = viewBounds.getCenter(new Vector3());
  const size = viewBounds.getSize(new Vector3());
  const scale = VIEW_FILL_FRACTION / Math.max(size.x, size.y, MINIMUM_VIEW_SIZE_CM);
  const projection = new Matrix4()
    .makeScale(scale, -scale, 1)
    .setPosition(0.5 - center.x * scale, 0.5 + center.y * scale, 0)
    .multiply(view);
  return { parts, floor, projection, sampleSkeleton };
}
