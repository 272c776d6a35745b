import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { navigateBack } from './navigation';
import { ScrollBody } from './scroll-body';

function ErrorState({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState pose="tangled" title={t('common.errorTitle')} message={t('common.errorMessage')}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        <Button variant="text" label={t('common.back')} onPress={navigateBack} />
      </EmptyState>
    </ScrollBody>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorState onRetry={() => this.setState({ hasError: false })} />;
  }
}
