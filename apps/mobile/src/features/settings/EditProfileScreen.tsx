import { profileInputSchema, type Profile } from '@coached/domain/profile';
import type { ReactElement } from 'react';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import { useForm, type Form } from '../../forms/useForm.ts';
import type { EditableProfileField } from '../../navigation/route.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { CheckboxList } from '../../ui/OptionList.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { DisplayNameField } from '../profile/DisplayNameField.tsx';
import { useProfile, useUpdateProfile } from '../profile/profileState.ts';
import { QUESTIONS, type Question } from '../profile/questions.tsx';
import { AVOID_OPTIONS } from './avoidOptions.ts';
import { PROFILE_FIELDS } from './profileFields.ts';

function QuestionField({
  question,
  form,
}: {
  question: Question;
  form: Form<Profile>;
}): ReactElement {
  return (
    <>
      <AppText color="muted">{question.hint}</AppText>
      <ErrorText message={form.getError(question.field)} />
      {question.renderInput(form)}
      {question.field === 'daysPerWeek' && (
        <AppText variant="secondary">
          A new goal applies from this week. Earlier weeks keep theirs.
        </AppText>
      )}
    </>
  );
}

function AvoidField({ form }: { form: Form<Profile> }): ReactElement {
  return (
    <>
      <AppText color="muted">
        Generated and adapted workouts leave these out. This is a preference, not medical advice.
      </AppText>
      <CheckboxList
        label="Avoid"
        options={AVOID_OPTIONS}
        values={form.values.avoidTags}
        onChange={(avoidTags) => form.setValue('avoidTags', avoidTags)}
      />
    </>
  );
}

export function EditProfileScreen({ field }: { field: EditableProfileField }): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { closeScreen } = useNavigation();
  const form = useForm({
    initialValues: profile,
    schema: profileInputSchema,
    onSubmit: (input) => {
      // A sync can have changed the other fields since the form opened.
      updateProfile({ [field]: input[field] });
      closeScreen();
    },
  });
  const question = QUESTIONS.find((candidate) => candidate.field === field);

  return (
    <StackScreen
      title={PROFILE_FIELDS[field].label}
      footer={<Button variant="filled" label="Save" onPress={form.submit} />}
    >
      <ScrollContent>
        {question && <QuestionField question={question} form={form} />}
        {field === 'avoidTags' && <AvoidField form={form} />}
        {field === 'displayName' && <DisplayNameField form={form} returnKeyType="done" />}
      </ScrollContent>
      <DiscardGuard isDirty={form.isDirty} />
    </StackScreen>
  );
}
