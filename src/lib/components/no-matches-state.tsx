import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { ScrollBody } from './scroll-body';

export function NoMatchesState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState pose="searching" title={t('common.noMatches')} message={message} />
    </ScrollBody>
  );
}
