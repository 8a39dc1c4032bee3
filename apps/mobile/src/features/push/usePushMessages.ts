import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '../../account/account.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { timerPositionAtom } from '../session/sessionAtoms.ts';
import { getPushDestination } from './getPushDestination.ts';
import { usePushRegistration } from './usePushRegistration.ts';

/** No message is about the feed, and a refetch would shift a scrolled one. */
function invalidateAllButFeed(queryClient: QueryClient): void {
  const feedFilter = { queryKey: getQueryKey(listFeedEndpoint) };
  void queryClient.invalidateQueries({ predicate: (query) => !matchQuery(feedFilter, query) });
}

/** Registers the device, announces foreground messages and opens the item of a tapped one. */
export function usePushMessages(): void {
  const { platform, apiClient, queryClient, store } = useAccount();
  const { pushRoute, openTab } = useNavigation();
  const [channel] = useState(() => platform.createPushChannel({ apiClient }));
  usePushRegistration(channel);

  useEffect(
    () =>
      channel.subscribeToMessages((message) => {
        invalidateAllButFeed(queryClient);
        // A notice would cover the Session Player.
        if (store.get(timerPositionAtom) === null) {
          store.set(noticeAtom, {
            message: message.body ? `${message.title}\n${message.body}` : message.title,
            ...getPushDestination(message),
          });
        }
      }),
    [channel, queryClient, store],
  );

  useEffect(
    () =>
      channel.subscribeToTaps((message) => {
        invalidateAllButFeed(queryClient);
        const destination = getPushDestination(message);
        if ('route' in destination) {
          pushRoute(destination.route);
        } else {
          openTab(destination.tabName);
        }
      }),
    [channel, queryClient, pushRoute, openTab],
  );
}
