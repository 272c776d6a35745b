import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useContentFontSize } from '@/src/lib/components/app-text';
import { MatchList } from '@/src/lib/components/dictionary/match-list';
import { NoEntryState } from '@/src/lib/components/dictionary/no-entry-state';
import { RecentLookups } from '@/src/lib/components/dictionary/recent-lookups';
import { IconButton } from '@/src/lib/components/icon-button';
import { openWord, openScreen } from '@/src/lib/components/navigation';
import { Screen } from '@/src/lib/components/screen';
import { TabHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SearchField } from '@/src/lib/components/search-field';
import { useDictionarySearch } from '@/src/lib/hooks/use-dictionary-search';

function SearchResults({ typedQuery }: { typedQuery: string }): ReactElement {
  const { query, matches } = useDictionarySearch(typedQuery);

  if (query === '') return <RecentLookups />;
  if (matches.length > 0) return <MatchList matches={matches} query={query} />;
  return <NoEntryState query={query} />;
}

export default function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const queryFontSize = useContentFontSize(0.9);
  const scrollRef = useRef<ScrollView>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.dictionary')}>
        <IconButton
          icon="star-outline"
          label={t('dictionary.favorites')}
          onPress={() => openScreen('/favorites')}
        />
      </TabHeader>
      <ScrollBody ref={scrollRef} keyboardDismissMode="on-drag">
        <SearchResults typedQuery={query} />
      </ScrollBody>
      <SearchField
        placeholder={t('dictionary.search')}
        value={query}
        // The placeholder keeps the default size, at which it fits a narrow screen.
        fontSize={query === '' ? undefined : queryFontSize}
        onChangeText={changeQuery}
        onSubmitEditing={() => query.trim() !== '' && openWord(query.trim())}
      />
    </Screen>
  );
}
