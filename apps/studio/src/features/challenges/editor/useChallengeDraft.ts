import type { StudioChallenge } from '@coached/api/endpoints/studioChallenges';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useStoredDraft } from '../../../forms/useStoredDraft.ts';
import { getBrowserTime } from '../../../ui/browserTime.ts';
import { useCoach } from '../../session/useCoach.ts';
import {
  challengeDraftSchema,
  createDraft,
  toDraft,
  type ChallengeDraft,
} from './challengeDraft.ts';

export type DraftSource = {
  /** The challenge as the server has it. Null for a new one. */
  saved: StudioChallenge | null;
  /** The challenge that a new one duplicates. */
  original: StudioChallenge | null;
};

export type DraftState = {
  draft: ChallengeDraft;
  hasChanges: boolean;
  setDraft: (draft: ChallengeDraft) => void;
  discardChanges: () => void;
};

/** Holds the editor's state in local storage, so that unsaved work survives a reload. */
export function useChallengeDraft({ saved, original }: DraftSource): DraftState {
  const coach = useCoach();
  const [newDraft] = useState(() => createDraft(createUuid(), original, getBrowserTime().today));
  const draftName = saved?.id ?? `new/${original?.id ?? ''}`;
  const [storedDraft, setDraft, discardChanges] = useStoredDraft(
    `challengeDraft/${coach.id}/${draftName}`,
    challengeDraftSchema,
  );

  let draft = storedDraft ?? (saved ? toDraft(saved) : newDraft);
  if (saved && saved.status !== 'draft') {
    // `storedDraft` can predate a publication from another browser.
    draft = { ...draft, startDate: saved.startDate, weeks: saved.weeks, goalUnit: saved.goalUnit };
  }
  return { draft, hasChanges: storedDraft !== undefined, setDraft, discardChanges };
}
