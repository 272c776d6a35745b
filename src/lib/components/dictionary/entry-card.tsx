import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DictEntry } from '@/src/lib/dictionary';
import { AppText, ContentText } from '../app-text';
import { Card, Divider } from '../card';
import { RomanizedText } from '../romanized-text';
import { PartOfSpeechLabel } from './part-of-speech-label';
import { SenseList } from './sense-list';
import { WordChips } from './word-chips';

export function EntryCard({ entry }: { entry: DictEntry }): ReactElement {
  const { t } = useTranslation();
  const { senses, synonyms, antonyms, forms } = entry;
  const meanings = entry.gujaratiMeanings.join(', ');
  return (
    <Card className="gap-3">
      <View>
        <PartOfSpeechLabel pos={entry.pos} />
        <ContentText scale={1.25} weight="semibold" color="accent">
          {meanings}
        </ContentText>
        <RomanizedText text={meanings} scale={0.86} />
      </View>
      {senses.length > 0 && <Divider />}
      {senses.length > 0 && <SenseList senses={senses} />}
      {synonyms.length + antonyms.length + forms.length > 0 && <Divider />}
      <WordChips title={t('dictionary.synonyms')} words={synonyms} variant="synonym" />
      <WordChips title={t('dictionary.antonyms')} words={antonyms} variant="antonym" />
      {forms.length > 0 && (
        <View>
          <AppText variant="small" color="muted">
            {t('dictionary.forms')}
          </AppText>
          <ContentText scale={0.9}>{forms.map((form) => form.text).join(', ')}</ContentText>
        </View>
      )}
    </Card>
  );
}
