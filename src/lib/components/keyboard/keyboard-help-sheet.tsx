import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CONSONANT_RULES,
  MARK_RULES,
  VOWEL_RULES,
  type LiteralRule,
} from '@/common/gujarati/script/literal-rules';
import { AppText } from '../app-text';
import { Button } from '../button';
import { Sheet } from '../sheet';

/** A mark cannot stand alone, so the chart shows it on અ. */
const MARK_EXAMPLES = MARK_RULES.map(([mark, cluster]): LiteralRule => [`અ${mark}`, `a${cluster}`]);
const JOINING_EXAMPLES: LiteralRule[] = [
  ['કા', 'kaa'],
  ['કિ', 'ki'],
  ['કૃ', 'kRu'],
  ['ક્ર', 'kra'],
  ['સ્ત', 'sta'],
];

function LetterChart({ title, rules }: { title: string; rules: LiteralRule[] }): ReactElement {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="label" color="accent">
        {title}
      </AppText>
      <View className="-mx-0.5 flex-row flex-wrap">
        {rules.map(([letter, cluster]) => (
          <View key={letter} accessible className="w-1/5 p-0.5">
            <View className="items-center rounded-xl bg-background py-1">
              <AppText variant="heading" weight="medium">
                {letter}
              </AppText>
              <AppText variant="small" color="muted">
                {cluster}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function KeyboardHelpSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('keyboard.help')}
      </AppText>
      <AppText color="muted">{t('keyboard.helpTyping')}</AppText>
      <AppText color="muted">{t('keyboard.helpExact')}</AppText>
      <LetterChart title={t('keyboard.vowels')} rules={[...VOWEL_RULES, ...MARK_EXAMPLES]} />
      <LetterChart title={t('keyboard.consonants')} rules={CONSONANT_RULES} />
      <LetterChart title={t('keyboard.joinedLetters')} rules={JOINING_EXAMPLES} />
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
