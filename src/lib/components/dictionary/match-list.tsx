import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordMatch } from '@/src/lib/dictionary';
import { RowGroup } from '../card';
import { SectionHeader } from '../section-header';
import { WordRow } from './word-row';

/** Search results, with near matches under a heading of their own. */
export function MatchList({
  matches,
  query,
}: {
  matches: WordMatch[];
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  const nearMatches = matches.filter((match) => match.kind === 'near');
  const directMatches = matches.filter((match) => match.kind !== 'near');

  function renderRows(rows: WordMatch[]): ReactElement | null {
    if (rows.length === 0) return null;
    return (
      <RowGroup>
        {rows.map((match) => (
          <WordRow key={match.word} match={match} query={query} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {renderRows(directMatches)}
      {nearMatches.length > 0 && <SectionHeader title={t('dictionary.didYouMean')} />}
      {renderRows(nearMatches)}
    </>
  );
}
