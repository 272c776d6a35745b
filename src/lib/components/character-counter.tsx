import type { ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '@/common/api/contract';
import { useFormatters } from '@/src/lib/hooks/use-formatters';
import { AppText } from './app-text';

interface CharacterCounterProps {
  count: number;
  className?: string;
}

/** Shows `count` beside `MAX_TEXT_LENGTH`, in the danger colour once it exceeds that limit. */
export function CharacterCounter({ count, className }: CharacterCounterProps): ReactElement {
  const { formatNumber } = useFormatters();
  const isTooLong = count > MAX_TEXT_LENGTH;
  return (
    <AppText
      variant="caption"
      color={isTooLong ? 'danger' : 'muted'}
      weight={isTooLong ? 'semibold' : 'regular'}
      className={className}
    >
      {formatNumber(count)} / {formatNumber(MAX_TEXT_LENGTH)}
    </AppText>
  );
}
