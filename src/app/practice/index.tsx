import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/lib/components/empty-state';
import { BrowseCategoriesButton } from '@/src/lib/components/learn/browse-categories-button';
import { GameList } from '@/src/lib/components/practice/game-list';
import { ReviewCard } from '@/src/lib/components/practice/review-card';
import { StreakCard } from '@/src/lib/components/practice/streak-card';
import { Screen } from '@/src/lib/components/screen';
import { StackHeader } from '@/src/lib/components/screen-header';
import { ScrollBody } from '@/src/lib/components/scroll-body';
import { SectionHeader } from '@/src/lib/components/section-header';
import { useDeck } from '@/src/lib/hooks/use-deck';

export default function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { deck, dueCount, today } = useDeck();
  return (
    <Screen>
      <StackHeader title={t('practice.title')} />
      <ScrollBody>
        {deck.length > 0 ? (
          <>
            <ReviewCard deck={deck} dueCount={dueCount} today={today} />
            <StreakCard />
            <SectionHeader title={t('practice.games')} />
            <GameList wordCount={deck.length} />
          </>
        ) : (
          <EmptyState
            pose="flying"
            title={t('practice.getStartedTitle')}
            message={t('practice.getStarted')}
          >
            <BrowseCategoriesButton />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
