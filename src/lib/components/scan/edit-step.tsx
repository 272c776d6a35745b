import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '@/common/api/contract';
import { countCharacters } from '@/common/text/count-characters';
import { useBackPress } from '@/src/lib/hooks/use-back-press';
import type { ImageFile } from '@/src/lib/services/services';
import { useContentFontSize } from '../app-text';
import { Button } from '../button';
import { CharacterCounter } from '../character-counter';
import { ConfirmDialog } from '../confirm-dialog';
import { StackHeader } from '../screen-header';
import { TextField } from '../text-field';
import { CroppedPhoto } from './cropped-photo';

interface EditStepProps {
  image: ImageFile;
  initialText: string;
  onSubmit(text: string): void;
  onClose(): void;
}

/** Corrects the extracted text beside its photo. Both shrink to stay above the keyboard. */
export function EditStep({ image, initialText, onSubmit, onClose }: EditStepProps): ReactElement {
  const { t } = useTranslation();
  const fontSize = useContentFontSize();
  const [text, setText] = useState(initialText);
  const [isConfirming, setIsConfirming] = useState(false);
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_TEXT_LENGTH;

  function requestClose(): void {
    if (text === initialText) onClose();
    else setIsConfirming(true);
  }
  useBackPress(true, requestClose);

  function submit(): void {
    onSubmit(text);
    onClose();
  }

  return (
    <>
      <StackHeader title={t('scan.editTitle')} onBack={requestClose} />
      <CroppedPhoto image={image} />
      <View className="mx-3 flex-[2] rounded-xl bg-surface px-4 py-3">
        <TextField
          multiline
          autoFocus
          accessibilityLabel={t('scan.editLabel')}
          value={text}
          onChangeText={setText}
          fontSize={fontSize}
          style={{ flex: 1 }}
        />
      </View>
      <View className="flex-row items-center gap-3 py-2.5 pl-4 pr-3">
        <CharacterCounter count={characterCount} />
        <Button
          label={t('scan.translateAgain')}
          disabled={isTooLong || text.trim() === ''}
          onPress={submit}
          className="flex-1"
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('scan.discardTitle')}
        confirmLabel={t('scan.discard')}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
