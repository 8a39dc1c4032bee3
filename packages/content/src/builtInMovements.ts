import type { Movement } from '@coached/domain/movement';
import { backpackMovements } from './catalog/backpackMovements.ts';
import { barbellLegs } from './catalog/barbellLegs.ts';
import { barbellUpperBody } from './catalog/barbellUpperBody.ts';
import { bodyweightCardio } from './catalog/bodyweightCardio.ts';
import { bodyweightCore } from './catalog/bodyweightCore.ts';
import { bodyweightHinge } from './catalog/bodyweightHinge.ts';
import { bodyweightLegs } from './catalog/bodyweightLegs.ts';
import { bodyweightPull } from './catalog/bodyweightPull.ts';
import { bodyweightPush } from './catalog/bodyweightPush.ts';
import { boxMovements } from './catalog/boxMovements.ts';
import { chairMovements } from './catalog/chairMovements.ts';
import { dumbbellCore } from './catalog/dumbbellCore.ts';
import { dumbbellLegs } from './catalog/dumbbellLegs.ts';
import { dumbbellUpperBody } from './catalog/dumbbellUpperBody.ts';
import { jumpRopeMovements } from './catalog/jumpRopeMovements.ts';
import { kettlebellCore } from './catalog/kettlebellCore.ts';
import { kettlebellLegs } from './catalog/kettlebellLegs.ts';
import { kettlebellUpperBody } from './catalog/kettlebellUpperBody.ts';
import { medicineBallMovements } from './catalog/medicineBallMovements.ts';
import { pullUpBarMovements } from './catalog/pullUpBarMovements.ts';
import { rowerMovements } from './catalog/rowerMovements.ts';
import { stretches } from './catalog/stretches.ts';
import { warmUpDrills } from './catalog/warmUpDrills.ts';

export const builtInMovements: Movement[] = [
  ...bodyweightLegs,
  ...bodyweightHinge,
  ...bodyweightPush,
  ...bodyweightPull,
  ...bodyweightCore,
  ...bodyweightCardio,
  ...chairMovements,
  ...backpackMovements,
  ...dumbbellLegs,
  ...dumbbellUpperBody,
  ...dumbbellCore,
  ...kettlebellLegs,
  ...kettlebellUpperBody,
  ...kettlebellCore,
  ...barbellLegs,
  ...barbellUpperBody,
  ...pullUpBarMovements,
  ...boxMovements,
  ...medicineBallMovements,
  ...jumpRopeMovements,
  ...rowerMovements,
  ...warmUpDrills,
  ...stretches,
];
