import { profileInputSchema } from '@coached/domain/profile';
import { getDefaultUnits } from '@coached/domain/units';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { useForm } from '../../forms/useForm.ts';
import { useAndroidBack } from '../../navigation/useAndroidBack.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { saveProfile } from '../profile/profileState.ts';
import { QUESTIONS, type Answers } from '../profile/questions.tsx';
import { NameStep } from './NameStep.tsx';

const INITIAL_VALUES: Answers & { displayName: string } = {
  displayName: '',
  goal: null,
  daysPerWeek: null,
  sessionMinutes: null,
  setups: [],
  level: null,
};

const onboardingSchema = profileInputSchema.omit({ timezone: true });

export function OnboardingScreen({ onComplete }: { onComplete: () => void }): ReactElement {
  const account = useAccount();
  // Step 0 asks for the name.
  const [stepNumber, setStepNumber] = useState(0);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: onboardingSchema,
    onSubmit: (answers) => {
      const { device } = account.platform;
      saveProfile(account, {
        ...answers,
        ...getDefaultUnits(device.getRegionCode()),
        timezone: device.getTimezone(),
      });
      onComplete();
    },
  });

  const showPreviousStep = (): boolean => {
    setStepNumber(Math.max(0, stepNumber - 1));
    return stepNumber > 0;
  };
  useAndroidBack(showPreviousStep);

  const question = QUESTIONS[stepNumber - 1];
  if (!question) {
    const handleName = (displayName: string): void => {
      form.setValue('displayName', displayName);
      setStepNumber(1);
    };
    return <NameStep initialName={form.values.displayName} onContinue={handleName} />;
  }

  const stepLabel = `Step ${stepNumber} of ${QUESTIONS.length}`;
  const isAnswered = onboardingSchema.shape[question.field].safeParse(
    form.values[question.field],
  ).success;
  const nextAction =
    stepNumber === QUESTIONS.length
      ? { label: 'Finish', onPress: form.submit }
      : { label: 'Continue', onPress: () => setStepNumber(stepNumber + 1) };
  return (
    <Screen
      leading={<IconButton icon={ChevronLeft} label="Back" onPress={showPreviousStep} />}
      footer={<Button variant="filled" isDisabled={!isAnswered} {...nextAction} />}
    >
      <ScrollContent key={question.field}>
        <ProgressBar label={stepLabel} progress={stepNumber / QUESTIONS.length} height={4} />
        <Column gap="small">
          <AppText variant="label" color="accent">
            {stepLabel}
          </AppText>
          <AppText variant="screenTitle" role="heading">
            {question.title}
          </AppText>
          <AppText color="muted">{question.hint}</AppText>
        </Column>
        {question.renderInput(form)}
      </ScrollContent>
    </Screen>
  );
}
