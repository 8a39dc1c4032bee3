import type { Endpoint, EndpointInput, EndpointResponse } from '@coached/api/endpoint';
import { getErrorText } from '@coached/api/getErrorText';
import { notifications } from '@mantine/notifications';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { apiClient } from './apiClient.ts';
import { queryClient } from './queryClient.ts';

const ERROR_NOTIFICATION_ID = 'mutation-error';

export type ApiMutation<T extends Endpoint> = UseMutationResult<
  EndpointResponse<T>,
  Error,
  EndpointInput<T>
>;

type MutationOptions<Response> = {
  /** Shown as a notification. */
  successText?: string;
  /** Runs after the visible queries have been refetched. */
  onSuccess?: (response: Response) => unknown;
  /** Returns the text of the error notification. */
  describeError?: (error: Error) => string;
};

/** Sends a write, and invalidates every query on success. A failure shows until the next write. */
export function useApiMutation<T extends Endpoint>(
  endpoint: T,
  {
    successText,
    onSuccess,
    describeError = getErrorText,
  }: MutationOptions<EndpointResponse<T>> = {},
): ApiMutation<T> {
  return useMutation({
    // Writes to one endpoint reach the server in the order in which the coach made them.
    scope: { id: `${endpoint.method} ${endpoint.path}` },
    mutationFn: (input: EndpointInput<T>) => apiClient.call(endpoint, input),
    onMutate: () => notifications.hide(ERROR_NOTIFICATION_ID),
    async onSuccess(response) {
      await queryClient.invalidateQueries();
      if (successText !== undefined) {
        notifications.show({ color: 'success', message: successText });
      }
      await onSuccess?.(response);
    },
    onError(error) {
      notifications.show({
        id: ERROR_NOTIFICATION_ID,
        color: 'danger',
        message: describeError(error),
        autoClose: false,
      });
    },
  });
}
