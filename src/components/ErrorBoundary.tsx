import { Component, type ReactNode } from 'react';
import { LoadState } from './LoadState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError(error: Error): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Its fallback needs the safe-area, theme and i18next providers above it. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <LoadState
          status="error"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
