import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { PracticeWord } from '@/src/lib/practice/deck';
import type { MatchingBoard } from '@/src/lib/practice/matching-boards';
import type { Answer } from './use-practice-session';

export type BoardSide = 'english' | 'gujarati';
type Selection = Partial<Record<BoardSide, PracticeWord>>;

interface MatchingBoardState {
  isComplete: boolean;
  getTileState(side: BoardSide, word: PracticeWord): 'idle' | 'selected' | 'correct' | 'incorrect';
  selectTile(side: BoardSide, word: PracticeWord): void;
}

/** A pair can start on either side. A wrong pair counts against its English word. */
export function useMatchingBoard(
  board: MatchingBoard,
  onAnswer: (answer: Answer) => void,
): MatchingBoardState {
  const { t } = useTranslation();
  const [matchedWords, setMatchedWords] = useState<PracticeWord[]>([]);
  // A wrong pair stays in `selection`, and so on show, until the next tap.
  const [selection, setSelection] = useState<Selection>({});
  const isWrongPair = selection.english !== undefined && selection.gujarati !== undefined;

  function submitPair(word: PracticeWord, option: PracticeWord): void {
    const isCorrect = word === option;
    const { english, gujarati } = word;
    onAnswer({ word, isCorrect });
    AccessibilityInfo.announceForAccessibility(
      isCorrect
        ? t('practice.match.matched', { english, gujarati })
        : t('practice.match.mismatched'),
    );
    if (!isCorrect) return;
    setMatchedWords([...matchedWords, word]);
    setSelection({});
  }

  return {
    isComplete: matchedWords.length === board.words.length,
    getTileState(side, word) {
      if (matchedWords.includes(word)) return 'correct';
      if (selection[side] !== word) return 'idle';
      return isWrongPair ? 'incorrect' : 'selected';
    },
    selectTile(side, word) {
      const previous = isWrongPair ? {} : selection;
      const next: Selection = { ...previous, [side]: previous[side] === word ? undefined : word };
      setSelection(next);
      if (next.english && next.gujarati) submitPair(next.english, next.gujarati);
    },
  };
}
