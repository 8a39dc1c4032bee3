import type { Demo } from '../../demo.ts';
import { BARBELL_DEMOS } from './barbellDemos.ts';
import { CONDITIONING_DEMOS } from './conditioningDemos.ts';
import { DUMBBELL_DEMOS } from './dumbbellDemos.ts';
import { KETTLEBELL_DEMOS } from './kettlebellDemos.ts';
import { PULL_UP_BAR_DEMOS } from './pullUpBarDemos.ts';

export const WEIGHTED_DEMOS: Demo[] = [
  ...BARBELL_DEMOS,
  ...CONDITIONING_DEMOS,
  ...DUMBBELL_DEMOS,
  ...KETTLEBELL_DEMOS,
  ...PULL_UP_BAR_DEMOS,
];
