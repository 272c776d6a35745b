import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInTranslate } from '@/src/lib/hooks/use-translate-draft';
import type { VoiceSession } from '@/src/lib/hooks/use-voice-session';
import { AppText, ContentText } from '../app-text';
import { Button } from '../button';
import { Card } from '../card';
import { EmptyState } from '../empty-state';
import { navigateBack } from '../navigation';
import { Skeleton } from '../skeleton';
import { RecognizedTextResult } from '../translate/recognized-text-result';
import { UploadErrorCard } from '../upload-error-card';

function TranscriptCard({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <Card className="gap-1 pt-3">
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

/** The area above the record button: the first hint, a result, or why there is none. */
export function VoiceOutput({ session }: { session: VoiceSession }): ReactElement {
  const { t } = useTranslation();
  const openInTranslate = useOpenInTranslate();
  const { transcript, uploadErrorKind } = session;
  const { source, translation } = transcript;

  if (session.isTranscribing) {
    return (
      <TranscriptCard label={t('voice.transcribing')}>
        <Skeleton label={t('voice.transcribing')} />
      </TranscriptCard>
    );
  }
  if (source) {
    return (
      <>
        <TranscriptCard label={t('voice.youSaid')}>
          <ContentText selectable scale={1.1}>
            {source.sourceText}
          </ContentText>
        </TranscriptCard>
        <RecognizedTextResult
          recognizedText={transcript}
          direction={source.direction}
          isAutoSpoken={session.isAutoSpeakOn}
        />
        <Button
          variant="text"
          label={t('voice.openInTranslate')}
          onPress={() => openInTranslate(translation ?? source)}
        />
      </>
    );
  }
  if (uploadErrorKind === 'speech-model-missing') {
    return (
      <EmptyState pose="tangled" title={t('voice.noModel')} message={t('voice.noModelHelp')}>
        <Button variant="secondary" label={t('voice.typeInstead')} onPress={navigateBack} />
      </EmptyState>
    );
  }
  if (uploadErrorKind) {
    return (
      <UploadErrorCard feature="voice" errorKind={uploadErrorKind} onRetry={session.retryUpload} />
    );
  }
  if (session.isTranscriptEmpty) {
    return (
      <EmptyState pose="searching" title={t('voice.noSpeech')} message={t('voice.noSpeechHelp')} />
    );
  }
  return <EmptyState pose="flying" message={t('voice.welcome')} />;
}
