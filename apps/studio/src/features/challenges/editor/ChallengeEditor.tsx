import type { ChallengePlan } from '@coached/domain/challengePlan';
import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { focusInvalidField } from '../../../forms/focusInvalidField.ts';
import { getBrowserTime } from '../../../ui/browserTime.ts';
import { Page } from '../../../ui/Page.tsx';
import { ProgressSection } from '../ProgressSection.tsx';
import { readDraft } from './challengeDraft.ts';
import { DetailsSection } from './DetailsSection.tsx';
import { EditorActions, type Submission } from './EditorActions.tsx';
import { useChallengeDraft, type DraftSource } from './useChallengeDraft.ts';
import { useTargetSuggestion } from './useTargetSuggestion.ts';
import { WeeksSection } from './WeeksSection.tsx';

export function ChallengeEditor({ saved, original }: DraftSource): ReactElement {
  const draftState = useChallengeDraft({ saved, original });
  const { draft, setDraft } = draftState;
  const suggestion = useTargetSuggestion(draft);
  const [failedSubmission, setFailedSubmission] = useState<Submission | null>(null);

  const isPublished = saved !== null && saved.status !== 'draft';
  const isEditable = saved?.status !== 'ended';
  const readOptions = { suggestedTarget: suggestion.target, today: getBrowserTime().today };
  const errors = failedSubmission
    ? readDraft(draft, { ...readOptions, ...failedSubmission }).errors
    : {};

  function validateDraft(submission: Submission): ChallengePlan | null {
    const { plan } = readDraft(draft, { ...readOptions, ...submission });
    flushSync(() => setFailedSubmission(plan ? null : submission));
    focusInvalidField();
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
      {/* The bar precedes the weeks in tab order, because they can have hundreds of buttons. */}
      {isEditable && (
        <EditorActions
          draftState={draftState}
          isPublished={isPublished}
          validateDraft={validateDraft}
        />
      )}
      <WeeksSection draft={draft} errors={errors} isEditable={isEditable} onChange={setDraft} />
    </Page>
  );
}
