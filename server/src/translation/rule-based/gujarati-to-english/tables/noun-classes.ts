import { parseWordSet } from '@/common/english/word-list';
import type { NounClass } from '../../lexicon/translation-entry';
import { parsePhraseSet, parseTable } from '../../parse-table';

export const MONTHS = parseWordSet(`
  January February March April May June July August September October November December`);

export const WEEKDAYS = parseWordSet('Monday Tuesday Wednesday Thursday Friday Saturday Sunday');

/** Units of time, which measure a duration after a numeral. */
export const TIME_UNITS = parseWordSet(
  'second minute hour day night week month year decade century',
);

const WORDS_BY_CLASS: [NounClass, Iterable<string>][] = [
  ['time', [...MONTHS, ...WEEKDAYS, ...TIME_UNITS]],
  ['time', parseWordSet("time o'clock today tomorrow yesterday morning evening afternoon date")],
  ['event', parseWordSet('meeting class exam match party wedding conference')],
  ['group', parseWordSet('court company government team bank university')],
  // WordNet lists these first as persons or animals.
  ['event', parseWordSet('cricket charger printer cooker mixer calculator')],
  ['food', parseWordSet('dal mango orange juice coconut groundnut sugarcane rotla chikki')],
  ['person', parseWordSet('people police man woman child baby sir madam staff person principal')],
  [
    'location',
    parseWordSet(`school college office hospital market station house home shop airport hotel
 temple clinic library museum beach park garden village zoo`),
  ],
];

/** Classes that differ from the commonest sense in WordNet. */
export const NOUN_CLASSES: ReadonlyMap<string, NounClass> = new Map(
  WORDS_BY_CLASS.flatMap(([nounClass, words]) =>
    [...words].map((word): [string, NounClass] => [word, nounClass]),
  ),
);

/** Nouns that are plural without a plural ending, or that have no singular. */
export const PLURAL_NOUNS = parseWordSet(`
  people police clothes glasses trousers pants scissors goods thanks congratulations cattle
  in-laws sweets socks sandals insects shoes grapes pulses chickpeas vegetables parents remains premises slippers stairs
  tongs grandparents teeth`);

/** Nouns that keep their form after a numeral. */
export const INVARIANT_UNITS = parseWordSet("percent o'clock km kg cm mm ml mg dozen");

/** Nouns that take no article, beyond the uncountable nouns of the shared tables. */
export const ZERO_ARTICLE_NOUNS = parsePhraseSet(`today, tomorrow, yesterday, o'clock, sir, madam,
  breakfast, lunch, dinner, mom, dad, mum, grandma, grandpa, god, cricket, football, kabaddi, garba, chess, hockey,
  tennis, golf, juice, pus, hesitation, rest, petrol, tuition, popularity, energy, yoga, time,
  life, nature, love, death, history, science, society, parking, entry, smoking, pain, diabetes,
  cancer, asthma, malaria, jaundice, winter, summer, space, small change, cumin, fennel, tobacco, recruitment, grocery, fishing, diarrhea, diarrhoea, trouble, difficulty, childhood, pregnancy, dengue, constipation,
  treatment, leave, experience, admission, attendance, stress, maths,
  permission, interest, free time, consciousness, responsibility`);

/** Relatives, which are the speaker's when they have no determiner. */
export const KINSHIP_NOUNS = parseWordSet(`
  mother father brother sister son daughter wife husband uncle aunt grandmother grandfather`);

/** Relatives whose English term is used as a name. */
export const KINSHIP_TITLES = parseWordSet('Mom Dad Grandma Grandpa');

/** The common noun for each of `KINSHIP_TITLES`, which is used after a possessor. */
export const POSSESSED_KINSHIP_NOUNS = parseTable(
  'Mom = mother; Dad = father; Grandma = grandmother; Grandpa = grandfather',
);

/** Words before a name that are capitalised and take no article. */
export const TITLES = parseWordSet(`
  president minister doctor professor king queen prince general captain saint lord judge senator`);

/** Nouns that measure the noun after them: બે કિલો ચોખા. */
export const MEASURE_NOUNS = parseWordSet(`
  kilo kilogram gram litre liter metre meter cup glass bottle plate packet spoon teaspoon bowl box
  piece pair bag drop ton tonne percent`);

/** Parts of the body, which belong to the subject when they have no determiner. */
export const BODY_PARTS = parseWordSet(`
  hand head leg foot eye ear mouth nose arm knee chest throat tooth finger neck face tongue hair back
  shoulder wrist lip ankle elbow thumb teeth cheek forehead`);

/** Nouns that come in a series, before which બીજું is "second" and not "other". */
export const RANKED_NOUNS = parseWordSet(`
  floor chapter day year century rank order round stage grade class half number world`);

/** Means of travel, which take "by" after a verb of motion. */
export const VEHICLES = parseWordSet('bus train car plane taxi rickshaw boat jeep');
