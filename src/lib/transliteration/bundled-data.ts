/** require() defers each file to its first use. */
import type { DetectionData, KeyboardData } from './data-format';

let keyboardData: KeyboardData | undefined;

export function getKeyboardData(): KeyboardData {
  return (keyboardData ??= require('@/generated/keyboard/data.json') as KeyboardData);
}

export function getDetectionData(): DetectionData {
  return require('@/generated/keyboard/detection.json');
}
