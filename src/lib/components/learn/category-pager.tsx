import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type ViewToken } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { VocabCategory, VocabWord } from '@/src/lib/data/vocabulary-format';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { useLearnedWords, useToggleLearned } from '@/src/lib/hooks/use-learn-progress';
import { useSnackbar } from '@/src/lib/hooks/use-snackbar';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { StackHeader } from '../screen-header';
import { Touchable } from '../touchable';
import { ProgressBar } from './progress-bar';
import { WordCard } from './word-card';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 51 };

function LearnedToggle({
  isLearned,
  onPress,
}: {
  isLearned: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const color = isLearned ? 'synonym' : 'on-accent';
  const label = t(isLearned ? 'learn.learned' : 'learn.markLearned');
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={isLearned ? t('learn.unmarkHint') : undefined}
      aria-selected={isLearned}
      onPress={onPress}
      className={`min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-xl px-3 ${isLearned ? 'bg-synonym-soft' : 'bg-accent'}`}
    >
      <Icon name={isLearned ? 'check-circle' : 'check'} size={20} color={color} />
      <AppText weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The words of `category` as paged cards, starting at the first that is not learned. */
export function CategoryPager({ category }: { category: VocabCategory }): ReactElement {
  const { t, i18n } = useTranslation();
  const { words } = category;
  const learnedWords = useLearnedWords();
  const toggleLearned = useToggleLearned();
  const showSnackbar = useSnackbar();
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const [pageHeight, setPageHeight] = useState<number>();
  const listRef = useRef<FlatList<VocabWord>>(null);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      words.findIndex((word) => !learnedWords.has(word)),
    ),
  );
  const [index, setIndex] = useState(initialIndex);
  const currentWord = words[index];
  const isLearned = currentWord !== undefined && learnedWords.has(currentWord);
  const learnedCount = words.filter((word) => learnedWords.has(word)).length;
  useAnnouncement(currentWord && `${currentWord.english}, ${currentWord.gujarati}`);

  const handleViewableItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setIndex((currentIndex) => viewableItems[0]?.index ?? currentIndex);
  }, []);

  function showPage(pageIndex: number): void {
    setIndex(pageIndex);
    listRef.current?.scrollToIndex({ index: pageIndex, animated: !isMotionReduced });
  }

  function toggleCurrentWord(): void {
    if (!currentWord) return;
    toggleLearned(currentWord);
    if (!isLearned && learnedCount === words.length - 1) showSnackbar(t('learn.categoryComplete'));
  }

  return (
    <>
      <StackHeader title={i18n.language === 'gu' ? category.gujaratiName : category.name}>
        <AppText
          accessibilityLabel={t('learn.position', {
            position: index + 1,
            totalCount: words.length,
          })}
          variant="small"
          color="muted"
          className="px-3"
        >
          {`${index + 1} / ${words.length}`}
        </AppText>
      </StackHeader>
      <View className="px-3">
        <ProgressBar
          value={learnedCount}
          max={words.length}
          label={t('learn.progress', { learnedCount, totalCount: words.length })}
        />
      </View>
      <FlatList
        ref={listRef}
        testID="word-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        data={words}
        extraData={`${index} ${pageHeight}`}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        windowSize={5}
        getItemLayout={(_, itemIndex) => ({
          length: pageWidth,
          offset: pageWidth * itemIndex,
          index: itemIndex,
        })}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        renderItem={({ item }) => (
          <View
            aria-hidden={item !== currentWord}
            className="px-5 py-4"
            style={{ width: pageWidth, height: pageHeight }}
          >
            <WordCard word={item} />
          </View>
        )}
      />
      <View className="flex-row items-center gap-2 px-3 pb-3">
        <IconButton
          icon="chevron-left"
          label={t('learn.previousWord')}
          disabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <LearnedToggle isLearned={isLearned} onPress={toggleCurrentWord} />
        <IconButton
          icon="chevron-right"
          label={t('learn.nextWord')}
          disabled={index === words.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </>
  );
}
