import type { Store } from '@coached/domain/entitlement';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../navigation/useOpenUrl.ts';
import { Button } from '../../ui/Button.tsx';

const MANAGEMENT_LINKS: Record<Store, { label: string; url: string }> = {
  app_store: {
    label: 'Manage in App Store',
    url: 'https://apps.apple.com/account/subscriptions',
  },
  google_play: {
    label: 'Manage in Google Play',
    url: 'https://play.google.com/store/account/subscriptions',
  },
};

export function ManagementButton({ store }: { store: Store }): ReactElement {
  const openUrl = useOpenUrl();
  const { label, url } = MANAGEMENT_LINKS[store];
  return <Button label={label} icon={ExternalLink} onPress={() => openUrl(url)} />;
}
