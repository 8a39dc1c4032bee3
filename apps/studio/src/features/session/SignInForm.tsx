import { useState, type ReactElement } from 'react';
import { CodeForm, type SignedInUser } from './CodeForm.tsx';
import { EmailForm } from './EmailForm.tsx';

type SignInFormProps = { onSignedIn: (user: SignedInUser) => void };

export function SignInForm({ onSignedIn }: SignInFormProps): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeForm email={email} onSignedIn={onSignedIn} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
