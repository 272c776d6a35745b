import { hasSuffixedDegrees, isUncountableNoun, splitAtHead } from '@/common/english/inflect';
import { MODAL_VERBS } from '@/common/english/verb-tables';
import type { LexiconEntry } from '@/common/lexicon/lexicon-entry';
import type { WordNet } from '@/server/src/definitions/wordnet';
import type { EntryDetails } from '@/src/lib/dictionary/data-format';
import { listInflectedForms } from '@/src/lib/dictionary/inflected-forms';
import { getCorpusCount } from '../../support/corpus-counts';
import { createEntryCatalog } from './entry-catalog';
import { selectRelations } from './select-relations';
import { selectSenses } from './select-senses';
import { createSourceEntries, type SourceEntry } from './source-entries';

export interface DescribedEntry extends SourceEntry, EntryDetails {
  /** The synsets that `senses` shows, which the server leaves out of its further senses. */
  synsetIds: string[];
}

/** A form rarer than this fraction of its base counts as unattested, such as "sadnesses". */
const MIN_FORM_RATIO = 1 / 200;

function isAttested(form: string, base: string): boolean {
  return getCorpusCount(form) > getCorpusCount(base) * MIN_FORM_RATIO;
}

/** The rules can inflect any word, so the corpus decides which plurals and degrees are in use. */
function hasForms({ headword, pos }: SourceEntry): boolean {
  const [firstWord = ''] = headword.split(' ');
  if (pos === 'verb') return !MODAL_VERBS.has(firstWord);
  if (pos === 'noun' && isUncountableNoun(headword)) return false;
  if ((pos === 'adjective' || pos === 'adverb') && !hasSuffixedDegrees(headword, pos)) return false;
  const head = splitAtHead(headword, 'plural')[1].toLowerCase();
  const forms = listInflectedForms(head, pos).map(({ text }) => text);
  return pos === 'noun'
    ? forms.some((form) => isAttested(form, head))
    : forms.some((form) => getCorpusCount(form) > 0);
}

/** Adds definitions, examples, relations and frequencies to the rows of the lexicon. */
export function describeEntries(lexicon: LexiconEntry[], wordNet: WordNet): DescribedEntry[] {
  const entries = createSourceEntries(lexicon, wordNet);
  const catalog = createEntryCatalog(entries, wordNet);
  const selections = new Map(entries.map((entry) => [entry, selectSenses(entry, catalog)]));
  return [...selections].map(([entry, { senses, sources }]) => ({
    ...entry,
    ...selectRelations(entry, { catalog, selections }),
    senses,
    synsetIds: sources.map(({ synset }) => synset.id),
    isInflected: hasForms(entry),
  }));
}
