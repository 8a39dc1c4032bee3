import { MathUtils, Quaternion, Vector3 } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { BONE_LENGTHS_CM } from '../rig/skeleton.ts';
import type { Athlete } from './athletes.ts';
import { COLORS } from './colors.ts';
import { type Part, visitVertices } from './part.ts';
import { createProfileGeometry, createShape } from './shapes.ts';

/** Distance above and below the waist over which the rotation blends from pelvis to chest. */
const BLEND_DISTANCE_CM = 16;

export function createTorsoPart({ torsoProfile }: Athlete): Part {
  const shorts = createProfileGeometry(torsoProfile, { endCm: 10, ringSpacingCm: 2 });
  const shirt = createProfileGeometry(torsoProfile, {
    startCm: 8,
    paddingCm: 0.5,
    ringSpacingCm: 2,
  });
  const localGeometry = mergeGeometries([
    createShape(shorts, COLORS.shorts),
    createShape(shirt, COLORS.shirt),
  ]).translate(0, -BONE_LENGTHS_CM.lumbar, 0);
  const worldGeometry = localGeometry.clone();
  const localNormals = localGeometry.getAttribute('normal').array;
  const worldNormals = worldGeometry.getAttribute('normal').array;
  const worldPositions = worldGeometry.getAttribute('position').array;
  const rotation = new Quaternion();
  const normal = new Vector3();
  return {
    name: 'torso',
    isStatic: false,
    poseGeometry({ waist, pelvisRotation, chestRotation }, options) {
      visitVertices(localGeometry, (vertex, index) => {
        const offset = index * 3;
        const chestWeight = MathUtils.smoothstep(vertex.y, -BLEND_DISTANCE_CM, BLEND_DISTANCE_CM);
        rotation.slerpQuaternions(pelvisRotation, chestRotation, chestWeight);
        vertex.applyQuaternion(rotation).add(waist).toArray(worldPositions, offset);
        if (!options?.skipsNormals) {
          normal
            .fromArray(localNormals, offset)
            .applyQuaternion(rotation)
            .toArray(worldNormals, offset);
        }
      });
      return worldGeometry;
    },
  };
}
