import type { Credentials } from '@coached/api/endpoints/auth';
import { useState, type ReactElement } from 'react';
import { CodeStep } from './CodeStep.tsx';
import { EmailStep } from './EmailStep.tsx';

export function SignInScreen({
  onSignedIn,
}: {
  onSignedIn: (credentials: Credentials) => Promise<void>;
}): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onSignedIn={onSignedIn}
      onBack={() => setState({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => setState({ email: recipient, isCodeSent: true })}
    />
  );
}
