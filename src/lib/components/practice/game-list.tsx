import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpeech } from '@/src/lib/hooks/use-speech';
import { MIN_GAME_WORD_COUNT } from '@/src/lib/practice/word-selection';
import { AppText } from '../app-text';
import { RowGroup } from '../card';
import { Icon } from '../icon';
import { Touchable } from '../touchable';

const GAMES = [
  { mode: 'match', icon: 'puzzle-outline' },
  { mode: 'listen', icon: 'headphones' },
  { mode: 'spell', icon: 'alphabetical-variant' },
] as const;

interface GameRowProps {
  game: (typeof GAMES)[number];
  /** Why the game cannot start, if it cannot. */
  unavailableReason?: string;
}

function GameRow({ game: { mode, icon }, unavailableReason }: GameRowProps): ReactElement {
  const { t } = useTranslation();
  const isAvailable = unavailableReason === undefined;
  const title = t(`practice.modes.${mode}`);
  const description = unavailableReason ?? t(`practice.descriptions.${mode}`);
  return (
    <Touchable
      accessibilityLabel={`${title}, ${description}`}
      disabled={!isAvailable}
      onPress={() => router.push(`/practice/${mode}`)}
      className="flex-row items-center gap-3 p-3"
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-xl ${isAvailable ? 'bg-accent-soft' : 'bg-border'}`}
      >
        <Icon name={icon} size={26} color={isAvailable ? 'accent' : 'muted'} />
      </View>
      <View className="flex-1">
        <AppText weight="semibold" color={isAvailable ? 'text' : 'muted'}>
          {title}
        </AppText>
        <AppText variant="small" color="muted">
          {description}
        </AppText>
      </View>
      <Icon name={isAvailable ? 'chevron-right' : 'lock-outline'} />
    </Touchable>
  );
}

export function GameList({ wordCount }: { wordCount: number }): ReactElement {
  const { t } = useTranslation();
  const hasVoice = useSpeech().isAvailable;
  const missingCount = MIN_GAME_WORD_COUNT - wordCount;
  const wordReason =
    missingCount > 0 ? t('practice.moreWords', { count: missingCount }) : undefined;
  return (
    <RowGroup>
      {GAMES.map((game) => (
        <GameRow
          key={game.mode}
          game={game}
          unavailableReason={
            game.mode === 'listen' && !hasVoice ? t('common.noEnglishVoice') : wordReason
          }
        />
      ))}
    </RowGroup>
  );
}
