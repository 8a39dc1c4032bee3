import type { ReactElement, ReactNode } from 'react';
import { DiscardGuard } from '../../forms/DiscardGuard.tsx';
import type { Form } from '../../forms/useForm.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';

type LogFormLayoutProps = {
  title: string;
  form: Pick<Form<unknown>, 'isDirty' | 'hasErrors' | 'submit'>;
  children: ReactNode;
};

/** Scrolling fields above a pinned Save button. */
export function LogFormLayout({ title, form, children }: LogFormLayoutProps): ReactElement {
  return (
    <StackScreen
      title={title}
      footer={
        <>
          <ErrorText message={form.hasErrors ? 'Check the marked fields above.' : null} />
          <Button variant="filled" label="Save" onPress={form.submit} />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isDirty={form.isDirty} />
    </StackScreen>
  );
}
