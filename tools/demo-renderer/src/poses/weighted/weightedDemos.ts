import type { Demo } from '../../demo.ts';
import { BARBELL_LEG_DEMOS } from './barbell/legDemos.ts';
import { BARBELL_OLYMPIC_DEMOS } from './barbell/olympicDemos.ts';
import { BARBELL_UPPER_BODY_DEMOS } from './barbell/upperBodyDemos.ts';
import { BOX_DEMOS } from './boxDemos.ts';
import { CONDITIONING_DEMOS } from './conditioningDemos.ts';
import { DUMBBELL_CORE_DEMOS } from './dumbbell/coreDemos.ts';
import { DUMBBELL_LEG_DEMOS } from './dumbbell/legDemos.ts';
import { DUMBBELL_POWER_DEMOS } from './dumbbell/powerDemos.ts';
import { DUMBBELL_SNATCH_DEMOS } from './dumbbell/snatchDemos.ts';
import { DUMBBELL_UPPER_BODY_DEMOS } from './dumbbell/upperBodyDemos.ts';
import { KETTLEBELL_CORE_DEMOS } from './kettlebell/coreDemos.ts';
import { KETTLEBELL_LEG_DEMOS } from './kettlebell/legDemos.ts';
import { KETTLEBELL_POWER_DEMOS } from './kettlebell/powerDemos.ts';
import { TURKISH_GET_UP_DEMO } from './kettlebell/turkishGetUpDemo.ts';
import { KETTLEBELL_UPPER_BODY_DEMOS } from './kettlebell/upperBodyDemos.ts';
import { PULL_UP_BAR_DEMOS } from './pullUpBarDemos.ts';

export const WEIGHTED_DEMOS: Demo[] = [
  ...BARBELL_LEG_DEMOS,
  ...BARBELL_OLYMPIC_DEMOS,
  ...BARBELL_UPPER_BODY_DEMOS,
  ...BOX_DEMOS,
  ...CONDITIONING_DEMOS,
  ...DUMBBELL_CORE_DEMOS,
  ...DUMBBELL_LEG_DEMOS,
  ...DUMBBELL_POWER_DEMOS,
  ...DUMBBELL_SNATCH_DEMOS,
  ...DUMBBELL_UPPER_BODY_DEMOS,
  ...KETTLEBELL_CORE_DEMOS,
  ...KETTLEBELL_LEG_DEMOS,
  ...KETTLEBELL_POWER_DEMOS,
  ...KETTLEBELL_UPPER_BODY_DEMOS,
  ...PULL_UP_BAR_DEMOS,
  TURKISH_GET_UP_DEMO,
];
