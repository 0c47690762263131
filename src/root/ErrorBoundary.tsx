import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, GradientHeader, Screen } from '@/components/ui';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['common', 'recovery']);
  return (
    <Screen>
      <GradientHeader title={t('appName')} />
      <ErrorState title={t('recovery:title')} message={t('recovery:message')} onRetry={onRetry} />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed screen with a way back. Retry mounts the navigation from its start. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
