import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { Button } from '../../ui/Button.tsx';
import { useWorkout } from '../workouts/useWorkout.ts';
import { RecipientList } from './RecipientList.tsx';

export function SendFriendChallengeScreen({ workoutId }: { workoutId: string }): ReactElement {
  const { closeScreen } = useNavigation();
  const query = useWorkout(workoutId);
  return (
    <StackScreen
      title="Challenge a friend"
      footer={<Button variant="filled" label="Done" onPress={closeScreen} />}
    >
      {query.data ? <RecipientList workout={query.data} /> : <QueryPlaceholder query={query} />}
    </StackScreen>
  );
}
