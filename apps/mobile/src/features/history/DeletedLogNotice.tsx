import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';

/** Replaces a screen whose log was deleted while it was open. */
export function DeletedLogNotice(): ReactElement {
  return (
    <StackScreen>
      <EmptyState icon={Trash} title="Log deleted" message="Go back to see your other logs." />
    </StackScreen>
  );
}
