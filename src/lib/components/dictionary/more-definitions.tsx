import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExtraSenses } from '@/src/lib/hooks/use-extra-senses';
import { AppText } from '../app-text';
import { RowGroup } from '../card';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { PartOfSpeechLabel } from './part-of-speech-label';
import { SenseList } from './sense-list';

interface MoreDefinitionsProps {
  word: string;
  isInitiallyOpen?: boolean;
}

/** The server's further senses. It renders nothing unless some have arrived. */
export function MoreDefinitions({
  word,
  isInitiallyOpen = false,
}: MoreDefinitionsProps): ReactElement | null {
  const { t } = useTranslation();
  const senses = useExtraSenses(word);
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (senses.length === 0) return null;

  const partsOfSpeech = isOpen ? [...new Set(senses.map((sense) => sense.partOfSpeech))] : [];
  return (
    <RowGroup>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-14 flex-row items-center px-4"
      >
        <AppText className="flex-1">{t('dictionary.moreDefinitions')}</AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {partsOfSpeech.map((pos) => (
        <View key={pos} className="gap-1 p-4">
          <PartOfSpeechLabel pos={pos} />
          <SenseList
            senses={senses
              .filter((sense) => sense.partOfSpeech === pos)
              .map(({ definition, examples }) => ({ definition, example: examples[0] }))}
          />
        </View>
      ))}
    </RowGroup>
  );
}
