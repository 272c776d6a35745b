import {
  hasCategory,
  isAnimate,
  isDirectNominal,
  isNominal,
  isRelativePhrase,
  isTime,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { CLAUSE_RESUMERS } from '../tables/pronouns';
import { DATIVE, ERGATIVE, type Phrase } from '../tree';
import { attachConjuncts } from './noun-phrases';

const SENTENCE_ADVERB_PATTERN = /^(today|now|yesterday|tomorrow|first|then)$/;

function isDirectArgument(phrase: Phrase): boolean {
  return isDirectNominal(phrase) && !isTime(phrase);
}

function isClauseBoundary(phrase: Phrase): boolean {
  return (
    Boolean(phrase.hasComma) ||
    hasCategory(phrase, 'conjunction', 'interjection') ||
    isRelativePhrase(phrase)
  );
}

/** Returns whether the top of `stack` belongs to the main clause, not to the non-finite `clause`. */
function belongsToMainClause(stack: Phrase[], phrase: Phrase, clause: Phrase): boolean {
  if (isClauseBoundary(phrase) || /^(શું|ચાલો|ચાલ)$/.test(phrase.head.text)) return true;
  if (phrase.head.english === 'please') return true;
  const isFirst = stack.length === 1;
  const form = clause.verb?.nonFiniteForm;
  if (phrase.verb) return phrase.verb.nonFiniteForm === 'conjunctive' && isFirst;
  if (clause.head.lemma === COPULA) return false;
  const isParticiple = clause.isAttributive && form !== 'infinitive';
  const isFirstAnimate = !stack.slice(0, -1).some((other) => isNominal(other) && isAnimate(other));
  // The dative before કરવા કહ્યું is the one who is told.
  const isCommanded =
    !clause.marker &&
    (clause.dependents.length > 0 ||
      stack.some((other) => other.marker === ERGATIVE && isAnimate(other))) &&
    (form === 'infinitive' || form === 'imperfective');
  if (phrase.marker === ERGATIVE && isAnimate(phrase)) {
    return !(isParticiple && form === 'perfective' && clause.dependents.length === 0);
  }
  if (phrase.marker === DATIVE)
    return (
      (isFirstAnimate || isCommanded) &&
      isAnimate(phrase) &&
      (hasCategory(phrase, 'pronoun') || Boolean(isParticiple))
    );
  if (isTime(phrase) || hasCategory(phrase, 'adverb')) {
    const isSetting = isTime(phrase) || SENTENCE_ADVERB_PATTERN.test(phrase.head.english);
    return isSetting && isFirst && clause.dependents.length > 0;
  }
  if (!isDirectArgument(phrase)) return false;
  if (hasCategory(phrase, 'pronoun')) return isAnimate(phrase);
  const isMotion = /^(જવું|આવવું|પહોંચવું|ફરવું)$/.test(clause.head.lemma) && clause.dependents.length === 0;
  if (isMotion && hasCategory(phrase, 'name') && phrase.head.nounClass !== 'person') return false;
  // The noun before લાવવાની મનાઈ is the object, unless it is a person.
  if (clause.isAttributive && form === 'infinitive' && phrase.head.nounClass === 'animal')
    return false;
  const isPassiveParticiple = isParticiple && form === 'perfective' && clause.dependents.length > 0;
  const hasObject = clause.dependents.filter(isDirectArgument).length > 1;
  return (
    (isFirstAnimate && isAnimate(phrase) && !isParticiple) ||
    hasObject ||
    Boolean(
      isPassiveParticiple && !clause.dependents.some(({ marker }) => marker === 'દ્વારા') && isFirst,
    )
  );
}

/** Moves the dependents of a non-finite verb from the top of `stack` into its clause. */
export function reduceNonFiniteClause(stack: Phrase[], verb: Phrase): void {
  const clause: Phrase = { ...verb, dependents: [] };
  for (
    let top = stack.at(-1);
    top && !belongsToMainClause(stack, top, clause);
    top = stack.at(-1)
  ) {
    clause.dependents.unshift(top);
    stack.pop();
  }
  stack.push(attachConjuncts(stack, clause));
}

/** Attaches a clause whose relative pronoun follows a noun to that noun. Returns false if none does. */
export function reduceRelativeClause(stack: Phrase[], verb: Phrase): boolean {
  const start = stack.findIndex(isRelativePhrase);
  const hasConjunction = stack[start - 1]?.head.lemma === 'કે';
  const antecedentIndex = start - (hasConjunction ? 2 : 1);
  const antecedent = stack[antecedentIndex];
  if (!antecedent || !hasCategory(antecedent, 'noun', 'name')) return false;
  const isAdjacent = !antecedent.marker && hasCategory(stack[start], 'pronoun');
  if (!antecedent.hasComma && !hasConjunction && !isAdjacent) return false;
  const pronoun = stack[start];
  if (pronoun?.head.lemma === 'જે') {
    const { nounClass, isPlural } = antecedent.head;
    pronoun.head = {
      ...pronoun.head,
      english: nounClass === 'person' ? 'who' : 'which',
      nounClass,
      isPlural,
    };
  }
  antecedent.relativeClause = { ...verb, dependents: stack.slice(start) };
  stack.length = antecedentIndex + 1;
  return true;
}

function isSubjectLike(phrase: Phrase): boolean {
  return isAnimate(phrase) && !phrase.verb && ['', ERGATIVE, DATIVE].includes(phrase.marker);
}

/**
 * Makes a finite clause a phrase of the next clause where `resumer` stands for it:
 * [તે આવે] તે પહેલાં, [દરિયો દેખાય] એવો રૂમ. Returns false if `resumer` is no such word.
 */
export function reduceResumedClause(
  stack: Phrase[],
  verb: Phrase,
  resumer: Phrase | undefined,
): boolean {
  if (!resumer || !CLAUSE_RESUMERS.has(resumer.head.lemma) || stack.some(isRelativePhrase))
    return false;
  const isSubject = resumer.marker === ERGATIVE || (resumer.head.lemma === 'તેઓ' && !resumer.marker);
  if (isSubject || hasCategory(resumer, 'conjunction')) return false;
  const [first, ...others] = stack;
  const sharesStack =
    first &&
    isSubjectLike(first) &&
    (others.some((other) => isSubjectLike(other) && other.marker !== DATIVE) ||
      first.marker === DATIVE);
  const start = Math.max(stack.findLastIndex(isClauseBoundary) + 1, sharesStack ? 1 : 0);
  const isAttributive = resumer.isAttributive || hasCategory(resumer, 'determiner');
  stack.push({ ...verb, dependents: stack.splice(start), marker: resumer.marker, isAttributive });
  return true;
}
