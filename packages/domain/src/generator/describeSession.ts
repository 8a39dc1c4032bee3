import { FOCUS_LABELS, FORMAT_LABELS, type WorkoutFormat } from '../trainingOptions.ts';
import type { WorkoutContent } from '../workout.ts';
import type { SessionProfile } from './movementWeights.ts';

const PACING_ADVICE: Record<WorkoutFormat, string> = {
  amrap: 'Settle into a pace you can hold, so your last round takes as long as your first.',
  emom: 'Start each set on the beep and rest until the next one. Drop a few reps if the rest runs out.',
  for_time: 'Finish as fast as good form allows. Short, planned breaks beat long ones.',
  circuit: 'Work steadily through each interval, and use the rest to set up the next movement.',
  ladder: 'Do every movement, then move to the next rung. Split the big sets before you have to.',
};
const MOBILITY_ADVICE =
  'Move slowly through the fullest range that feels comfortable, and keep your breathing easy.';
const LOAD_ADVICE =
  'Choose loads that leave you two or three good reps in reserve, and start light.';

/** The text names no movement, so it stays true after a swap. */
export function describeSession(
  { focus, goal }: SessionProfile,
  { format, isLoaded }: { format: WorkoutFormat; isLoaded: boolean },
): Pick<WorkoutContent, 'title' | 'description'> {
  const focusTitle = FOCUS_LABELS[focus].replace(' body', ' Body');
  if (goal === 'mobility') {
    return { title: `${focusTitle} and Mobility`, description: MOBILITY_ADVICE };
  }
  return {
    title: `${focusTitle} ${FORMAT_LABELS[format]}`,
    description: isLoaded ? `${PACING_ADVICE[format]} ${LOAD_ADVICE}` : PACING_ADVICE[format],
  };
}
