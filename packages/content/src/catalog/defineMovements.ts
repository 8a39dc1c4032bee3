import {
  movementPatternSchema,
  type Equipment,
  type Movement,
  type MovementPattern,
} from '@coached/domain/movement';
import { setupSchema, type Setup } from '@coached/domain/trainingOptions';
import { getMovementId } from '../getMovementId.ts';

const SETUPS_BY_EQUIPMENT: Record<Equipment, Setup[]> = {
  none: setupSchema.options,
  chair: ['home', 'gym'],
  backpack: ['home', 'gym'],
  dumbbell: ['dumbbell', 'gym'],
  kettlebell: ['kettlebell', 'gym'],
  barbell: ['gym'],
  bench: ['gym'],
  box: ['gym'],
  pull_up_bar: ['gym'],
  medicine_ball: ['gym'],
  jump_rope: ['gym'],
  rower: ['gym'],
};

type RequiredField =
  'name' | 'aliases' | 'level' | 'variantGroupId' | 'focusTags' | 'avoidTags' | 'cues';
type OptionalField =
  'sections' | 'isPerSide' | 'isTimed' | 'secondsPerRep' | 'secondsPerMeter' | 'secondsPerCalorie';

type MovementDefinition = Pick<Movement, RequiredField> &
  Partial<Pick<Movement, OptionalField>> & {
    /** Determines the id and the file names of the demo, so it must never change. */
    slug: string;
  };

/** Completes the definitions with their defaults and the fields that `slug` and `equipment` imply. */
export function defineMovements(
  equipment: Equipment,
  definitionsByPattern: Partial<Record<MovementPattern, MovementDefinition[]>>,
): Movement[] {
  return movementPatternSchema.options.flatMap((pattern) =>
    (definitionsByPattern[pattern] ?? []).map(({ slug, ...definition }): Movement => ({
      id: getMovementId(slug),
      isBuiltIn: true,
      coachId: null,
      demoSlug: slug,
      demoUrl: `/demos/${slug}.mp4`,
      pattern,
      equipment,
      setups: SETUPS_BY_EQUIPMENT[equipment],
      sections: ['main'],
      isPerSide: false,
      isTimed: false,
      secondsPerRep: null,
      secondsPerMeter: null,
      secondsPerCalorie: null,
      ...definition,
    })),
  );
}
