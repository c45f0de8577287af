import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Shows the recovery screen in place of `children` after a render error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <RecoveryScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
