import type { FloorPoint } from './pose.ts';

export type HandHold = 'left' | 'right' | 'both';

/**
 * `both` holds a head in each hand, `goblet` is parallel to the spine, `cupped` to the forearms.
 * `alternating` follows `gripWeight`. `floor` is parallel to x, at `dumbbellPosition`.
 */
export type DumbbellHold = HandHold | 'goblet' | 'cupped' | 'alternating' | 'floor';

/** `goblet` holds the sides of the handle, with the bell toward the pelvis. */
export type KettlebellHold = HandHold | 'goblet' | 'alternating';

/** A `HandHold` suspends it by the top handle. `sides` holds it between the hands. */
export type BackpackHold = HandHold | 'sides' | 'chest';

/** `floorPosition` is the center. `yawDeg` turns it leftward. */
export type Furniture =
  | { type: 'box'; floorPosition: FloorPoint; sizeCm: [x: number, y: number, z: number] }
  | { type: 'bench' | 'chair'; floorPosition: FloorPoint; yawDeg?: 0 | 90 | 180 | 270 }
  /** `floorPosition` is the center of the base of the face that points toward x = 0. */
  | { type: 'wall'; floorPosition: FloorPoint; heightCm?: number; widthCm?: number };

export type Equipment =
  | Furniture
  | { type: 'dumbbell'; hold: DumbbellHold }
  | { type: 'kettlebell'; hold: KettlebellHold }
  | { type: 'backpack'; hold: BackpackHold }
  | { type: 'barbell' | 'ball' | 'rower' }
  | { type: 'pullUpBar'; heightCm: number }
  /** Overhead at time 0. Makes `turnCount` turns per loop at constant speed. */
  | { type: 'jumpRope'; turnCount: number };
