import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { romanizeText } from '@/common/gujarati/script/romanize';
import { ContentText } from './app-text';

type RomanizedTextProps = Omit<ComponentProps<typeof ContentText>, 'children'> & { text: string };

/** The reading of Gujarati `text` in Latin letters. Renders nothing if `text` has no Gujarati. */
export function RomanizedText({ text, ...textProps }: RomanizedTextProps): ReactElement | null {
  const romanizedText = useMemo(() => romanizeText(text), [text]);
  if (romanizedText === text) return null;
  return (
    <ContentText scale={0.8} color="muted" {...textProps}>
      {romanizedText}
    </ContentText>
  );
}
