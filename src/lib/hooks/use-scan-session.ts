import { useState } from 'react';
import type { Direction } from '@/common/api/contract';
import { getDirectionFrom, reverseDirection } from '@/common/api/direction';
import { detectLanguage } from '@/common/text/detect-language';
import { joinWrappedLines } from '@/src/lib/scan/join-wrapped-lines';
import type { ApiErrorKind } from '@/src/lib/services/translator-api';
import { useApiRequest } from './use-api-request';
import { useRecognizedText, type RecognizedText } from './use-recognized-text';
import { useScanPhoto, type ScanPhoto } from './use-scan-photo';
import { useServices } from './use-services';

export interface ScanSession {
  photo: ScanPhoto;
  extractedText: RecognizedText;
  isTextEmpty: boolean;
  uploadErrorKind: ApiErrorKind | null;
  /** False once the user has chosen the other direction. */
  isDirectionDetected: boolean;
  readPhoto(): void;
  retryUpload(): void;
  /** Translates the user's correction of the extracted text. */
  replaceText(text: string): void;
  switchDirection(): void;
  returnToCrop(): void;
  returnToCamera(): void;
}

function detectDirection(text: string): Direction {
  return getDirectionFrom(detectLanguage(text) ?? 'en');
}

export function useScanSession(): ScanSession {
  const { translatorApi } = useServices();
  const photo = useScanPhoto();
  const upload = useApiRequest(translatorApi.extractText);
  const extractedText = useRecognizedText('scan');
  const [isTextEmpty, setIsTextEmpty] = useState(false);
  const { source } = extractedText;
  const isDirectionDetected = !source || source.direction === detectDirection(source.sourceText);

  async function extractText(uri: string, isRetry: boolean): Promise<void> {
    const response = await upload.send(uri, { isRetry });
    if (!response) return;
    const sourceText = joinWrappedLines(response.text);
    if (sourceText === '') setIsTextEmpty(true);
    else extractedText.translate({ sourceText, direction: detectDirection(sourceText) });
  }

  function replaceText(text: string): void {
    const sourceText = text.trim();
    const direction = isDirectionDetected ? detectDirection(sourceText) : source.direction;
    extractedText.translate({ sourceText, direction });
  }

  function switchDirection(): void {
    if (!source) return;
    extractedText.translate({ ...source, direction: reverseDirection(source.direction) });
  }

  function returnToCrop(): void {
    upload.cancel();
    extractedText.clear();
    setIsTextEmpty(false);
    photo.discardCrop();
  }

  function returnToCamera(): void {
    returnToCrop();
    photo.discardPhoto();
  }

  return {
    photo,
    extractedText,
    isTextEmpty,
    uploadErrorKind: upload.errorKind,
    isDirectionDetected,
    readPhoto: () => photo.applyCrop(({ uri }) => void extractText(uri, false)),
    retryUpload: () => void (photo.croppedImage && extractText(photo.croppedImage.uri, true)),
    replaceText,
    switchDirection,
    returnToCrop,
    returnToCamera,
  };
}
