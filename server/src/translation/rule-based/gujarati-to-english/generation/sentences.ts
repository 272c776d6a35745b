import { parseWordSet } from '@/common/english/word-list';
import {
  containsWord,
  hasCategory,
  isNominal,
  isQuestionPhrase,
  isRelativePhrase,
  removePhrases,
} from '../phrases';
import { COPULA } from '../tables/auxiliaries';
import { assignRoles } from '../transfer/assign-roles';
import { getClause, type LinkedSegment } from '../transfer/link-segments';
import type { Phrase } from '../tree';
import { renderAdjunct } from './complements';
import type { Context } from './context';
import { renderFiniteClause } from './finite-clauses';
import { renderNounPhrase } from './noun-phrases';
import { joinWords } from './orthography';

const SUBORDINATE_PATTERN =
  /\b(if|when|whenever|where|until|since|before|after|as|although|because|so that|unless)$/;
/** Words after which કે introduces a reported clause. */
const REPORTING_WORDS = parseWordSet(`
  કહેવું પૂછવું જણાવવું લાગવું જાણવું માનવું વિચારવું સમજવું સમજાવું સમજાવવું બતાવવું જોવું
  સાંભળવું ઇચ્છવું ખબર યાદ ખાતરી આશા સાચું શક્ય એવું એમ`);
const CONDITION_PATTERN = /\b(if|when|whenever|until|before|after|as|unless|time)$/;

/** Renders phrases without a finite verb: the noun phrase first, then what follows it in English. */
function renderFragment(phrases: Phrase[], context: Context): string {
  if (phrases.filter(({ hasComma }) => !hasComma).length > 2 || phrases.some(({ verb }) => verb))
    context.discourse.isApproximate = true;
  const groups: Phrase[][] = [[]];
  for (const phrase of phrases) {
    groups.at(-1)?.push(phrase);
    if (phrase.hasComma && phrase !== phrases.at(-1)) groups.push([]);
  }
  const renderGroup = (group: Phrase[]): string => {
    const marked = group.filter(
      ({ marker, verb }) => marker || (verb && verb.nonFiniteForm !== 'gerund'),
    );
    const governor = group.at(-1)?.head.english;
    const texts = removePhrases(group, ...marked).map((phrase) =>
      isNominal(phrase)
        ? renderNounPhrase(phrase, 'fragment', context)
        : renderAdjunct(phrase, context),
    );
    return joinWords(
      ...texts,
      ...marked.reverse().map((phrase) => renderAdjunct(phrase, { ...context, governor })),
    );
  };
  return groups.map(renderGroup).join(', ');
}

function removeLeadingMarker(phrase: Phrase): Phrase {
  const [first, ...others] = phrase.dependents;
  if (!first) return phrase;
  if (first.head.text === 'શું' && !first.marker) return { ...phrase, dependents: others };
  // The marker can follow a vocative: સાહેબ, શું ...
  const [second, ...following] = others;
  if (first.hasComma && second?.head.text === 'શું' && following.length > 0)
    return { ...phrase, dependents: [first, ...following] };
  const rest = removeLeadingMarker(first);
  return rest === first ? phrase : { ...phrase, dependents: [rest, ...others] };
}

/** Removes શું where it only marks a yes-no question. Returns `clause` itself if it has none. */
function removeQuestionMarker(clause: Phrase): Phrase {
  const [first, second] = clause.dependents;
  return second || first?.dependents.length ? removeLeadingMarker(clause) : clause;
}

/** Returns whether the segment at `index` lies in a stretch that ends with a question mark. */
function endsInQuestionMark(segments: LinkedSegment[], index: number): boolean {
  const last = segments.slice(index).find(({ punctuation }) => /[?.!;]/.test(punctuation));
  return last?.punctuation.includes('?') ?? false;
}

/** કે is "that", "or" or "whether", and nothing before a question word. */
function resolveConjunction(segments: LinkedSegment[], index: number): string {
  const [previous, segment] = [segments[index - 1], segments[index]];
  if (segment?.conjunction !== 'that')
    return segment?.conjunction.replace('however', 'however,') ?? '';
  const clause = getClause(segment);
  const governor = previous && getClause(previous);
  const isReported = governor && containsWord(governor, ({ lemma }) => REPORTING_WORDS.has(lemma));
  if (endsInQuestionMark(segments, index) && !isReported) return 'or';
  if (!clause) return 'that';
  const content = removeQuestionMarker(clause);
  if (content.dependents.some((phrase) => isQuestionPhrase(phrase) || isRelativePhrase(phrase)))
    return '';
  return clause.verb?.hasAlternative || content !== clause ? 'whether' : 'that';
}

function isDirectQuestion(segments: LinkedSegment[], index: number, clause: Phrase): boolean {
  const [segment, next] = [segments[index], segments[index + 1]];
  const isEmbedded =
    segment?.conjunction === 'that' && resolveConjunction(segments, index) !== 'or';
  const isSubordinate =
    SUBORDINATE_PATTERN.test(segment?.conjunction ?? '') ||
    clause.dependents.some(isRelativePhrase);
  if (isEmbedded || isSubordinate) return false;
  const hasQuestionWord = clause.dependents.some(isQuestionPhrase);
  if (!endsInQuestionMark(segments, index))
    return hasQuestionWord && segments.length === 1 && segment?.punctuation === '';
  // In "it is late, shall we go?", only the last clause asks.
  const isLeadIn =
    next &&
    getClause(next) &&
    !/^(or|that|and)/.test(next.conjunction) &&
    !segment?.punctuation.includes('?');
  return hasQuestionWord || !isLeadIn;
}

/** Returns whether the clause at `index` is coordinated with the one before, and can share its subject. */
function continuesClause(segments: LinkedSegment[], index: number): boolean {
  const previous = segments[index - 1];
  if (!previous || !getClause(previous) || CONDITION_PATTERN.test(previous.conjunction))
    return false;
  return (
    /^(and|or|but|)$/.test(segments[index]?.conjunction ?? '') && /^,?$/.test(previous.punctuation)
  );
}

function renderSegment(segments: LinkedSegment[], index: number, context: Context): string {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  if (!segment) return '';
  const conjunction = resolveConjunction(segments, index);
  const source = getClause(segment);
  if (!source?.verb) return joinWords(conjunction, renderFragment(segment.phrases, context));
  const clause = removeQuestionMarker(source);
  const isContinued = continuesClause(segments, index);
  const hasEarlierSubject =
    index > 0 && context.discourse.subjectPronoun !== undefined && clause.head.lemma !== COPULA;
  const roles = assignRoles(clause, source.verb, {
    hasComplement:
      (next?.conjunction.startsWith('that') && resolveConjunction(segments, index + 1) !== 'or') ||
      /["“:]/.test(segment.punctuation) ||
      hasCategory(next?.phrases[0], 'interjection'),
    canOmitSubject: isContinued || hasEarlierSubject,
  });
  const isQuestion = isDirectQuestion(segments, index, clause);
  const hasOwnOpening =
    isQuestion || clause.dependents.some(isQuestionPhrase) || /^(rain|snow)$/.test(roles.verb);
  const style = {
    isQuestion,
    omitsSubject:
      isContinued &&
      !roles.subject &&
      conjunction !== '' &&
      !hasOwnOpening &&
      !roles.features.agreements.every(({ person }) => person === 2),
    isCondition: CONDITION_PATTERN.test(conjunction),
    followsCondition: CONDITION_PATTERN.test(previous?.conjunction ?? ''),
  };
  const isReportedCommand =
    conjunction === 'that' &&
    roles.features.isSubjunctive &&
    !roles.subject &&
    previous?.phrases[0]?.head.lemma === 'કહેવું';
  if (isReportedCommand) {
    const verb = { ...source.verb, nonFiniteForm: 'infinitive' as const };
    return context.renderEmbeddedClause({ ...clause, verb }, context, false);
  }
  const alternative = source.verb.hasAlternative && isQuestion && 'or not';
  return joinWords(conjunction, renderFiniteClause(clause, roles, style, context), alternative);
}

/** Renders the segments of a sentence with their conjunctions and punctuation. */
export function renderSegments(segments: LinkedSegment[], context: Context): string {
  // In "if needed, call me", the unnamed person is the hearer.
  if (segments.some((segment) => getClause(segment)?.verb?.isImperative))
    context.discourse.subjectPronoun = 'you';
  const texts = segments.map((_, index) => renderSegment(segments, index, context));
  return segments
    .map(({ punctuation }, index) => {
      const isBeforeThat = punctuation === ',' && segments[index + 1]?.conjunction === 'that';
      return `${texts[index]}${isBeforeThat ? '' : punctuation.replace(/^[-–—]/, ' $&')}`;
    })
    .join(' ');
}
