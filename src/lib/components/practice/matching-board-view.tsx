import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMatchingBoard, type BoardSide } from '@/src/lib/hooks/use-matching-board';
import { getWordKey, type PracticeWord } from '@/src/lib/practice/deck';
import type { MatchingBoard } from '@/src/lib/practice/matching-boards';
import { FeedbackPanel } from './feedback-panel';
import type { QuestionProps } from './game-session';
import { OptionTile } from './option-tile';
import { QuestionBody } from './question-body';

/** The gutter, half the gap and the tile's padding, beside the text of one column. */
const COLUMN_INSET = 38;

export function MatchingBoardView({
  question,
  onAnswer,
  onContinue,
}: QuestionProps<MatchingBoard>): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { isComplete, getTileState, selectTile } = useMatchingBoard(question, onAnswer);

  function renderColumn(side: BoardSide, words: PracticeWord[]): ReactElement {
    return (
      <View testID={`${side}-column`} className="flex-1 justify-center gap-2.5">
        {words.map((word) => (
          <OptionTile
            key={getWordKey(word)}
            text={word[side]}
            state={getTileState(side, word)}
            disabled={isComplete || getTileState(side, word) === 'correct'}
            horizontalInset={width / 2 + COLUMN_INSET}
            onPress={() => selectTile(side, word)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <QuestionBody prompt={t('practice.descriptions.match')}>
        <View className="grow flex-row gap-2.5">
          {renderColumn('english', question.words)}
          {renderColumn('gujarati', question.options)}
        </View>
      </QuestionBody>
      {isComplete && (
        <FeedbackPanel
          isCorrect
          title={t('practice.match.boardComplete')}
          onContinue={onContinue}
        />
      )}
    </>
  );
}
