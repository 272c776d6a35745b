import { inflect } from '@/common/english/inflect';
import { findEntry } from '../../lexicon/lexicon';
import { hasCategory } from '../phrases';
import type { Phrase } from '../tree';
import { joinWords } from './orthography';

const FRACTION_PATTERN = /^and a (half|quarter)$/;
const IRREGULAR_ADVERBS: Record<string, string> = { good: 'well', better: 'better', best: 'best' };

function renderNumeral({ head, dependents }: Phrase): string {
  const words = dependents.map(renderModifier);
  const fraction = words.find((word) => FRACTION_PATTERN.test(word));
  const needsUnit = /^(hundred|thousand|million)$/.test(head.english) && dependents.length === 0;
  return joinWords(
    needsUnit && 'a',
    ...words.filter((word) => word !== fraction),
    head.english,
    fraction,
  );
}

function renderGradedWord({ head, dependents }: Phrase, isCompared: boolean): string {
  const degreeWords = dependents
    .filter((other) => hasCategory(other, 'degree'))
    .map(renderModifier);
  const degree = degreeWords.at(-1);
  if (degree === 'most' && head.english === 'more') return 'the most';
  // "Very far", but "two kilometres away".
  if (degree && head.lemma === 'દૂર' && !/^(more|most|less)$/.test(degree))
    return joinWords(
      ...degreeWords,
      /^\S+ \S/.test(degree) && degree !== 'a little' ? 'away' : 'far',
    );
  if (degree === 'most')
    return joinWords(...degreeWords.slice(0, -1), inflect(head.english, 'superlative'));
  if (
    degree !== 'more' &&
    (!isCompared || degree === 'less' || /^(more|less)$/.test(head.english))
  ) {
    return joinWords(...degreeWords, head.english);
  }
  const intensifiers = degreeWords
    .filter((word) => word !== 'more')
    .map((word) => word.replace('very', 'much'));
  return joinWords(...intensifiers, inflect(head.english, 'comparative'));
}

/** Joins the items of a coordination: "A, B and C". */
export function renderCoordination(phrase: Phrase, renderItem: (item: Phrase) => string): string {
  if (!phrase.coordination) return renderItem(phrase);
  const { conjunction, items } = phrase.coordination;
  const leadingItems = items.map((item) =>
    renderCoordination({ ...item, marker: phrase.marker }, renderItem),
  );
  return `${leadingItems.join(', ')} ${conjunction} ${renderItem(phrase)}`;
}

/** Renders an adjective, an adverb or a numeral. `isCompared` is set where "than" follows. */
export function renderComparedModifier(phrase: Phrase, isCompared: boolean): string {
  return renderCoordination(phrase, (item) => {
    const text = hasCategory(item, 'numeral')
      ? renderNumeral(item)
      : renderGradedWord(item, isCompared);
    return joinWords(text, item.label);
  });
}

export function renderModifier(phrase: Phrase): string {
  return renderComparedModifier(phrase, false);
}

/** Returns the adverb of an adjective, or the adjective where the lexicon has none. */
export function convertToAdverb(adjective: string): string {
  const candidates = [
    `${adjective}ly`,
    adjective.replace(/y$/, 'ily'),
    adjective.replace(/le$/, 'ly'),
    `${adjective}ally`,
  ];
  if (
    /^(expensive|important|fresh|cheap|late|hard|high|straight|fast|early|right|near|short|free|low|close)$/.test(
      adjective,
    )
  )
    return adjective;
  return (
    IRREGULAR_ADVERBS[adjective] ??
    candidates.find((word) => findEntry(word, 'adverb')) ??
    adjective
  );
}
