import { Component, type ReactNode } from 'react';
import { CannotOpen } from './CannotOpen';

interface State {
  failure: { error: unknown } | null;
}

/** Catches what no screen can. A release build would otherwise close without a word. */
export class AppBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <CannotOpen {...failure} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
