import { parseWorkoutText } from '@coached/domain/parseWorkoutText';
import { getDefaultUnits, type LoadUnit } from '@coached/domain/units';
import type { WorkoutContent } from '@coached/domain/workout';
import type { TextError } from '@coached/domain/workoutText/textErrors';
import { useMemo } from 'react';
import { useStoredDraft } from '../../forms/useStoredDraft.ts';
import type { MovementCatalog } from '../movements/useMovementCatalog.ts';
import { useCoach } from '../session/useCoach.ts';
import { applyTextFields } from './draft/applyTextFields.ts';
import { listOpenTextErrors } from './draft/listOpenTextErrors.ts';
import { readDraft, type DraftReading } from './draft/readDraft.ts';
import {
  createDraft,
  toTextFields,
  workoutDraftSchema,
  type WorkoutDraft,
} from './draft/workoutDraft.ts';

export type DraftSource = {
  /** Distinguishes the stored drafts of one coach. */
  draftName: string;
  workoutId: string;
  initialContent: WorkoutContent | null;
};

export type DraftState = DraftReading & {
  draft: WorkoutDraft;
  /** The unit of the draft's first load, or else the coach's usual one. */
  loadUnit: LoadUnit;
  textErrors: TextError[];
  textWarnings: TextError[];
  hasChanges: boolean;
  setText: (text: string) => void;
  updateFields: (changes: Partial<WorkoutDraft>) => void;
  replaceContent: (content: WorkoutContent) => void;
  discardChanges: () => void;
};

/** Holds the editor's state in local storage, so that unsaved work survives a reload. */
export function useWorkoutDraft(
  { draftName, workoutId, initialContent }: DraftSource,
  { movements, movementById }: MovementCatalog,
): DraftState {
  const coach = useCoach();
  const defaultLoadUnit = coach.defaultLoadUnit ?? undefined;
  const usualLoadUnit = defaultLoadUnit ?? getDefaultUnits(navigator.language.slice(-2)).loadUnit;
  const [storedDraft, storeDraft, removeStoredDraft] = useStoredDraft(
    `workoutDraft/${coach.id}/${draftName}`,
    workoutDraftSchema,
  );

  const baseDraft = storedDraft ?? createDraft(workoutId, initialContent, usualLoadUnit);
  const text = storedDraft?.text ?? '';
  const parsedText = useMemo(
    () => parseWorkoutText({ movements, text, defaultLoadUnit }),
    [movements, text, defaultLoadUnit],
  );
  const draft = applyTextFields(baseDraft, toTextFields(parsedText, usualLoadUnit));
  const reading = readDraft(draft, movementById);

  return {
    ...reading,
    draft,
    loadUnit: draft.blocks.find(({ load }) => load !== '')?.loadUnit ?? usualLoadUnit,
    textErrors:
      text.trim() === '' ? [] : listOpenTextErrors(parsedText.errors, reading.fieldErrors),
    textWarnings: parsedText.warnings,
    hasChanges: storedDraft !== undefined,
    // Storing `baseDraft` instead of `draft` lets an undone text edit restore the fields it replaced.
    setText: (newText) => storeDraft({ ...baseDraft, text: newText }),
    updateFields: (changes) => storeDraft({ ...draft, ...changes }),
    replaceContent: (content) => storeDraft(createDraft(draft.workoutId, content, usualLoadUnit)),
    discardChanges: removeStoredDraft,
  };
}
