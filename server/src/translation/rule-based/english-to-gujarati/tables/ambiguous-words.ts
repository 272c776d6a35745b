/**
 * Words with unrelated common senses. A translation is approximate where no row of a sense table
 * applies to one, because the lexicon's first meaning is then a guess.
 */
import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet } from '../../parse-table';

export const AMBIGUOUS_NOUNS = parseWordSet(`
  account admission application area article balance band bar base bat bench block board body boot
  break capital case cell change character charge check chest club coach column compass condition
  counter course court cover credit current degree deposit determination draft drip drive duty
  entry face fan field figure flat floor form glass ground hall head heart interest iron issue
  lead letter light line lot mark master match mine model mouse nail net note notice paper party
  pass performance period piece pitch plant play plot point pool position post power present press
  quarter quotation race range record register rest return ride right ring roll round row run
  scale sentence service set share sheet shift shot shower sign sink slide slip spot spring square
  stage stamp stand state statement stick stock strike stroke study subject sum tank tap term tie
  tip title touch track treat trial trip trunk turn unit view volume wave will word`);

export const AMBIGUOUS_VERBS = parseWordSet(`
  admit apply beat blow bounce break catch charge clear cover draw drop file fire fit fix hang hit
  hold issue lay lead lie mark miss move pass pick pinch press push raise rise run serve set
  settle shoot spare stick strike treat turn`);

export const AMBIGUOUS_PHRASAL_VERBS = parsePhraseSet(`
  put out, come off, go through, hang up, roll out, turn over, turn down, turn up, come down with,
  stand up for, keep to, break up, stay up, get back to, work out, make up, go off, take up, give in`);

export const AMBIGUOUS_ADJECTIVES = parseWordSet(`
  due dull fair fine flat hard light odd outstanding plain rough sharp sound spare strong`);
