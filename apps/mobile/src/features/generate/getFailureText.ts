import type { GenerationFailure } from '@coached/domain/generateWorkout';

/** Returns why no session fits, and what the member can change. */
export function getFailureText(failure: GenerationFailure): string {
  switch (failure.code) {
    case 'too_few_movements':
      return 'Too few movements fit this focus with your setup, level and Avoid list. Try another focus or setup.';
    case 'missing_pattern':
      return `This focus needs a ${failure.patterns.join(' or ')} movement, and none fits your setup, level and Avoid list. Try another focus or setup.`;
    case 'format_unsuitable':
    case 'duration_unreachable':
      return 'The movements that fit you can’t fill this time at your level. Try another length or setup.';
  }
}
