import { countSides, estimateWorkSeconds, type MainPart } from '../estimateWorkoutSeconds.ts';
import type { Movement, MovementById } from '../movement.ts';
import type { Block } from '../workout.ts';
import { applyMinReps, scaleBlock } from './convertBlock.ts';
import { LEVEL_RULES } from './levelRules.ts';
import { getQuantityUnit } from './prescribeBlock.ts';

/** Shortens a set that leaves too little rest in an EMOM interval. */
function limitWorkTime(block: Block, movement: Movement | undefined, mainPart: MainPart): Block {
  const { level, format, formatParams } = mainPart;
  if (format !== 'emom' || formatParams.intervalSec === undefined) {
    return block;
  }
  const maxWorkSec = (LEVEL_RULES[level].maxEmomWorkSec * formatParams.intervalSec) / 60;
  const factor = Math.min(1, maxWorkSec / estimateWorkSeconds(block, movement, level));
  return scaleBlock(block, factor, Math.floor);
}

function limitReps(block: Block, movement: Movement | undefined, mainPart: MainPart): Block {
  const { level, format, formatParams, blocks } = mainPart;
  const { maxSetReps, maxSessionReps } = LEVEL_RULES[level];
  const { reps, ...fields } = block;
  if (reps === undefined) {
    return block;
  }
  if (reps > maxSetReps && movement?.secondsPerRep && getQuantityUnit(movement) === 'seconds') {
    // 12 single-unders would be no set, so a fast movement keeps its time instead.
    return scaleBlock({ ...fields, seconds: reps }, movement.secondsPerRep);
  }
  const setCount = Math.ceil((formatParams.rounds ?? 1) / (format === 'emom' ? blocks.length : 1));
  const sessionLimit = Math.floor(maxSessionReps / setCount / countSides(block));
  return { ...block, reps: Math.min(reps, maxSetReps, sessionLimit) };
}

/** Lowers each set to the limits of `mainPart.level`. No set grows. */
export function limitBlocks(mainPart: MainPart, movementById: MovementById): MainPart {
  const blocks = mainPart.blocks.map((block) => {
    const movement = movementById.get(block.movementId);
    const limited = limitWorkTime(limitReps(block, movement, mainPart), movement, mainPart);
    return applyMinReps(limited, block, mainPart.level);
  });
  return { ...mainPart, blocks };
}

/** One level down, the lighter load applies. Otherwise the member chooses the load. */
export function lowerLoad(block: Block, levelCount: number): Block {
  const { loadKg, scaledLoadKg, ...fields } = block;
  if (levelCount === 0 || (loadKg ?? scaledLoadKg) === undefined) {
    return block;
  }
  return levelCount === 1 && scaledLoadKg !== undefined
    ? { ...fields, loadKg: scaledLoadKg }
    : fields;
}
