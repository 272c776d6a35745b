import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { MatchList } from '@/src/lib/components/dictionary/match-list';
import { MoreDefinitions } from '@/src/lib/components/dictionary/more-definitions';
import { NoEntryState } from '@/src/lib/components/dictionary/no-entry-state';
import { WordDetail } from '@/src/lib/components/dictionary/word-detail';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { truncateText } from '@/common/text/truncate-text';
import { lookUpWord } from '@/src/lib/dictionary';
import { useDictionarySearch } from '@/src/lib/hooks/use-dictionary-search';

const MAX_TITLE_LENGTH = 40;

/** A word outside the bundle may still have near matches, and senses on the server. */
function UnknownWord({ text }: { text: string }): ReactElement {
  const { matches } = useDictionarySearch(text);
  const title = truncateText(text, MAX_TITLE_LENGTH);
  return (
    <>
      <StackHeader title={title} />
      <ScrollBody>
        {matches.length > 0 ? (
          <MatchList matches={matches} query={text} />
        ) : (
          <NoEntryState query={text} />
        )}
        {title === text && <MoreDefinitions isInitiallyOpen word={text} />}
      </ScrollBody>
    </>
  );
}

function WordContent({ text }: { text: string }): ReactElement {
  const [match, ...otherMatches] = useMemo(() => lookUpWord(text), [text]);
  if (!match) return <UnknownWord text={text} />;
  const baseForms = otherMatches.filter(({ kind }) => kind === 'baseForm').map(({ word }) => word);
  return <WordDetail match={match} baseForms={baseForms} />;
}

export default function WordScreen(): ReactElement {
  const { text = '' } = useLocalSearchParams<{ text?: string }>();
  return (
    <Screen>
      <WordContent text={text} />
    </Screen>
  );
}
