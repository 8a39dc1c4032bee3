import type { Demo } from '../../demo.ts';
import { CORE_DEMOS } from './coreDemos.ts';
import { PUSH_DEMOS } from './pushDemos.ts';

export const FLOOR_DEMOS: Demo[] = [...CORE_DEMOS, ...PUSH_DEMOS];
