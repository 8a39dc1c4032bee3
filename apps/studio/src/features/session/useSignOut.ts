import { signOutOfStudioEndpoint } from '@coached/api/endpoints/studioSession';
import { getErrorText } from '@coached/api/getErrorText';
import { sendRequest } from '@coached/api/sendRequest';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { connection } from '../../api/apiClient.ts';

export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn: () => sendRequest(connection, signOutOfStudioEndpoint, {}),
    // The reload discards the access token and every cached response.
    onSuccess: () => window.location.reload(),
    onError: (error) => notifications.show({ color: 'danger', message: getErrorText(error) }),
  });
  return () => mutate();
}
