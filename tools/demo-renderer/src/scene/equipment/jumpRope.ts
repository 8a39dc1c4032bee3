import { CatmullRomCurve3, TubeGeometry, type Vector3 } from 'three';
import type { Skeleton } from '../../rig/skeleton.ts';
import { COLORS } from '../colors.ts';
import type { Part } from '../part.ts';
import { createShape } from '../shapes.ts';

const TURN_RADIUS_CM = 106;
const ROPE_RADIUS_CM = 0.8;
const SEGMENT_COUNT = 40;

/** Returns half an ellipse between the hands, flattened where it meets the floor. */
function listRopePoints({ arms: [left, right] }: Skeleton, turnAngleRad: number): Vector3[] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const ellipseAngleRad = (Math.PI * index) / SEGMENT_COUNT;
    const radiusCm = TURN_RADIUS_CM * Math.sin(ellipseAngleRad);
    const point = left.end.clone().lerp(right.end, (1 - Math.cos(ellipseAngleRad)) / 2);
    point.x += radiusCm * Math.sin(turnAngleRad);
    point.y = Math.max(ROPE_RADIUS_CM, point.y + radiusCm * Math.cos(turnAngleRad));
    return point;
  });
}

export function createJumpRopePart(turnCount: number): Part {
  return {
    name: 'jumpRope',
    isStatic: false,
    poseGeometry(skeleton) {
      const points = listRopePoints(skeleton, 2 * Math.PI * turnCount * skeleton.loopFraction);
      return createShape(
        new TubeGeometry(new CatmullRomCurve3(points), SEGMENT_COUNT * 2, ROPE_RADIUS_CM, 6),
        COLORS.load,
      );
    },
  };
}
