import { Component, type ReactNode } from 'react';
import { logError } from '../../api/log/log';
import { DEVICE_LOG } from '../books/useFailure';
import type { Crash } from '../screen/CrashBoundary';
import { CannotOpen } from './CannotOpen';

/** Catches what no screen can. A release build would otherwise close without a word. */
export class AppBoundary extends Component<{ children: ReactNode }, Crash> {
  state: Crash = { failure: null };

  static getDerivedStateFromError(error: unknown): Crash {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown): void {
    logError(DEVICE_LOG, 'App', error);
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
