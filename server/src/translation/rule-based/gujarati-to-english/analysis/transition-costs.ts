import { findVerbSenses } from '../lexicon/verb-index';
import { isNominalWord } from '../phrases';
import { COPULA, findAuxiliaryRule } from '../tables/auxiliaries';
import { RANKED_NOUNS } from '../tables/noun-classes';
import { DATIVE_POSTPOSITIONS, DEPENDENT_POSTPOSITIONS } from '../tables/postpositions';
import { CLAUSE_RESUMERS, QUESTION_WORDS } from '../tables/pronouns';
import { DATIVE, ERGATIVE, GENITIVE, type Category, type Word } from '../tree';

const IMPOSSIBLE = 8;
const COORDINATORS = ['and', 'or', 'as well as', 'that', 'such as', 'that is'];
/** Conjunctions that can follow the subject of their clause. */
const MOBILE_CONJUNCTIONS = ['જો', 'જ્યારે', 'જ્યાં', 'જ્યાં સુધી', 'જાણે', 'ભલે', 'જ્યારે પણ'];
/** Conjunctions that are adverbs unless a verb precedes them. */
const CORRELATIVES = /^(ત્યા|તો$|કે તરત)/;

function is(word: Word, ...categories: Category[]): boolean {
  return categories.includes(word.category);
}

function hasForm(word: Word, pattern: RegExp): boolean {
  return word.forms?.some(({ form }) => pattern.test(form)) ?? false;
}

function isBoundary(word: Word): boolean {
  return is(word, 'punctuation', 'conjunction');
}

function endsClause(word: Word): boolean {
  const isObliqueInfinitive = hasForm(word, /^infinitive/) && /ા$/.test(word.text);
  return is(word, 'verb', 'negation') && !word.marker && !isObliqueInfinitive;
}

function canStartNounPhrase(word: Word): boolean {
  return is(word, 'noun', 'name', 'adjective', 'numeral', 'determiner', 'degree');
}

function getPostpositionCost(previous: Word, { lemma, marker }: Word): number {
  // અગાઉથી and પાછળથી are adverbs, unless a genitive precedes them.
  if (marker === 'થી' && previous.marker !== GENITIVE) return 1.5;
  if (/^(જમણી|ડાબી) /.test(lemma) && previous.marker !== GENITIVE) return IMPOSSIBLE;
  if (is(previous, 'verb')) {
    const followsImperfective =
      /^(વખતે|સમયે|પહેલા|છતાં|સાથે|અગાઉ)/.test(lemma) && hasForm(previous, /^imperfective/);
    const isParticiple =
      followsImperfective || hasForm(previous, /^(infinitive|prospective)|gentive/);
    const followsPerfective = /^(પછી|બાદ|વગર|વિના|છતાં|મુજબ|પ્રમાણે|અનુસાર|પહેલા|બદલ|કરતા)/.test(lemma);
    const isPerfective = hasForm(previous, /^perfective/) && /ાં?$/.test(previous.text);
    return isParticiple || (isPerfective && followsPerfective) ? -0.8 : IMPOSSIBLE;
  }
  if (lemma === 'સમયે' && !is(previous, 'noun')) return IMPOSSIBLE;
  if (lemma.startsWith('કરતા') && findVerbSenses(`${previous.text} કરવું`).length > 0)
    return is(previous, 'adjective') ? 2 : 0.4;
  if (/^(જે|શું)$/.test(previous.text) || (lemma === 'થઈને' && is(previous, 'adjective'))) return 2;
  if (previous.lemma.startsWith('કરતા')) return IMPOSSIBLE;
  if (is(previous, 'postposition')) return lemma === 'થી' || previous.lemma === GENITIVE ? -0.5 : 2;
  if (is(previous, 'particle')) return previous.lemma === 'જ' ? 0 : IMPOSSIBLE;
  if (is(previous, 'punctuation', 'conjunction', 'negation', 'degree')) return IMPOSSIBLE;
  if (previous.marker === GENITIVE) return /^[નએ]/.test(lemma) && lemma.length < 4 ? 2 : -1;
  if (previous.marker === DATIVE && DATIVE_POSTPOSITIONS.has(lemma)) {
    // After a noun for a person, -ને ત્યાં is that person's home.
    const isHost = is(previous, 'noun') && previous.nounClass === 'person';
    return lemma === 'ત્યાં' && !isHost ? 1 : -1;
  }
  if (previous.marker || DEPENDENT_POSTPOSITIONS.has(lemma)) return IMPOSSIBLE;
  if (is(previous, 'pronoun') && previous.nounClass && !/^(તે|એ|બધાં?)$/.test(previous.text))
    return 3;
  if (lemma === ERGATIVE) return 0.3;
  const isOrdinal = /th$/.test(previous.english);
  return is(previous, 'adjective', 'adverb', 'determiner') && !isOrdinal ? 0.6 : -0.6;
}

function getConjunctionCost(previous: Word, { lemma, english }: Word): number {
  if (endsClause(previous)) return lemma === 'માટે' ? 0.6 : /^(and|or)$/.test(english) ? -0.1 : -0.8;
  if (is(previous, 'verb')) return 2;
  if (CORRELATIVES.test(lemma)) return previous.text === ',' && lemma === 'તો' ? -0.5 : 1.5;
  if (isBoundary(previous)) return -0.5;
  return COORDINATORS.includes(english) || MOBILE_CONJUNCTIONS.includes(lemma) ? 0 : 1.5;
}

/** Returns the cost of `next` after a word whose category restricts what follows it. */
function getCostAfter(previous: Word, next: Word): number {
  if (previous.marker === GENITIVE && !is(previous, 'postposition')) {
    if (is(next, 'noun')) return -0.2;
    return canStartNounPhrase(next) || is(next, 'postposition') || next.lemma === COPULA ? 0 : 0.9;
  }
  if (previous.marker) return 0;
  switch (previous.category) {
    case 'determiner':
      if (is(next, 'name')) return 0.3;
      // The direct forms કેવો and કેવું cannot modify a noun that has a postposition.
      if (/^કેવ(ો|ું)$/.test(previous.text) && next.marker) return 2;
      return canStartNounPhrase(next) ? -0.5 : 1;
    case 'degree':
      if (/^(about|only|at )/.test(previous.english))
        return is(next, 'numeral') || next.english === 'half' ? -0.8 : 1;
      return is(next, 'adjective', 'adverb', 'degree') &&
        !next.marker &&
        !QUESTION_WORDS.has(next.lemma)
        ? -0.7
        : 2;
    case 'adjective':
      // ગયું and આવતું are verbs, unless a noun follows.
      if (/^(ગયું|ગઈ|આવતું)$/.test(previous.lemma) && !canStartNounPhrase(next)) return 2;
      if (previous.lemma === 'ગઈ' && next.nounClass !== 'time') return 2;
      if (is(next, 'noun') || next.lemma === COPULA || next.nounClass === 'time') return -0.4;
      return is(next, 'pronoun', 'adverb') ? 0.5 : 0;
    case 'numeral':
      if (is(next, 'noun', 'numeral')) return -0.4;
      return is(next, 'adverb', 'determiner', 'pronoun', 'verb') && next.lemma !== COPULA ? 0.6 : 0;
    case 'interjection':
      return is(next, 'punctuation') ? -0.6 : IMPOSSIBLE;
    case 'adverb':
      // Before કરવું, થવું and the copula, શું કામ is "what work".
      if (previous.lemma === 'શું કામ' && /^(કરવું|થવું|હોવું|પડવું)$/.test(next.lemma)) return IMPOSSIBLE;
      // Before લાગવું, વાર is a duration.
      return previous.lemma === 'કેટલી વાર' && next.lemma === 'લાગવું' ? 4 : 0;
    case 'negation':
      return is(next, 'verb', 'particle') || isBoundary(next) ? -0.4 : 1.5;
    case 'verb':
      return getCostAfterVerb(previous, next);
    case 'noun':
      // ખાવાનું is "food", but "eating" before "start" or "stop".
      return previous.text.endsWith('વાનું') && /^(શરૂ|બંધ|ચાલુ|નક્કી)$/.test(next.text) ? 2 : 0;
    case 'pronoun':
      // At the end of a clause, આવું is the verb "come".
      return previous.text === 'આવું' && (isBoundary(next) || next.text === 'છું') ? IMPOSSIBLE : 0;
    case 'name':
      return is(next, 'name') ? -0.4 : 0;
    case 'postposition':
      // પહેલા માળે is "on the first floor".
      if (previous.text === 'પહેલા' && RANKED_NOUNS.has(next.english)) return 2;
      // સહી કરતાં પહેલાં is "before signing", not a comparison.
      return previous.lemma.startsWith('કરતા') && next.lemma.startsWith('પહેલા') ? 2 : 0;
    default:
      return 0;
  }
}

function getCostAfterVerb(verb: Word, next: Word): number {
  const isFinite = hasForm(verb, /^(copula|present|future|perfective|imperative|counterfactual)/);
  if (is(next, 'negation')) return -0.8;
  // Before a pronoun, મારી is the possessive "my".
  if (verb.text === 'મારી' && is(next, 'pronoun')) return 4;
  if (verb.forms?.[0]?.isNegative && hasForm(next, /erfective|prospective/)) return -1.3;
  if (isBoundary(next)) return isFinite ? (next.text === '' ? -0.3 : -0.9) : 0.1;
  if (next.lemma === COPULA) {
    const isPresent =
      hasForm(verb, /^present/) && hasForm(next, /^copula/) && !next.forms?.[0]?.isNegative;
    return isPresent ||
      hasForm(verb, /erfective|esultative|infinitive|prospective|gentive|copula/) ||
      verb.lemma === COPULA
      ? -0.7
      : 1;
  }
  if (is(next, 'verb')) {
    if (findAuxiliaryRule(verb, next)) return -0.7;
    if (hasForm(verb, /conjunctive|infinitive/) || /વાનું$|તાં$/.test(verb.text)) return -0.3;
    return hasForm(verb, /connective|imperfective|esultative/) ? 0.4 : 1;
  }
  if (is(next, 'postposition', 'particle') || verb.lemma === COPULA) return 0;
  if (CLAUSE_RESUMERS.has(next.lemma)) return -0.4;
  const isNonFinite = /conjunctive|infinitive|imperfective|prospective|esultative|gentive/;
  return hasForm(verb, isNonFinite) ? 0.15 : 1.3;
}

/** Returns the cost of `next` where its category restricts what precedes it. */
function getCostBefore(previous: Word, next: Word): number {
  switch (next.category) {
    case 'verb':
      // At the start of a sentence, ચાલો is "come on".
      if (previous.text === '' && next.text === 'ચાલો') return 3;
      return !is(previous, 'verb', 'punctuation') &&
        findVerbSenses(`${previous.text} ${next.lemma}`).length > 0
        ? -0.7
        : 0;
    case 'adjective':
      // મુંબઈથી આવતી ટ્રેન comes from there, and is not the next one.
      return next.lemma === 'આવતું' && previous.marker === 'થી' ? 2 : 0;
    case 'adverb':
      return next.english === 'come on' && !isBoundary(previous) ? IMPOSSIBLE : 0;
    case 'degree':
      // After a clause, એટલે is the conjunction "so".
      return next.text === 'એટલે' && (isBoundary(previous) || endsClause(previous)) ? 2 : 0;
    case 'determiner':
      // નો is the English "no" only at the start of a sign.
      if (next.lemma === 'નો') return is(previous, 'punctuation') ? 0 : IMPOSSIBLE;
      // After a comma or કે, જે refers back, and is a pronoun.
      return next.lemma === 'જે' && /^(,|કે)$/.test(previous.text) ? 1.5 : 0;
    case 'postposition':
      // As a separate word, વાળીને is the conjunctive of વાળવું.
      if (next.text === 'વાળીને') return IMPOSSIBLE;
      return getPostpositionCost(previous, next);
    case 'conjunction':
      return getConjunctionCost(previous, next);
    case 'interjection':
      return is(previous, 'punctuation') ||
        (previous.marker === 'માં' && next.english === 'welcome') ||
        (previous.lemma === 'બદલ' && /^(sorry|thank)/.test(next.english))
        ? -0.6
        : IMPOSSIBLE;
    case 'particle':
      if (isBoundary(previous)) return IMPOSSIBLE;
      if (next.lemma === DATIVE || next.lemma === 'ખરું') return endsClause(previous) ? -0.5 : 4;
      if (next.lemma === 'એ') return isNominalWord(previous) && !previous.marker ? -1 : 4;
      return endsClause(previous) && next.lemma !== 'જ' ? 1 : -0.3;
    default:
      return 0;
  }
}

/** ના is the noun "refusal" only in ના પાડવું, and then it is no negation or postposition. */
function getRefusalCost(previous: Word, next: Word): number {
  const isRefusal = previous.text === 'ના' && next.lemma === 'પાડવું';
  if (previous.lemma === 'ના' && is(previous, 'noun')) return isRefusal ? -2 : IMPOSSIBLE;
  if (next.lemma === 'ના' && is(next, 'noun') && is(previous, 'noun') && !previous.marker)
    return IMPOSSIBLE;
  return isRefusal ? 2 : 0;
}

/** Returns the cost of reading two adjacent words in this way. Negative costs favour the pair. */
export function getTransitionCost(previous: Word, next: Word): number {
  return (
    getCostAfter(previous, next) + getCostBefore(previous, next) + getRefusalCost(previous, next)
  );
}
