import { formatCount } from '@coached/domain/text';
import { applyFix, type TextFix } from '@coached/domain/workoutText/textErrors';
import { Stack, Text } from '@mantine/core';
import { useId, type ReactElement, type RefObject } from 'react';
import type { DraftState } from '../useWorkoutDraft.ts';
import { MarkedTextarea } from './MarkedTextarea.tsx';
import { TextProblem } from './TextProblem.tsx';

const MAX_LISTED_ERROR_COUNT = 8;
const EXAMPLE_TEXT =
  'Tuesday Engine\nAMRAP 20\n400 m run\n15 kettlebell swings @ 24/16 kg\n10 push-ups';

type WorkoutTextFieldProps = {
  state: DraftState;
  textareaRef: RefObject<HTMLTextAreaElement | null>;
  isReadOnly?: boolean;
};

export function WorkoutTextField({
  state,
  textareaRef,
  isReadOnly = false,
}: WorkoutTextFieldProps): ReactElement {
  const { draft, textErrors, textWarnings, setText } = state;
  const statusId = useId();
  const isEmptyWorkout = draft.blocks.length === 0;

  function handleFix(fix: TextFix): void {
    setText(applyFix(draft.text, fix));
    textareaRef.current?.focus();
  }

  return (
    <div>
      <MarkedTextarea
        ref={textareaRef}
        aria-label="Workout text"
        aria-invalid={textErrors.length > 0}
        aria-describedby={statusId}
        placeholder={
          isEmptyWorkout ? EXAMPLE_TEXT : 'Movements that you write here replace the ones below.'
        }
        autoFocus={isEmptyWorkout || draft.text !== ''}
        data-autofocus
        readOnly={isReadOnly}
        rows={isEmptyWorkout || draft.text !== '' ? 5 : 1}
        value={draft.text}
        markedRanges={textErrors.map(({ range }) => range)}
        onChange={(event) => setText(event.currentTarget.value)}
      />
      <div id={statusId} role="status">
        {textErrors.length > 0 && (
          <Text size="sm" c="danger" fw={600} mt="xs">
            {formatCount(textErrors.length, 'problem')} to fix before saving
          </Text>
        )}
      </div>
      {textErrors.length + textWarnings.length > 0 && (
        <Stack gap={6} mt="xs">
          {textErrors.slice(0, MAX_LISTED_ERROR_COUNT).map((error, index) => (
            <TextProblem key={index} problem={error} color="danger" onFix={handleFix} />
          ))}
          {textWarnings.map((warning, index) => (
            <TextProblem key={index} problem={warning} color="info" onFix={handleFix} />
          ))}
        </Stack>
      )}
    </div>
  );
}
