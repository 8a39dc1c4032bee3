import type { Demo } from '../../demo.ts';
import { BACKPACK_DEMOS } from './backpackDemos.ts';
import { CARDIO_DEMOS } from './cardioDemos.ts';
import { CHAIR_DEMOS } from './chairDemos.ts';
import { JACK_DEMOS } from './jackDemos.ts';
import { LEG_DEMOS } from './legDemos.ts';

export const STANDING_DEMOS: Demo[] = [
  ...BACKPACK_DEMOS,
  ...CARDIO_DEMOS,
  ...CHAIR_DEMOS,
  ...JACK_DEMOS,
  ...LEG_DEMOS,
];
