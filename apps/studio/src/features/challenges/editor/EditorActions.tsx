import { saveChallengeEndpoint } from '@coached/api/endpoints/studioChallenges';
import type { ChallengePlan } from '@coached/domain/challengePlan';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../../api/useApiMutation.ts';
import { ActionBar } from '../../../ui/ActionBar.tsx';
import { PublishDialog } from './PublishDialog.tsx';
import type { DraftState } from './useChallengeDraft.ts';

export type Submission = { isPublishing: boolean };

type EditorActionsProps = {
  draftState: DraftState;
  isPublished: boolean;
  /** Returns the valid plan, or shows the errors and returns null. */
  validateDraft: (submission: Submission) => ChallengePlan | null;
};

export function EditorActions({
  draftState,
  isPublished,
  validateDraft,
}: EditorActionsProps): ReactElement {
  const { draft, hasChanges, discardChanges } = draftState;
  const navigate = useNavigate();
  const [planToPublish, setPlanToPublish] = useState<ChallengePlan | null>(null);
  const saveChallenge = useApiMutation(saveChallengeEndpoint, {
    successText: planToPublish ? 'Challenge published.' : 'Challenge saved.',
    async onSuccess() {
      setPlanToPublish(null);
      await navigate(`/challenges/${draft.id}`, { replace: true });
      discardChanges();
    },
  });
  const visibilityText = isPublished ? 'Published' : 'Only you can see a draft';

  function savePlan(plan: ChallengePlan, status: 'draft' | 'active'): void {
    saveChallenge.mutate({ params: { challengeId: draft.id }, body: { ...plan, status } });
  }

  function handleSave(): void {
    const plan = validateDraft({ isPublishing: false });
    if (plan) {
      savePlan(plan, isPublished ? 'active' : 'draft');
    }
  }

  return (
    <ActionBar
      statusText={hasChanges ? 'Unsaved' : visibilityText}
      hasChanges={hasChanges}
      onDiscard={discardChanges}
    >
      {!isPublished && (
        <Button onClick={() => setPlanToPublish(validateDraft({ isPublishing: true }))}>
          Publish…
        </Button>
      )}
      <Button
        variant={isPublished ? 'filled' : 'default'}
        loading={saveChallenge.isPending}
        onClick={handleSave}
      >
        {isPublished ? 'Save' : 'Save draft'}
      </Button>
      <PublishDialog
        plan={planToPublish}
        isPending={saveChallenge.isPending}
        onPublish={(plan) => savePlan(plan, 'active')}
        onClose={() => setPlanToPublish(null)}
      />
    </ActionBar>
  );
}
