/**
 * Words with unrelated common senses. A translation is approximate where no row of a sense table
 * applies to one, because the lexicon's first meaning is then a guess.
 */
import { parseWordSet } from '@/common/english/word-list';

export const AMBIGUOUS_NOUNS = parseWordSet(`
  account area article balance band bar base bat board boot break capital case cell change character charge
  check coach compass counter court cover credit current degree draft drip drive duty entry fan figure
  form glass head interest iron issue lead letter light line lot mark match model nail net note notice paper
  pass period piece pitch plant play plot point post power quarter quotation range rest return right ring
  roll round row run scale sentence set share sheet shot sign slide slip spring stage stamp state statement
  stock stroke subject sum term tip track treat trial turn volume will`);

export const AMBIGUOUS_VERBS = parseWordSet(`
  admit apply beat blow bounce catch charge cover draw drop fire fix hold issue lead lie mark miss pass pick
  pinch press raise run serve set settle shoot stick strike treat turn`);
