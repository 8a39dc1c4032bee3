import { Component, type ReactNode } from 'react';

type ErrorBoundaryProps = {
  onError: (error: unknown) => void;
  /** Replaces `children` after a render error, until it calls `remountChildren`. */
  renderFallback: (remountChildren: () => void) => ReactNode;
  children: ReactNode;
};
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
