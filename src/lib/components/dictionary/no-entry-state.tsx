import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../empty-state';

export function NoEntryState({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      pose="drifting"
      title={t('dictionary.noEntry')}
      message={t('dictionary.noEntryMessage')}
    >
      {children}
    </EmptyState>
  );
}
