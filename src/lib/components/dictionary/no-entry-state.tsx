import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDirectionFrom } from '@/common/api/direction';
import { detectLanguage } from '@/common/text/detect-language';
import { useOpenInTranslate } from '@/src/lib/hooks/use-translate-draft';
import { Button } from '../button';
import { EmptyState } from '../empty-state';

/** Says that `query` has no entry, and offers to translate it. */
export function NoEntryState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const openInTranslate = useOpenInTranslate();
  const language = detectLanguage(query);
  return (
    <EmptyState
      pose="drifting"
      title={t('dictionary.noEntry')}
      message={t('dictionary.noEntryMessage')}
    >
      {language && (
        <Button
          variant="secondary"
          icon="translate"
          label={t('dictionary.translateInstead')}
          onPress={() =>
            openInTranslate({ sourceText: query, direction: getDirectionFrom(language) })
          }
        />
      )}
    </EmptyState>
  );
}
