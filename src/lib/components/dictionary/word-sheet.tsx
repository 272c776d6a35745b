import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEntries, lookUpWord, type EntrySummary, type WordMatch } from '@/src/lib/dictionary';
import { AppText, ContentText } from '../app-text';
import { Button } from '../button';
import { openWord } from '../navigation';
import { RomanizedText } from '../romanized-text';
import { Sheet } from '../sheet';
import { SpeakButton } from '../speak-button';
import { FavoriteButton } from './favorite-button';
import { PartOfSpeechLabel } from './part-of-speech-label';

const MAX_ENTRY_COUNT = 3;

function EntryPreview({
  summary,
  match,
}: {
  summary: EntrySummary;
  match: WordMatch;
}): ReactElement {
  const definition = getEntries(summary.headword).find(({ id }) => id === summary.id)
    ?.definitions[0];
  const translation =
    match.language === 'en' ? summary.gujaratiMeanings.join(', ') : summary.headword;
  return (
    <View>
      <PartOfSpeechLabel pos={summary.pos} />
      <ContentText weight="semibold">{translation}</ContentText>
      <RomanizedText text={translation} />
      {definition !== undefined && (
        <ContentText scale={0.83} color="muted">
          {definition}
        </ContentText>
      )}
    </View>
  );
}

/** The dictionary entry of a word that was tapped in a result. */
export function WordSheet({ word, onClose }: { word: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [match] = useMemo(() => lookUpWord(word), [word]);
  const title = match?.word ?? word;
  const headword = match?.entries[0]?.headword;

  function openInDictionary(): void {
    onClose();
    openWord(word);
  }

  return (
    <Sheet onClose={onClose}>
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1">
          <ContentText role="heading" scale={1.3} weight="bold">
            {title}
          </ContentText>
          <RomanizedText text={title} scale={0.86} />
        </View>
        {headword !== undefined && <SpeakButton text={headword} color="accent" />}
        {headword !== undefined && <FavoriteButton headword={headword} />}
      </View>
      {match?.entries.slice(0, MAX_ENTRY_COUNT).map((summary) => (
        <EntryPreview key={summary.id} summary={summary} match={match} />
      ))}
      {match ? (
        <Button
          variant="secondary"
          label={t('dictionary.openInDictionary')}
          onPress={openInDictionary}
        />
      ) : (
        <AppText color="muted">{t('dictionary.noEntry')}</AppText>
      )}
    </Sheet>
  );
}
