import { Alert, Stack } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { focusInvalidField } from '../../forms/focusInvalidField.ts';
import { Page } from '../../ui/Page.tsx';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { useMovementCatalog, type MovementCatalog } from '../movements/useMovementCatalog.ts';
import { EditorActions } from './EditorActions.tsx';
import { BlockListSection } from './fields/BlockListSection.tsx';
import { DetailsSection } from './fields/DetailsSection.tsx';
import { FormatSection } from './fields/FormatSection.tsx';
import { GenerateDraftButton } from './GenerateDraftButton.tsx';
import { WorkoutSummary } from './preview/WorkoutSummary.tsx';
import { WorkoutTextField } from './text/WorkoutTextField.tsx';
import { useWorkoutDraft, type DraftSource } from './useWorkoutDraft.ts';
import classes from './WorkoutEditor.module.css';

type WorkoutEditorProps = { title: string; source: DraftSource; hasLogs?: boolean };

function LoadedEditor({
  title,
  source,
  hasLogs = false,
  catalog,
}: WorkoutEditorProps & { catalog: MovementCatalog }): ReactElement {
  const state = useWorkoutDraft(source, catalog);
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  // A missing format or movement is no error until the coach tries to save.
  const errors = hasTriedSaving
    ? state.fieldErrors
    : { ...state.fieldErrors, format: undefined, blocks: undefined };

  function showErrors(): void {
    flushSync(() => setHasTriedSaving(true));
    focusInvalidField();
  }

  return (
    <Page
      title={title}
      backLink={{ label: 'Workouts', path: '/workouts' }}
      actions={
        <GenerateDraftButton movements={catalog.movements} onGenerate={state.replaceContent} />
      }
    >
      <div className={classes.columns}>
        <Stack>
          {hasLogs && (
            <Alert role="note" color="info" radius="lg" title="Members have logged this workout">
              Changing its format or movements saves a new version in your picks and challenges.
              Their records stay with the version that they did.
            </Alert>
          )}
          <Section
            title="Workout from text"
            description="Type or paste it as on the whiteboard. Each change refills the matching fields below."
          >
            <WorkoutTextField state={state} textareaRef={textareaRef} />
          </Section>
          {/* The bar follows the text in tab order, so that a pasted workout is one Tab from Publish. */}
          <EditorActions state={state} onInvalid={showErrors} />
          <FormatSection
            timing={state.draft.timing}
            errors={errors}
            onChange={(timing) => state.updateFields({ timing })}
          />
          <BlockListSection listName="blocks" state={state} catalog={catalog} errors={errors} />
          <DetailsSection state={state} errors={errors} />
          <BlockListSection
            listName="warmUpBlocks"
            state={state}
            catalog={catalog}
            errors={errors}
          />
          <BlockListSection
            listName="coolDownBlocks"
            state={state}
            catalog={catalog}
            errors={errors}
          />
        </Stack>
        <div className={classes.summary}>
          <WorkoutSummary state={state} catalog={catalog} />
        </div>
      </div>
    </Page>
  );
}

export function WorkoutEditor(props: WorkoutEditorProps): ReactElement {
  return (
    <QueryContent query={useMovementCatalog()}>
      {(catalog) => <LoadedEditor key={props.source.draftName} {...props} catalog={catalog} />}
    </QueryContent>
  );
}
