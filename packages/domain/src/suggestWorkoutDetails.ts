import type { Movement } from './movement.ts';
import {
  FORMAT_LABELS,
  levelSchema,
  setupSchema,
  type Focus,
  type WorkoutFormat,
} from './trainingOptions.ts';
import type { WorkoutContent } from './workout.ts';

const MAX_PAIR_TITLE_LENGTH = 40;

export type WorkoutDetails = Pick<WorkoutContent, 'title' | 'focus' | 'level' | 'setup'>;

type SuggestionInput = {
  format: WorkoutFormat | null;
  mainMovements: readonly Movement[];
  /** The movements of the warm-up and the cool-down. */
  drillMovements: readonly Movement[];
};

function suggestTitle(movements: readonly Movement[], format: WorkoutFormat | null): string {
  const names = [...new Set(movements.map(({ name }) => name))];
  const pair = names.slice(0, 2).join(' and ');
  const subject = pair.length <= MAX_PAIR_TITLE_LENGTH ? pair : names[0];
  return [subject, format ? FORMAT_LABELS[format] : 'Workout'].filter(Boolean).join(' ');
}

/** Returns the primary focus of most movements, unless they train both upper and lower body. */
function suggestFocus(movements: readonly Movement[]): Focus {
  const focuses = movements.map(({ focusTags }) => focusTags[0]);
  if (focuses.includes('upper') && focuses.includes('lower')) {
    return 'full_body';
  }
  const majorityFocus = focuses.find(
    (focus) => focuses.filter((other) => other === focus).length > focuses.length / 2,
  );
  return majorityFocus ?? 'full_body';
}

/** The level is that of the hardest movement, and the setup is the smallest that allows them all. */
export function suggestWorkoutDetails({
  format,
  mainMovements,
  drillMovements,
}: SuggestionInput): WorkoutDetails {
  const movements = [...mainMovements, ...drillMovements];
  const levels = levelSchema.options.filter((level) =>
    movements.some((movement) => movement.level === level),
  );
  const setup = setupSchema.options.find((option) =>
    movements.every(({ setups }) => setups.includes(option)),
  );
  return {
    title: suggestTitle(mainMovements, format),
    focus: suggestFocus(mainMovements),
    level: levels.at(-1) ?? 'beginner',
    setup: setup ?? 'gym',
  };
}
