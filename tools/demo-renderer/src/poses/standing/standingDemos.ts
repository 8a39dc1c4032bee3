import type { Demo } from '../../demo.ts';
import { ARM_DEMOS } from './armDemos.ts';
import { BACKPACK_DEMOS } from './backpackDemos.ts';
import { BURPEE_DEMOS } from './burpeeDemos.ts';
import { CHAIR_DEMOS } from './chairDemos.ts';
import { CHAIR_LEG_DEMOS } from './chairLegDemos.ts';
import { GAIT_DEMOS } from './gaitDemos.ts';
import { HIP_DEMOS } from './hipDemos.ts';
import { JACK_DEMOS } from './jackDemos.ts';
import { JUMP_DEMOS } from './jumpDemos.ts';
import { LATERAL_DEMOS } from './lateralDemos.ts';
import { LEG_DEMOS } from './legDemos.ts';
import { LUNGE_DEMOS } from './lungeDemos.ts';
import { ROTATION_DEMOS } from './rotationDemos.ts';
import { SQUAT_DEMOS } from './squatDemos.ts';
import { STRETCH_DEMOS } from './stretchDemos.ts';
import { WALL_DEMOS } from './wallDemos.ts';

export const STANDING_DEMOS: Demo[] = [
  ...ARM_DEMOS,
  ...BACKPACK_DEMOS,
  ...BURPEE_DEMOS,
  ...CHAIR_DEMOS,
  ...CHAIR_LEG_DEMOS,
  ...GAIT_DEMOS,
  ...HIP_DEMOS,
  ...JACK_DEMOS,
  ...JUMP_DEMOS,
  ...LATERAL_DEMOS,
  ...LEG_DEMOS,
  ...LUNGE_DEMOS,
  ...ROTATION_DEMOS,
  ...SQUAT_DEMOS,
  ...STRETCH_DEMOS,
  ...WALL_DEMOS,
];
