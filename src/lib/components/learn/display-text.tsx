import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ContentText, useContentFontSize } from '../app-text';

/** The mean advance of a bold character. */
const CHARACTER_WIDTH_EM = 0.62;
/** The gutters and padding around a card that spans the screen. */
const CARD_INSET = 72;
/** A longer phrase is set smaller, so that it takes fewer lines. */
const LONG_TEXT_LENGTH = 18;
const LONG_TEXT_SCALE = 0.75;
const MAX_FONT_SIZE = 44;

interface DisplayTextProps extends Omit<ComponentProps<typeof ContentText>, 'children'> {
  text: string;
  scale: number;
  /** The part of the window's width, in dp, that the text cannot use. */
  horizontalInset?: number;
}

/** A large word or phrase, shrunk as far as needed to keep its longest word on one line. */
export function DisplayText({
  text,
  scale,
  horizontalInset = CARD_INSET,
  ...props
}: DisplayTextProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textSize = useContentFontSize();
  const characterWidth = textSize * fontScale * CHARACTER_WIDTH_EM;
  const longestWordLength = Math.max(...text.split(' ').map((word) => word.length));
  const fittingScale = (width - horizontalInset) / (longestWordLength * characterWidth);
  const preferredScale = text.length > LONG_TEXT_LENGTH ? scale * LONG_TEXT_SCALE : scale;
  return (
    <ContentText
      scale={Math.min(preferredScale, fittingScale, MAX_FONT_SIZE / textSize)}
      {...props}
    >
      {text}
    </ContentText>
  );
}
