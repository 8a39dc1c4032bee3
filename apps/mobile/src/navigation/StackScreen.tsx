import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../ui/IconButton.tsx';
import { Screen, type ScreenProps } from '../ui/Screen.tsx';
import { useNavigation } from './useNavigation.ts';

type StackScreenProps = Omit<ScreenProps, 'leading' | 'isTab'> & {
  /** Shows Close instead of Back. */
  isModal?: boolean;
};

export function StackScreen({ isModal, ...screenProps }: StackScreenProps): ReactElement {
  const { requestBackNavigation } = useNavigation();
  const backButton = isModal ? { icon: X, label: 'Close' } : { icon: ChevronLeft, label: 'Back' };
  return (
    <Screen
      {...screenProps}
      leading={<IconButton {...backButton} onPress={requestBackNavigation} />}
    />
  );
}
