import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDirectionFrom } from '@/common/api/direction';
import { detectLanguage } from '@/common/text/detect-language';
import { Button } from '@/src/lib/components/button';
import { MatchList } from '@/src/lib/components/dictionary/match-list';
import { NoEntryState } from '@/src/lib/components/dictionary/no-entry-state';
import { openWord } from '@/src/lib/components/dictionary/open-word';
import { RecentLookups } from '@/src/lib/components/dictionary/recent-lookups';
import { IconButton } from '@/src/lib/components/icon-button';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SearchField } from '@/src/lib/components/search-field';
import { useDictionarySearch } from '@/src/lib/hooks/use-dictionary-search';
import { useOpenInTranslate } from '@/src/lib/hooks/use-translate-draft';

function SearchResults({ typedQuery }: { typedQuery: string }): ReactElement {
  const { t } = useTranslation();
  const { query, matches } = useDictionarySearch(typedQuery);
  const openInTranslate = useOpenInTranslate();

  if (query === '') return <RecentLookups />;
  if (matches.length > 0) return <MatchList matches={matches} query={query} />;
  const language = detectLanguage(query);
  return (
    <NoEntryState>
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
    </NoEntryState>
  );
}

export default function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.dictionary')}>
        <IconButton
          icon="star-outline"
          label={t('dictionary.favorites')}
          onPress={() => router.push('/favorites')}
        />
      </TabHeader>
      <ScrollBody keyboardDismissMode="on-drag">
        <SearchResults typedQuery={query} />
      </ScrollBody>
      <SearchField
        placeholder={t('dictionary.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query.trim() !== '' && openWord(query.trim())}
      />
    </Screen>
  );
}
