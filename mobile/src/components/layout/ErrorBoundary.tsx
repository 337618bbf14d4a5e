import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { ErrorState } from '../ui/States';
import { Screen } from './Screen';

interface BoundaryState {
  failed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = { failed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen narrow>
        <ErrorState hint={i18n.t('common.failed.hint')} onRetry={() => this.setState({ failed: false })} />
      </Screen>
    );
  }
}
