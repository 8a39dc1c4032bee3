import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { getErrorText } from '@coached/api/getErrorText';
import { sendRequest } from '@coached/api/sendRequest';
import { Alert, Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { connection } from '../../api/apiClient.ts';
import { StandalonePage } from '../../ui/StandalonePage.tsx';
import type { SignedInUser } from '../session/CodeForm.tsx';
import { SignInForm } from '../session/SignInForm.tsx';
import { useSignOut } from '../session/useSignOut.ts';

function BillingNotice(): ReactElement {
  return (
    <Alert role="note" color="record" title="Cancel your subscription in the store">
      Deleting your account doesn’t stop billing. Cancel the subscription in the App Store or Google
      Play.
    </Alert>
  );
}

/** Always asks for a new sign-in code, so that an open studio session cannot delete an account. */
export function DeleteAccountPage(): ReactElement {
  const [user, setUser] = useState<SignedInUser | null>(null);
  const signOut = useSignOut();
  const deleteAccount = useMutation({
    mutationFn: (accessToken: string) =>
      sendRequest(connection, deleteAccountEndpoint, {}, accessToken),
  });

  if (deleteAccount.isSuccess) {
    return (
      <StandalonePage title="Your account is deleted">
        <Text role="status">Your profile, logs, reactions and friendships are gone.</Text>
        <BillingNotice />
      </StandalonePage>
    );
  }
  return (
    <StandalonePage title="Delete your account">
      <Text>
        This removes your profile, logs, reactions and friendships at once. If you coach, it also
        closes your community. It can’t be undone.
      </Text>
      <BillingNotice />
      {user ? (
        <>
          <Text>
            Signed in as <strong>{user.email}</strong>
          </Text>
          {deleteAccount.error && <Alert color="danger">{getErrorText(deleteAccount.error)}</Alert>}
          <Button
            color="danger"
            size="md"
            loading={deleteAccount.isPending}
            onClick={() => deleteAccount.mutate(user.accessToken)}
          >
            Delete my account
          </Button>
          <Button variant="default" size="md" onClick={signOut}>
            Keep it and sign out
          </Button>
        </>
      ) : (
        <SignInForm onSignedIn={setUser} />
      )}
    </StandalonePage>
  );
}
