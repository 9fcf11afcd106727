import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background p-5">
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

/** Replaces `children` with a recovery screen after a render error, and mounts them anew from it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
