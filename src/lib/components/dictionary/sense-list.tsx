import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sense } from '@/src/lib/dictionary';
import { ContentText } from '../app-text';
import { SpeakButton } from '../speak-button';

/** Numbered definitions, each with its example. */
export function SenseList({ senses }: { senses: Sense[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {senses.map(({ definition, example }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <ContentText scale={0.9} color="muted" weight="semibold">
            {index + 1}
          </ContentText>
          <View className="flex-1">
            {definition !== undefined && <ContentText scale={0.9}>{definition}</ContentText>}
            {example !== undefined && (
              <View className="flex-row items-center">
                <ContentText isItalic scale={0.83} color="muted" className="flex-1">
                  {example}
                </ContentText>
                <SpeakButton
                  text={example}
                  label={t('dictionary.speakExample')}
                  color="muted"
                  className="-my-2.5 -mr-3"
                />
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
