import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEntries, listTranslations, type WordMatch } from '@/src/lib/dictionary';
import { useRecordLookup } from '@/src/lib/hooks/use-record-lookup';
import { useTextActions } from '@/src/lib/hooks/use-text-actions';
import { ContentText } from '../app-text';
import { RowGroup } from '../card';
import { IconButton } from '../icon-button';
import { RomanizedText } from '../romanized-text';
import { StackHeader } from '../screen-header';
import { ScrollBody } from '../scroll-body';
import { SectionHeader } from '../section-header';
import { SpeakButton } from '../speak-button';
import { EntryCard } from './entry-card';
import { FavoriteButton } from './favorite-button';
import { MoreDefinitions } from './more-definitions';
import { WordChips } from './word-chips';
import { WordRow } from './word-row';

/** A longer headword is set smaller, so that it does not break inside a word. */
const MAX_LARGE_HEADWORD_LENGTH = 9;

interface WordDetailProps {
  match: WordMatch;
  /** Other words that the text is a form of, such as "see" for "saw". */
  baseForms: string[];
}

export function WordDetail({ match, baseForms }: WordDetailProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const { word } = match;
  const isEnglish = match.language === 'en';
  const entries = useMemo(() => (isEnglish ? getEntries(word) : []), [isEnglish, word]);
  const translations = listTranslations(match);
  const pronunciation = entries[0]?.pronunciation;
  useRecordLookup(word);

  return (
    <>
      <StackHeader>
        <IconButton
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copyText(`${word}: ${translations.join(', ')}`)}
        />
        {isEnglish && <FavoriteButton headword={word} />}
      </StackHeader>
      <ScrollBody>
        <View className="flex-row items-center gap-2.5 px-1">
          <View className="flex-1">
            <ContentText
              role="heading"
              scale={word.length > MAX_LARGE_HEADWORD_LENGTH ? 1.25 : 1.7}
              weight="bold"
            >
              {word}
            </ContentText>
            <RomanizedText text={word} scale={0.9} />
            {pronunciation !== undefined && (
              <ContentText scale={0.9} color="muted">
                {pronunciation}
              </ContentText>
            )}
          </View>
          {isEnglish && <SpeakButton variant="filled" text={word} />}
        </View>
        <WordChips title={t('dictionary.alsoFormOf')} words={baseForms} variant="soft" />
        {isEnglish ? (
          <>
            {entries.map((entry) => (
              <EntryCard key={entry.id} entry={entry} />
            ))}
            <MoreDefinitions word={word} />
          </>
        ) : (
          <>
            <SectionHeader title={t('dictionary.inEnglish')} />
            <RowGroup>
              {translations.map((headword) => (
                <WordRow
                  key={headword}
                  match={{
                    word: headword,
                    language: 'en',
                    kind: 'exact',
                    entries: match.entries.filter((entry) => entry.headword === headword),
                  }}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </>
  );
}
