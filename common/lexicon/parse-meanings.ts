import type { Gender, Meaning, Transitivity } from './lexicon-entry';

const GENDERS: Record<string, Gender> = { m: 'masculine', f: 'feminine', n: 'neuter' };
const TRANSITIVITIES: Record<string, Transitivity> = {
  t: 'transitive',
  i: 'intransitive',
  d: 'dative',
};

function parseMeaning(field: string): Meaning {
  const [text = '', tag] = field.split(':');
  if (tag === undefined) return { text };
  if (tag === 'v') return { text, isVariable: true };
  if (/^[mfn]p?$/.test(tag)) {
    return { text, gender: GENDERS[tag.charAt(0)], isPlural: tag.endsWith('p') };
  }
  if (/^[tid](\+.+)?$/.test(tag)) {
    const [, objectPostposition] = tag.split('+');
    return { text, transitivity: TRANSITIVITIES[tag.charAt(0)], objectPostposition };
  }
  throw new SyntaxError(`Unknown grammar tag "${tag}" in meaning "${field}"`);
}

/** Parses the `meanings` column of a lexicon row, such as `વાપરવું:t|ઉપયોગ કરવો:t+નો`. */
export function parseMeanings(column: string): Meaning[] {
  return column.split('|').map(parseMeaning);
}
