import { useWindowDimensions } from 'react-native';
import { useSetting } from './use-settings';

/** A narrower card breaks ordinary words across lines. */
const MIN_COLUMN_WIDTH_EM = 8;
const MAX_COLUMN_COUNT = 2;

/** Returns how many cards fit side by side at the user's text size and system font scale. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const minColumnWidth = useSetting('textSize') * fontScale * MIN_COLUMN_WIDTH_EM;
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(width / minColumnWidth)));
}
