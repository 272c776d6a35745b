import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/lib/hooks/use-announcement';
import { AppText, ContentText } from '../app-text';
import { Button } from '../button';
import { Icon } from '../icon';
import { Motion } from './motion';

interface FeedbackPanelProps {
  isCorrect: boolean;
  title?: string;
  /** The right answer. */
  detail?: string;
  onContinue(): void;
}

export function FeedbackPanel({
  isCorrect,
  title,
  detail,
  onContinue,
}: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation();
  const color = isCorrect ? 'synonym' : 'antonym';
  const heading = title ?? t(isCorrect ? 'practice.correct' : 'practice.incorrect');
  useAnnouncement(`${heading}. ${detail ?? ''}`);
  return (
    <Motion effect="rise">
      <View
        className={`mx-3 mb-3 mt-1 gap-2.5 rounded-xl p-3 ${isCorrect ? 'bg-synonym-soft' : 'bg-antonym-soft'}`}
      >
        <View accessible className="flex-row items-center gap-3">
          <Icon name={isCorrect ? 'check-circle' : 'close-circle'} size={32} color={color} />
          <View className="flex-1">
            <AppText weight="bold" color={color}>
              {heading}
            </AppText>
            {detail !== undefined && <ContentText scale={0.89}>{detail}</ContentText>}
          </View>
        </View>
        <Button label={t('practice.continue')} onPress={onContinue} />
      </View>
    </Motion>
  );
}
