import {
  analyzeIrregularVerb,
  analyzeRegularVerb,
  type VerbReading,
} from '@/common/gujarati/morphology/analyze-verb';
import { acceptsPostposition } from '@/common/gujarati/morphology/analyze-word';
import { VERB_AGREEMENTS } from '@/common/gujarati/morphology/features';
import {
  findDerivationSources,
  type VerbDerivation,
} from '@/common/gujarati/morphology/verb-derivation';
import { findVerbSenses, isKnownVerb } from '../lexicon/verb-index';
import { createWord } from '../phrases';
import { COPULA, NECESSITY_VERB } from '../tables/auxiliaries';
import { DATIVE, ERGATIVE, GENITIVE, type Word } from '../tree';
import { getSenseCost } from './nominal-readings';
import type { Segmentation } from './segment-suffixes';

const MINIMUM_COST = 1.4;
const COPULA_COST = 0.6;
const DERIVATION_COST = 0.9;
const SPELLING_VARIANT_COST = 0.6;
/** The bare stem and the counterfactual are rare, and spelled like many nouns. */
const RARE_FORM_COST = 1.9;
const DERIVATIONS: VerbDerivation[] = ['passive', 'causative'];

const NECESSITY_FORMS: [RegExp, VerbReading['form']][] = [
  [/^જોઈએ$/, 'present'],
  [/^જોઈશે$/, 'future'],
  [/^જોઈત(ું|ો|ી|ાં?)$/, 'imperfective'],
];

/** Common spellings of verb forms, each with its standard spelling. */
const VERB_SPELLINGS: [RegExp, string][] = [
  [/ઇ/g, 'ઈ'],
  [/[ુૂ]ં?$/, 'ું'],
  [/(?<=ા)યી/, 'ઈ'],
  [/^(?:ન્હોત|નોહત|નહત)/, 'નહોત'],
  [/િ(?=શ|એ|ને$)/, 'ી'],
  [/ીયે$/, 'ીએ'],
  [/(?<=.[ક-હ])(?=ય(?:ો|ાં?|ું)$)/, '્'],
  [/^નાંખ/, 'નાખ'],
  [/^પહોચ/, 'પહોંચ'],
  [/^([રક])ેહ/, '$1હે'],
  [/^કીધ/, 'કહ્ય'],
  [/એલ/, 'યેલ'],
  [/(?<=[જથ])ાવ$/, 'ાઓ'],
];

function analyzeVerb(host: string): VerbReading[] {
  const form = NECESSITY_FORMS.find(([pattern]) => pattern.test(host))?.[1];
  if (form) return [{ infinitive: NECESSITY_VERB, form, agreements: VERB_AGREEMENTS }];
  const irregularReadings = analyzeIrregularVerb(host);
  if (irregularReadings[0]?.infinitive === COPULA) return irregularReadings;
  return [...irregularReadings, ...analyzeRegularVerb(host)];
}

function findSource(infinitive: string): Pick<Word, 'lemma' | 'derivation'> | undefined {
  if (findVerbSenses(infinitive).length > 0) return { lemma: infinitive };
  for (const derivation of DERIVATIONS) {
    // Writers often leave the stem vowel long: પીરસાવું for પિરસાવું.
    const unshortened =
      derivation === 'passive' && /ાવું$/.test(infinitive) ? [infinitive.replace(/ાવું$/, 'વું')] : [];
    const lemma = [...findDerivationSources(infinitive, derivation), ...unshortened].find(
      isKnownVerb,
    );
    if (lemma) return { lemma, derivation };
  }
  // A causative of a causative: બનાવડાવવું, પીવડાવવું.
  const base = infinitive.replace(/(?:વ?ડાવ|ાવ)વું$/, '');
  const lemma = [`${base}વું`, `${base}વવું`, `${base}ાવવું`].find(
    (verb) => base !== infinitive && isKnownVerb(verb),
  );
  if (lemma) return { lemma, derivation: 'causative' };
  return isKnownVerb(infinitive) ? { lemma: infinitive } : undefined;
}

function isRareForm({ form, agreements }: VerbReading): boolean {
  const isFamiliarCommand = /mperative/.test(form) && !agreements[0]?.isPlural;
  return isFamiliarCommand || form === 'counterfactual';
}

/** કરીને and કરવાનું are verb forms of their own, not a form and a postposition. */
function acceptsMarker(reading: VerbReading, host: string, marker: string): boolean {
  if (!marker) return true;
  if (marker === GENITIVE || marker === ERGATIVE || marker === DATIVE) {
    const isAgentive = /agentive|resultative/i.test(reading.form);
    const isNominalized = reading.form === (marker === DATIVE ? 'infinitive' : 'perfective');
    return isAgentive || (isNominalized && marker !== ERGATIVE && /ા$/.test(host));
  }
  return acceptsPostposition(reading) && /(ાં?|ર|લ)$/.test(host);
}

function getLemmaCost(lemma: string): number {
  if (lemma === COPULA || lemma === NECESSITY_VERB) return COPULA_COST;
  const bestScore = Math.max(0, ...findVerbSenses(lemma).map(({ score }) => score));
  return Math.max(MINIMUM_COST, getSenseCost(bestScore));
}

function listReadingsOfSpelling(text: string, host: string, part: Segmentation): Word[] {
  const readings = analyzeVerb(host).filter((reading) => acceptsMarker(reading, host, part.marker));
  return [...new Set(readings.map(({ infinitive }) => infinitive))].flatMap((infinitive) => {
    const source = findSource(infinitive.replace(/^ચઢ/, 'ચડ'));
    const forms = readings.filter((reading) => reading.infinitive === infinitive);
    if (!source || (source.derivation && forms.every(isRareForm))) return [];
    // બંધાવી is "had built", and hardly the feminine infinitive of બંધાવું.
    const isPassiveInfinitive =
      /ાવું$/.test(infinitive) && /ાવ(ી|ો|ું)$/.test(host) && infinitive.length > 5;
    const cost =
      getLemmaCost(source.lemma) +
      part.cost +
      (source.derivation ? DERIVATION_COST : 0) +
      (host === part.host ? 0 : SPELLING_VARIANT_COST) +
      (forms.every(isRareForm) ? RARE_FORM_COST : 0) +
      (isPassiveInfinitive ? DERIVATION_COST : 0);
    const { marker, isAttributive, clitic } = part;
    return [createWord(text, 'verb', { ...source, forms, cost, marker, isAttributive, clitic })];
  });
}

export function listVerbReadings(text: string, part: Segmentation): Word[] {
  const standardSpelling = VERB_SPELLINGS.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    part.host,
  );
  return [...new Set([part.host, standardSpelling])].flatMap((host) =>
    listReadingsOfSpelling(text, host, part),
  );
}
