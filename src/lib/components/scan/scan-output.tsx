import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScanSession } from '@/src/lib/hooks/use-scan-session';
import { useOpenInTranslate } from '@/src/lib/hooks/use-translate-draft';
import { AppText } from '../app-text';
import { Button } from '../button';
import { MessageCard } from '../message-card';
import { Skeleton } from '../skeleton';
import { RecognizedTextResult } from '../translate/recognized-text-result';
import { UploadErrorCard } from '../upload-error-card';
import { ExtractedText } from './extracted-text';

/** A message card has the colour of the sheet, so this removes the indent of its padding. */
const FLUSH_CARD_CLASS_NAME = '-mx-4 -mb-4 -mt-2';

interface ScanOutputProps {
  session: ScanSession;
  onEdit(): void;
}

/** The content of the result sheet: the text with its translation, or why there is none. */
export function ScanOutput({ session, onEdit }: ScanOutputProps): ReactElement {
  const { t } = useTranslation();
  const openInTranslate = useOpenInTranslate();
  const { extractedText, uploadErrorKind } = session;
  const { source, translation, errorKind, excessCharacterCount } = extractedText;

  if (source) {
    const hasMessage = errorKind !== null || excessCharacterCount > 0;
    return (
      <>
        <ExtractedText
          source={source}
          isDirectionDetected={session.isDirectionDetected}
          onSwitchDirection={session.switchDirection}
          onEdit={onEdit}
        />
        <View className={hasMessage ? FLUSH_CARD_CLASS_NAME : ''}>
          <RecognizedTextResult recognizedText={extractedText} direction={source.direction} />
        </View>
        <Button
          label={t('scan.sendToTranslate')}
          onPress={() => openInTranslate(translation ?? source)}
        />
      </>
    );
  }
  if (uploadErrorKind) {
    return (
      <View className={FLUSH_CARD_CLASS_NAME}>
        <UploadErrorCard feature="scan" errorKind={uploadErrorKind} onRetry={session.retryUpload} />
      </View>
    );
  }
  if (session.isTextEmpty) {
    return (
      <View className={FLUSH_CARD_CLASS_NAME}>
        <MessageCard icon="text-search" iconColor="warning" message={t('scan.noText')}>
          <Button icon="crop" label={t('scan.cropCloser')} onPress={session.returnToCrop} />
          <Button
            variant="secondary"
            icon="camera-retake-outline"
            label={t('scan.newPhoto')}
            onPress={session.returnToCamera}
          />
        </MessageCard>
      </View>
    );
  }
  return (
    <View className="gap-1 py-3">
      <AppText variant="label" color="muted">
        {t('scan.reading')}
      </AppText>
      <Skeleton label={t('scan.reading')} />
    </View>
  );
}
