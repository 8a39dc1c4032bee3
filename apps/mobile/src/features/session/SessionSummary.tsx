import { formatTiming } from '@coached/domain/formatWorkout';
import { useAtomValue, useSetAtom } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { useForm } from '../../forms/useForm.ts';
import { useBackGuard } from '../../navigation/useBackGuard.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { ResultFields } from '../logs/ResultFields.tsx';
import { resultFormSchema } from '../logs/resultForm.ts';
import { useMovementById } from '../movements/useMovements.ts';
import { DiscardSessionSheet } from './DiscardSessionSheet.tsx';
import { saveSession } from './saveSession.ts';
import { addTimerEventAtom, timerAtom, type ActiveSession } from './sessionAtoms.ts';
import { useInitialResult } from './useInitialResult.ts';

export function SessionSummary({ session }: { session: ActiveSession }): ReactElement {
  const { workout, clientId, isAdapted } = session;
  const account = useAccount();
  const { replaceRoute } = useNavigation();
  const movementById = useMovementById(workout.blocks);
  const canResume = useAtomValue(timerAtom)?.state.status === 'ended';
  const addTimerEvent = useSetAtom(addTimerEventAtom);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackGuard(true, () => setIsConfirmingDiscard(true));

  const form = useForm({
    initialValues: useInitialResult(session),
    schema: resultFormSchema,
    onSubmit: (result) => {
      saveSession(account, result, movementById);
      replaceRoute({ name: 'sessionSaved', clientId });
    },
  });

  return (
    <Screen
      title="Summary"
      actions={
        <IconButton
          icon={Trash}
          label="Discard"
          color="danger"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      }
      footer={
        <>
          <ErrorText message={form.hasErrors ? 'Check the marked fields above.' : null} />
          <ButtonRow>
            {canResume && (
              <Button icon={Play} label="Resume" onPress={() => addTimerEvent('resume')} />
            )}
            <Button variant="filled" label="Save" onPress={form.submit} />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent>
        <Column gap="none">
          <AppText variant="cardTitle" color="accent">
            {workout.title}
          </AppText>
          <AppText variant="secondary">{formatTiming(workout)}</AppText>
        </Column>
        <ResultFields
          form={form}
          format={workout.format}
          isAdapted={isAdapted}
          prescribedBlocks={workout.blocks}
        />
      </ScrollContent>
      {isConfirmingDiscard && <DiscardSessionSheet onClose={() => setIsConfirmingDiscard(false)} />}
    </Screen>
  );
}
