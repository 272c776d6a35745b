import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import {
  chooseCandidate,
  getFieldText,
  getLatinLine,
  getTextBeforeCursor,
  setLatinLine,
  startComposition,
  type Composition,
  type Selection,
} from '@/src/lib/transliteration/composition';
import { hasUnconvertedWords } from '@/src/lib/transliteration/transliterate-text';
import { useBackPress } from './use-back-press';

export interface PhoneticKeyboard {
  isOpen: boolean;
  /** Null until something is typed, and after the field's text has changed in another way. */
  composition: Composition | null;
  /** True while words of a pasted message remain unconverted. Closing does not stop their conversion. */
  isConverting: boolean;
  /** For the field that the panel types into. */
  fieldProps: Pick<TextInputProps, 'value' | 'onChangeText' | 'onSelectionChange'> & {
    onFocus(): void;
  };
  open(): void;
  close(): void;
  typeLine(line: string): void;
  choose(candidate: string): void;
  insertLineBreak(): void;
  /** Records where the next composition starts, if the field then holds `fieldText`. */
  setCursor(fieldText: string, selection: Selection): void;
}

/** Connects the phonetic panel to a controlled field whose value is `text`. */
export function usePhoneticKeyboard(
  text: string,
  onChangeText: (text: string) => void,
): PhoneticKeyboard {
  const [isOpen, setIsOpen] = useState(false);
  const [lastComposition, setLastComposition] = useState<Composition | null>(null);
  const composition =
    lastComposition && getFieldText(lastComposition) === text ? lastComposition : null;
  const isConverting = composition !== null && hasUnconvertedWords(composition.tokens);
  /** The field's selection. It applies only while the field still holds this text. */
  const cursorRef = useRef<{ text: string; selection: Selection } | null>(null);

  function setCursor(fieldText: string, selection: Selection): void {
    cursorRef.current = { text: fieldText, selection };
  }

  function getOrStartComposition(): Composition {
    const cursor = cursorRef.current;
    const selection =
      cursor?.text === text ? cursor.selection : { start: text.length, end: text.length };
    return composition ?? startComposition(text, selection);
  }

  function applyComposition(nextComposition: Composition): void {
    setLastComposition(nextComposition);
    onChangeText(getFieldText(nextComposition));
  }

  function typeLine(line: string): void {
    applyComposition(setLatinLine(getOrStartComposition(), line));
  }

  function choose(candidate: string): void {
    if (composition) applyComposition(chooseCandidate(composition, candidate));
  }

  function insertLineBreak(): void {
    const currentComposition = getOrStartComposition();
    const textBefore = `${getTextBeforeCursor(currentComposition)}\n`;
    applyComposition({ ...currentComposition, textBefore, tokens: [], candidates: [] });
  }

  function endComposition(): void {
    setLastComposition(null);
    if (!composition) return;
    const index = getTextBeforeCursor(composition).length;
    setCursor(text, { start: index, end: index });
  }

  function close(): void {
    if (!isConverting) endComposition();
    setIsOpen(false);
  }

  function changeFieldText(nextText: string): void {
    setLastComposition(null);
    // Platforms report the new selection before or after the new text.
    if (cursorRef.current) cursorRef.current.text = nextText;
    onChangeText(nextText);
  }

  const convertNextBatch = useEffectEvent(() => typeLine(getLatinLine(getOrStartComposition())));
  useEffect(() => {
    if (!isConverting) return;
    const timer = setTimeout(() => convertNextBatch());
    return () => clearTimeout(timer);
  }, [composition, isConverting]);

  useBackPress(isOpen, close);

  return {
    isOpen,
    composition,
    isConverting,
    fieldProps: {
      value: text,
      onChangeText: changeFieldText,
      onFocus: () => setLastComposition(null),
      onSelectionChange: ({ nativeEvent }) => setCursor(text, nativeEvent.selection),
    },
    open: () => setIsOpen(true),
    close,
    typeLine,
    choose,
    insertLineBreak,
    setCursor,
  };
}
