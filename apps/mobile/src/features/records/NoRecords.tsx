import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';

export function NoRecords(): ReactElement {
  return (
    <EmptyState
      icon={Trophy}
      title="No records yet"
      message="Save a workout with a load, a finish time or AMRAP rounds to set your first."
    />
  );
}
