import { MAX_PICK_COUNT, publishPickEndpoint } from '@coached/api/endpoints/studioPicks';
import { describeLimitError } from '../../api/describeLimitError.ts';
import { useApiMutation, type ApiMutation } from '../../api/useApiMutation.ts';

export function usePublishPick(onSuccess: () => unknown): ApiMutation<typeof publishPickEndpoint> {
  return useApiMutation(publishPickEndpoint, {
    successText: 'Pick saved.',
    describeError: (error) =>
      describeLimitError(error, `You can have ${MAX_PICK_COUNT} picks. Remove an old one first.`),
    onSuccess,
  });
}
