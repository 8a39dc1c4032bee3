import type { Demo } from '../../demo.ts';
import { BRIDGE_DEMOS } from './bridgeDemos.ts';
import { CORE_DEMOS } from './coreDemos.ts';
import { CRAWL_DEMOS } from './crawlDemos.ts';
import { PLANK_DEMOS } from './plankDemos.ts';
import { PRONE_DEMOS } from './proneDemos.ts';
import { PUSH_DEMOS } from './pushDemos.ts';
import { QUADRUPED_DEMOS } from './quadrupedDemos.ts';
import { STRETCH_DEMOS } from './stretchDemos.ts';

export const FLOOR_DEMOS: Demo[] = [
  ...BRIDGE_DEMOS,
  ...CORE_DEMOS,
  ...CRAWL_DEMOS,
  ...PLANK_DEMOS,
  ...PRONE_DEMOS,
  ...PUSH_DEMOS,
  ...QUADRUPED_DEMOS,
  ...STRETCH_DEMOS,
];
