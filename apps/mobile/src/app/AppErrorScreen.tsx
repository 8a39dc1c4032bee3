import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Column } from '../ui/layout.tsx';
import { Screen } from '../ui/Screen.tsx';

/** `onRemount` mounts the app again from storage, which restores an active session. */
export function AppErrorScreen({ onRemount }: { onRemount: () => void }): ReactElement {
  return (
    <Screen>
      <Column isFlexible style={{ justifyContent: 'center' }}>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message="Your logs and any workout in progress are safe."
          action={{ label: 'Back to the app', onPress: onRemount }}
        />
      </Column>
    </Screen>
  );
}
