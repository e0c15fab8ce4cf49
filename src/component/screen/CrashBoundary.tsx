import { Component, type ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Screen } from './Screen';

interface Props {
  goHome: () => void;
  children: ReactNode;
}

/** Keeps a crash inside its screen. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Screen title="Sorry">
        <EmptyState
          icon="alert-outline"
          title="This screen stopped working"
          text="Everything you saved is safe."
        >
          <Key label="Back to Home" tone="main" onPress={this.props.goHome} />
        </EmptyState>
      </Screen>
    );
  }
}
