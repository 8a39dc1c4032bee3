import { saveChallengeEndpoint } from '@coached/api/endpoints/studioChallenges';
import type { ChallengePlan } from '@coached/domain/challengePlan';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../../api/useApiMutation.ts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog.tsx';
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
  const [isDiscarding, discardDialog] = useDisclosure();
  const saveChallenge = useApiMutation(saveChallengeEndpoint, {
    successText: planToPublish ? 'Challenge published.' : 'Challenge saved.',
    async onSuccess() {
      setPlanToPublish(null);
      await navigate(`/challenges/${draft.id}`, { replace: true });
      discardChanges();
    },
  });

  function savePlan(plan: ChallengePlan, status: 'draft' | 'active'): void {
    saveChallenge.mutate({ params: { challengeId: draft.id }, body: { ...plan, status } });
  }

  function handleSave(): void {
    const plan = validateDraft({ isPublishing: false });
    if (plan) {
      savePlan(plan, isPublished ? 'active' : 'draft');
    }
  }

  function handleDiscard(): void {
    discardChanges();
    discardDialog.close();
  }

  return (
    <>
      {hasChanges && (
        <Button variant="subtle" onClick={discardDialog.open}>
          Discard
        </Button>
      )}
      <Button
        variant={isPublished ? 'filled' : 'default'}
        loading={saveChallenge.isPending}
        onClick={handleSave}
      >
        {isPublished ? 'Save' : 'Save draft'}
      </Button>
      {!isPublished && (
        <Button onClick={() => setPlanToPublish(validateDraft({ isPublishing: true }))}>
          Publish…
        </Button>
      )}
      <PublishDialog
        plan={planToPublish}
        isPending={saveChallenge.isPending}
        onPublish={(plan) => savePlan(plan, 'active')}
        onClose={() => setPlanToPublish(null)}
      />
      <ConfirmDialog
        isOpen={isDiscarding}
        isDestructive
        title="Discard your changes?"
        confirmLabel="Discard"
        onConfirm={handleDiscard}
        onClose={discardDialog.close}
      >
        Everything that you haven’t saved in this challenge is lost.
      </ConfirmDialog>
    </>
  );
}
