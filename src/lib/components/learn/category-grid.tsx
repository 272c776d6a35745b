import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listCategories } from '@/src/lib/data/vocabulary';
import type { VocabCategory } from '@/src/lib/data/vocabulary-format';
import { useColumnCount } from '@/src/lib/hooks/use-column-count';
import { useLearnedWords } from '@/src/lib/hooks/use-learn-progress';
import { AppText, ContentText } from '../app-text';
import { Icon, type IconName } from '../icon';
import { Touchable } from '../touchable';
import { ProgressBar } from './progress-bar';

interface CategoryTileProps {
  category: VocabCategory;
  learnedCount: number;
}

const CategoryTile = memo(function CategoryTile({
  category,
  learnedCount,
}: CategoryTileProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { id, name, gujaratiName, icon, words } = category;
  const [title, subtitle] = i18n.language === 'gu' ? [gujaratiName, name] : [name, gujaratiName];
  const progress = t('learn.progress', { learnedCount, totalCount: words.length });
  return (
    <Touchable
      accessibilityLabel={`${title}, ${subtitle}, ${progress}`}
      onPress={() => router.push({ pathname: '/category/[id]', params: { id } })}
      className="grow gap-1 rounded-xl bg-surface p-3.5"
    >
      <View className="flex-row justify-between">
        {/* The vocabulary validator checks each icon name. */}
        <Icon name={icon as IconName} size={28} color="accent" />
        {learnedCount === words.length && <Icon name="check-circle" size={22} color="synonym" />}
      </View>
      <View className="grow">
        <ContentText scale={0.89} weight="semibold">
          {title}
        </ContentText>
        <ContentText scale={0.78}>{subtitle}</ContentText>
      </View>
      <AppText variant="caption" color="muted">
        {progress}
      </AppText>
      <ProgressBar value={learnedCount} max={words.length} />
    </Touchable>
  );
});

export function CategoryGrid(): ReactElement {
  const learnedWords = useLearnedWords();
  const cellWidth = `${100 / useColumnCount()}%` as const;
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {listCategories().map((category) => (
        <View key={category.id} className="p-[5px]" style={{ width: cellWidth }}>
          <CategoryTile
            category={category}
            learnedCount={category.words.filter((word) => learnedWords.has(word)).length}
          />
        </View>
      ))}
    </View>
  );
}
