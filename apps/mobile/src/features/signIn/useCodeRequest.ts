import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import { sendRequest } from '@coached/api/sendRequest';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '../../platform/platform.ts';

export function useCodeRequest(): UseMutationResult<unknown, Error, string> {
  const { connection } = usePlatform();
  return useMutation({
    mutationFn: (email) => sendRequest(connection, requestCodeEndpoint, { body: { email } }),
  });
}
