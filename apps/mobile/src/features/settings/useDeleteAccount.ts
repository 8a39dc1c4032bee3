import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { hasErrorCode } from '@coached/api/errors';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount, type Account } from '../../account/account.ts';

async function deleteAccount({ apiClient, storage, signOut }: Account): Promise<void> {
  try {
    await apiClient.call(deleteAccountEndpoint, {});
  } catch (error) {
    // The server rejects the tokens of an account that an earlier attempt deleted.
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
  storage.erase();
  signOut();
}

/** Retries once, so that a lost response does not leave a deleted account's data on the phone. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({ mutationFn: () => deleteAccount(account), retry: 1 });
}
