import { countSides } from '../estimateWorkoutSeconds.ts';
import { indexMovements, type Movement, type WorkoutSection } from '../movement.ts';
import { listAllBlocks, type Block, type TimedBlock, type Workout } from '../workout.ts';
import { convertBlock, scaleBlock } from './convertBlock.ts';
import { listSubstitutes } from './listSubstitutes.ts';
import { findMisfitReason, type MemberConstraints } from './movementFit.ts';
import { createBlock, suitsFormat } from './prescribeBlock.ts';

/** Each array is parallel to the workout's. Null stands for a movement without any substitute. */
export type SubstitutedSections = {
  warm_up: (TimedBlock | null)[];
  main: (Block | null)[];
  cool_down: (TimedBlock | null)[];
};

function convertDrill(block: TimedBlock, substitute: Movement): TimedBlock {
  const drill = { ...createBlock(substitute), seconds: block.seconds };
  return { ...drill, ...scaleBlock(drill, countSides(block) / countSides(drill)) };
}

/** Replaces the movements that do not fit. One that repeats in a section has one substitute. */
export function substituteMovements(
  workout: Workout,
  movements: readonly Movement[],
  constraints: MemberConstraints,
): SubstitutedSections {
  const movementById = indexMovements(movements);
  const usedMovementIds = new Set(listAllBlocks(workout).map(({ movementId }) => movementId));

  /** Within the closest pattern, prefers a substitute that suits the format as `original` does. */
  function findSubstitute(original: Movement, section: WorkoutSection): Movement | null {
    const { focus } = workout;
    const substitutes = listSubstitutes(original, {
      movements,
      constraints,
      focus,
      section,
      usedMovementIds,
    });
    const closest = substitutes[0] ?? null;
    if (section !== 'main' || !suitsFormat(original, workout)) {
      return closest;
    }
    const isSuitable = (movement: Movement): boolean =>
      movement.pattern === closest?.pattern && suitsFormat(movement, workout);
    return substitutes.find(isSuitable) ?? closest;
  }

  function substituteSection<SectionBlock extends Block>(
    section: WorkoutSection,
    blocks: readonly SectionBlock[],
    convert: (block: SectionBlock, substitute: Movement, original: Movement) => SectionBlock,
  ): (SectionBlock | null)[] {
    const substituteByOriginal = new Map<Movement, Movement>();
    return blocks.map((block) => {
      const original = movementById.get(block.movementId);
      if (!original || findMisfitReason(original, constraints) === null) {
        return block;
      }
      const substitute = substituteByOriginal.get(original) ?? findSubstitute(original, section);
      if (!substitute) {
        return null;
      }
      substituteByOriginal.set(original, substitute);
      usedMovementIds.add(substitute.id);
      return convert(block, substitute, original);
    });
  }

  return {
    // The main part comes first, so that it gets the closest substitutes.
    main: substituteSection('main', workout.blocks, (block, substitute, original) =>
      convertBlock(block, { original, substitute, mainPart: workout }),
    ),
    warm_up: substituteSection('warm_up', workout.warmUpBlocks, convertDrill),
    cool_down: substituteSection('cool_down', workout.coolDownBlocks, convertDrill),
  };
}
