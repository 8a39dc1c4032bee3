import type { ChallengePlan } from '@coached/domain/challengePlan';
import { Card, Group, Text } from '@mantine/core';
import { useEffect, useState, type ReactElement } from 'react';
import { getBrowserTime } from '../../../ui/browserTime.ts';
import { Page } from '../../../ui/Page.tsx';
import { ProgressSection } from '../ProgressSection.tsx';
import { readDraft } from './challengeDraft.ts';
import classes from './ChallengeEditor.module.css';
import { DetailsSection } from './DetailsSection.tsx';
import { EditorActions, type Submission } from './EditorActions.tsx';
import { useChallengeDraft, type DraftSource } from './useChallengeDraft.ts';
import { useTargetSuggestion } from './useTargetSuggestion.ts';
import { WeeksSection } from './WeeksSection.tsx';

export function ChallengeEditor({ saved, original }: DraftSource): ReactElement {
  const draftState = useChallengeDraft({ saved, original });
  const { draft, hasChanges, setDraft } = draftState;
  const suggestion = useTargetSuggestion(draft);
  const [failedSubmission, setFailedSubmission] = useState<Submission | null>(null);

  const isPublished = saved !== null && saved.status !== 'draft';
  const isEditable = saved?.status !== 'ended';
  const readOptions = { suggestedTarget: suggestion.target, today: getBrowserTime().today };
  const errors = failedSubmission
    ? readDraft(draft, { ...readOptions, ...failedSubmission }).errors
    : {};
  const visibilityText = isPublished ? 'Published' : 'Only you can see a draft';

  useEffect(() => {
    if (failedSubmission) {
      document.querySelector<HTMLElement>('[aria-invalid="true"], [data-invalid]')?.focus();
    }
  }, [failedSubmission]);

  function validateDraft(submission: Submission): ChallengePlan | null {
    const { plan } = readDraft(draft, { ...readOptions, ...submission });
    setFailedSubmission(plan ? null : submission);
    return plan;
  }

  return (
    <Page
      title={saved?.title ?? 'New challenge'}
      backLink={{ label: 'Challenges', path: '/challenges' }}
    >
      {isPublished && <ProgressSection challenge={saved} />}
      {isEditable && (
        <DetailsSection
          draft={draft}
          errors={errors}
          suggestion={suggestion}
          isPublished={isPublished}
          onChange={setDraft}
        />
      )}
      <WeeksSection draft={draft} errors={errors} isEditable={isEditable} onChange={setDraft} />
      {isEditable && (
        <Card padding="sm" shadow="md" pos="sticky" className={classes.actionBar}>
          <Group gap="xs">
            <Text size="sm" c="dimmed" flex={1} pl="xs">
              {hasChanges ? 'Unsaved changes' : visibilityText}
            </Text>
            <EditorActions
              draftState={draftState}
              isPublished={isPublished}
              validateDraft={validateDraft}
            />
          </Group>
        </Card>
      )}
    </Page>
  );
}
