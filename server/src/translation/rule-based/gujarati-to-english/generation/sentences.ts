import { isNominal, isQuestionPhrase, isRelativePhrase, removePhrases } from '../phrases';
import { assignRoles } from '../transfer/assign-roles';
import { getClause, type LinkedSegment } from '../transfer/link-segments';
import type { Phrase } from '../tree';
import { renderAdjunct } from './complements';
import type { Context } from './context';
import { renderFiniteClause } from './finite-clauses';
import { renderNounPhrase } from './noun-phrases';
import { joinWords } from './orthography';

const SUBORDINATE_PATTERN =
  /\b(if|when|whenever|where|until|since|before|after|as|although|because|that|unless)$/;
const CONDITION_PATTERN = /\b(if|when|whenever|until|before|after|as|unless|time)$/;

/** Renders phrases without a finite verb: the noun phrase first, then what follows it in English. */
function renderFragment(phrases: Phrase[], context: Context): string {
  if (phrases.length > 3) context.discourse.isApproximate = true;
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
  if (first.head.text === 'શું') return { ...phrase, dependents: others };
  const rest = removeLeadingMarker(first);
  return rest === first ? phrase : { ...phrase, dependents: [rest, ...others] };
}

/** Removes શું where it only marks a yes-no question. Returns `clause` itself if it has none. */
function removeQuestionMarker(clause: Phrase): Phrase {
  const [first, second] = clause.dependents;
  return second || first?.dependents.length ? removeLeadingMarker(clause) : clause;
}

function renderSegment(segments: LinkedSegment[], index: number, context: Context): string {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  if (!segment) return '';
  const source = getClause(segment);
  let { conjunction } = segment;
  const endsInQuestion =
    segments
      .slice(index)
      .find(({ punctuation }) => /[?.!;]/.test(punctuation))
      ?.punctuation.includes('?') ?? false;
  const previousClause = previous && getClause(previous);
  const isAlternative =
    conjunction === 'that' &&
    (!source ||
      (endsInQuestion &&
        previousClause?.head.lemma === source.head.lemma &&
        !previousClause.dependents.some(({ marker }) => marker === 'ને')));
  if (isAlternative && endsInQuestion) conjunction = 'or';
  if (conjunction === 'however') conjunction = 'however,';
  if (!source?.verb) return joinWords(conjunction, renderFragment(segment.phrases, context));
  const clause = removeQuestionMarker(source);
  const hasQuestionWord = clause.dependents.some(isQuestionPhrase);
  const isSubordinate =
    SUBORDINATE_PATTERN.test(conjunction) || clause.dependents.some(isRelativePhrase);
  if (conjunction === 'that' && (hasQuestionWord || clause.dependents.some(isRelativePhrase)))
    conjunction = '';
  else if (conjunction === 'that' && (source.verb.hasAlternative || clause !== source))
    conjunction = 'whether';
  const canOmitSubject =
    previousClause !== undefined &&
    /^(and|or|but|)$/.test(segment.conjunction) &&
    /^,?$/.test(previous?.punctuation ?? '') &&
    !CONDITION_PATTERN.test(previous?.conjunction ?? '');
  const hasComplement = next?.conjunction.startsWith('that') || /["“:]/.test(segment.punctuation);
  const roles = assignRoles(clause, source.verb, {
    hasComplement,
    canOmitSubject:
      canOmitSubject ||
      (index > 0 && context.discourse.subjectPronoun !== undefined && source.head.lemma !== 'હોવું'),
  });
  const isQuestion =
    !isSubordinate &&
    (endsInQuestion || (hasQuestionWord && segments.length === 1 && segment.punctuation === '')) &&
    !(
      next &&
      !/^(or|that|and)/.test(next.conjunction) &&
      !hasQuestionWord &&
      getClause(next) &&
      !segment.punctuation.includes('?')
    );
  const omitsSubject =
    canOmitSubject && !roles.subject && segment.conjunction !== '' && !isQuestion;
  const style = { isQuestion, omitsSubject, isCondition: CONDITION_PATTERN.test(conjunction) };
  return joinWords(conjunction, renderFiniteClause(clause, roles, style, context));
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
