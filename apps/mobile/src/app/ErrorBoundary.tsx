import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState.tsx';
import { Column } from '../ui/layout.tsx';
import { Screen } from '../ui/Screen.tsx';

type ErrorBoundaryProps = { onError: (error: unknown) => void; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Continuing mounts the app again from storage, which restores an active session. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <Column isFlexible style={{ justifyContent: 'center' }}>
          <EmptyState
            icon={CircleAlert}
            title="Something went wrong"
            message="Your logs and any workout in progress are safe."
            action={{ label: 'Back to the app', onPress: () => this.setState({ hasError: false }) }}
          />
        </Column>
      </Screen>
    );
  }
}
