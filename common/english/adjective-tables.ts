import { parseWordSet, parseWordTable } from './word-list';

/** Rows of `base comparative superlative`. A slash separates alternatives. */
export const IRREGULAR_DEGREES = parseWordTable(`
  bad worse worst, badly worse worst, far farther/further farthest/furthest, good better best,
  little less/littler least/littlest, many more most, much more most,
  old older/elder oldest/eldest, shy shyer shyest, sly slyer slyest, well better best`);

/** Words of two or more syllables that take -er and -est without ending in a consonant and y. */
export const SUFFIXING_ADJECTIVES = parseWordSet(`
  able clever cruel feeble gentle hollow humble mellow narrow noble quiet shallow simple subtle
  unhappy unhealthy unlucky untidy yellow`);

/** Short words that do not take -er and -est. */
export const PERIPHRASTIC_ADJECTIVES = parseWordSet(`
  ace all apt back bent blind born bound burnt chief daily dead done down drawn due each east else
  fake false fifth first fourth front fun gone grown half her here hind his home hourly hurt
  ill in just key known last least left less like lit live lone lost made main male mere mid mock
  monthly more most next ninth north off on only out own paid past plus prime prone real right said
  same shut sixth sold sole south spare spent split stuck such sworn tenth third through top torn
  twelfth twin up weekly west whole worn worse worst worth wrong yearly`);

/** The adverbs that take -er and -est. */
export const SUFFIXING_ADVERBS = parseWordSet(`
  close deep early fast hard high late long loud low near quick slow soon`);
