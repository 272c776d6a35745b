import { useMemo } from 'react';
import { createDeck, listPracticeWords, type DeckCard } from '@/src/lib/practice/deck';
import { isDue } from '@/src/lib/practice/schedule';
import { useToday } from './use-today';
import { useCollection } from './use-user-data';

/** Returns the learned words and favourites, with their schedules. */
export function useDeck(): { deck: DeckCard[]; dueCount: number; today: string } {
  const learnProgress = useCollection('learnProgress');
  const favorites = useCollection('favorites');
  const reviews = useCollection('reviews');
  const today = useToday();
  const words = useMemo(
    () => listPracticeWords(learnProgress, favorites),
    [learnProgress, favorites],
  );
  const deck = useMemo(() => createDeck(words, reviews), [words, reviews]);
  const dueCount = useMemo(() => deck.filter((card) => isDue(card, today)).length, [deck, today]);
  return { deck, dueCount, today };
}
