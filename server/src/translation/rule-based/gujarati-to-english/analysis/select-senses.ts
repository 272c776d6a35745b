import { AMBIGUOUS_NOUNS, CONTEXT_SENSES } from '../tables/context-senses';
import { POSSESSED_KINSHIP_NOUNS } from '../tables/noun-classes';
import { GENITIVE, type Word } from '../tree';

/** A noun takes its cues from this many words on each side. */
const NOUN_WINDOW = 5;

function listCues(words: Word[]): string[] {
  return words.flatMap(({ english, lemma, nounClass = '' }) => [
    english.endsWith('%') ? 'percent' : english,
    lemma,
    nounClass,
  ]);
}

/** An adjective takes its cues from the noun after it or, as a predicate, from the words before. */
function listNeighbours(words: Word[], index: number): Word[] {
  const before = words.slice(Math.max(0, index - NOUN_WINDOW), index);
  const after = words.slice(index + 1, index + 1 + NOUN_WINDOW);
  if (words[index]?.category === 'noun') return [...before, ...after];
  return after[0]?.category === 'noun' ? after.slice(0, 1) : before.slice(-2);
}

/** Replaces the default sense of an ambiguous word where a neighbour calls for another. */
export function selectSenses(words: Word[]): Word[] {
  return words.map((word, index) => {
    if (word.category !== 'noun' && word.category !== 'adjective') return word;
    const relative = POSSESSED_KINSHIP_NOUNS.get(word.english);
    if (relative && words[index - 1]?.marker === GENITIVE) return { ...word, english: relative };
    const senses = CONTEXT_SENSES.get(word.lemma) ?? [];
    const cues = listCues(listNeighbours(words, index));
    const sense = senses.find((candidate) => cues.some((cue) => candidate.cues.has(cue)));
    if (sense) return { ...word, english: sense.english };
    return AMBIGUOUS_NOUNS.has(word.lemma) ? { ...word, isContested: true } : word;
  });
}
