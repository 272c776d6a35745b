import type { PartOfSpeech } from '@/common/lexicon/lexicon-entry';
import { detachSuffix } from './attach-suffix';
import { listBaseFormCandidates, RANK_FACTORS, type BaseFormCandidate } from './base-forms';

interface DerivationalSuffix {
  /** As written after a consonant. */
  suffixes: string[];
  /** The parts of speech of the stem. */
  partsOfSpeech: PartOfSpeech[];
  /** Restricts the stems further. */
  stemPattern?: RegExp;
  /** The stem is in the oblique case: કરવાવાળું. */
  hasObliqueStem?: boolean;
}

const MINIMUM_STEM_LENGTH = 2;

/** Productive suffixes, whose words a dictionary does not list. */
const DERIVATIONAL_SUFFIXES: DerivationalSuffix[] = [
  // Honorifics. Many given names are also nouns, but હિંમતભાઈ does not mean "courage".
  { suffixes: ['ભાઈ', 'બેન', 'બહેન', 'જી'], partsOfSpeech: ['name'] },
  { suffixes: ['શ્રી'], partsOfSpeech: ['noun', 'name', 'pronoun'] },
  // "About" and "all": દસેક, કલાકેક, ત્રણેય.
  { suffixes: ['ેક', 'ેય', 'ે'], partsOfSpeech: ['numeral'] },
  {
    suffixes: ['ેક'],
    partsOfSpeech: ['noun'],
    stemPattern: /^(મિનિટ|કલાક|દિવસ|અઠવાડિયું|મહિનો|માસ|વર્ષ|વરસ|ડઝન|કિલો|મીટર|કિલોમીટર|ફૂટ|લિટર)$/,
  },
  {
    suffixes: ['વાળું'],
    partsOfSpeech: ['noun', 'name', 'adjective', 'adverb', 'preposition', 'verb'],
    hasObliqueStem: true,
  },
  { suffixes: ['પૂર્વક', 'યુક્ત', 'લક્ષી'], partsOfSpeech: ['noun'] },
  { suffixes: ['પણે', 'પણું'], partsOfSpeech: ['adjective'] },
  // The plural of an English loanword: બોન્ડ્સ.
  { suffixes: ['્સ', '્ઝ'], partsOfSpeech: ['noun'], stemPattern: /^.{3,}[ક-હ]$/ },
];

function listStemCandidates(word: string, rule: DerivationalSuffix): BaseFormCandidate[] {
  const { suffixes, partsOfSpeech, stemPattern, hasObliqueStem } = rule;
  return suffixes.flatMap((suffix) => {
    const stem = detachSuffix(word, suffix) ?? '';
    if (stem.length < MINIMUM_STEM_LENGTH || stemPattern?.test(stem) === false) return [];
    return [
      { baseForm: stem, partsOfSpeech, rankFactor: RANK_FACTORS.certain },
      ...(hasObliqueStem ? listBaseFormCandidates(stem) : []),
    ];
  });
}

/** Returns the stems from which a productive suffix can derive `word`: પ્રમુખશ્રી → પ્રમુખ. */
export function listDerivationStems(word: string): BaseFormCandidate[] {
  return DERIVATIONAL_SUFFIXES.flatMap((rule) => listStemCandidates(word, rule));
}
