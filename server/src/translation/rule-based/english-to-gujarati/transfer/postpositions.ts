import type { Nominal, PrepositionalPhrase } from '../../clause';
import { findEntry } from '../../lexicon/lexicon';
import { getHead } from '../sentence-tree';
import { NOMINAL_ADVERBS } from '../tables/adverbs';
import * as kinds from '../tables/noun-kinds';
import { MEASURE_NOUNS } from '../tables/noun-senses';
import { POSTPOSITIONS } from '../tables/prepositions';
import { MOTION_VERBS } from '../tables/verb-frames';
import { VERB_PREPOSITIONS } from '../tables/verb-prepositions';
import { getNounClass, isAnimate } from './nouns';

/** The postposition that leaves a noun in its plain form. */
export const NO_POSTPOSITION = '∅';

const KINDS_BY_NOUN: [kind: string, nouns: ReadonlySet<string>][] = [
  ['day', kinds.WEEKDAYS],
  ['dayPart', kinds.DAY_PARTS],
  ['vehicle', kinds.VEHICLES],
  ['instrument', kinds.INSTRUMENTS],
  ['destination', kinds.LOCATIVE_DESTINATIONS],
  ['building', kinds.BUILDINGS],
  ['openPlace', kinds.OPEN_PLACES],
  ['side', kinds.SIDES],
  ['rate', kinds.RATES],
  ['record', kinds.RECORDS],
];

/** Returns the kinds that select a postposition for `nominal`, the most specific first. */
export function listObjectKinds(nominal: Nominal): string[] {
  if (nominal.type === 'clause') return ['gerund'];
  if (nominal.type === 'nounCoordination')
    return nominal.items.slice(0, 1).flatMap(listObjectKinds);
  const { category, quantity, determiner = '' } = nominal;
  if (category === 'clockTime' || category === 'number') return [category];
  if (category === 'date') return quantity ? ['date'] : ['month'];
  const head = getHead(nominal);
  if (NOMINAL_ADVERBS.has(head))
    return /^(here|there|where|outside|inside|abroad)$/.test(head) ? ['adverbOfPlace'] : ['time'];
  const listedKinds = KINDS_BY_NOUN.filter(([, nouns]) => nouns.has(head)).map(([kind]) => kind);
  if (
    kinds.TIME_UNITS.has(head) &&
    (quantity || nominal.isPlural || /^(a|an|some|half|how)\b/.test(determiner) || head === 'while')
  )
    return ['duration'];
  if (quantity && kinds.DAY_PARTS.has(head)) return ['duration'];
  if (head === 'day' || (head === 'date' && nominal.modifiers)) return ['day'];
  if (head === 'floor' && nominal.modifiers) return ['storey'];
  if (quantity && /^(rupee|dollar|pound|euro|percent|point)$/.test(head)) return ['amount'];
  // A name that the lexicon lacks can be a place as well as a person.
  if (category === 'name' && !nominal.modifiers && !findEntry(head, 'name'))
    return ['name', 'person'];
  if (isAnimate(nominal)) return ['person'];
  const nounClass = getNounClass(nominal);
  if (nounClass === 'time' || kinds.OTHER_TIME_NOUNS.has(head)) return [...listedKinds, 'time'];
  if (category === 'name') return [...listedKinds, 'place', 'name'];
  if (listedKinds.length > 0) return listedKinds;
  return [nounClass === 'location' ? 'place' : (nounClass ?? 'thing')];
}

/** "Over 15 kg" and "under 500 rupees" limit the weight or the price of the noun before them. */
export function isMeasureLimit({ preposition, object }: PrepositionalPhrase): boolean {
  return (
    /^(over|above|under|below)$/.test(preposition) &&
    object?.type === 'noun' &&
    object.quantity !== undefined &&
    (MEASURE_NOUNS.has(object.head) || listObjectKinds(object).includes('amount'))
  );
}

function selectGoalPostposition(object: Nominal): string | undefined {
  const objectKinds = listObjectKinds(object);
  const isName = object.type === 'noun' && object.category === 'name';
  if (isName && objectKinds[0] !== 'person') return NO_POSTPOSITION;
  if (objectKinds.includes('person')) return 'પાસે';
  if (objectKinds.includes('destination')) return 'ે';
  return objectKinds.includes('building') &&
    !/party|meeting|wedding|class|room|kitchen/.test(getHead(object))
    ? NO_POSTPOSITION
    : undefined;
}

/** A noun phrase that is an adverbial by itself is in the locative if it names a point in time. */
function selectAdverbialCase(object: Nominal): string {
  if (object.type !== 'noun') return NO_POSTPOSITION;
  if (object.quantity) return object.determiner === 'every' ? 'ે' : NO_POSTPOSITION;
  const words = [object.determiner, ...(object.modifiers ?? []).map(getHead)];
  const isDuration = words.some((word) =>
    /^(all|whole|a|an|a few|many|some|how many)$/.test(word ?? ''),
  );
  return isDuration ? NO_POSTPOSITION : 'ે';
}

/** Without a passive, "by" gives a margin, a route or a place rather than an agent. */
export function selectNonAgentPostposition(object: Nominal): string | undefined {
  if (object.type !== 'noun' || isAnimate(object)) return undefined;
  if (object.quantity || /\b(margin|road|highway|route|door|stair|lift)$/.test(object.head))
    return 'થી';
  return object.determiner === 'the' ? 'પાસે' : undefined;
}

/** Returns the postposition of a phrase that modifies `verb`, or no verb. */
export function selectPostposition(
  { preposition, object }: PrepositionalPhrase,
  verb = '',
): string {
  if (!object) return '';
  if (preposition === '') return selectAdverbialCase(object);
  // "From 9 to 5" has its start inside the range: 9 થી 5 સુધી.
  if (preposition === 'from' && object.type === 'noun' && object.quantity?.includes('to'))
    return 'સુધી';
  const objectKinds = listObjectKinds(object);
  const isTime = objectKinds.some((kind) => /duration|day|date|[tT]ime/.test(kind));
  // In "sort by date", the bare noun is a criterion rather than a time.
  const isCriterion =
    /^(sort|arrange)$/.test(verb) &&
    object.type === 'noun' &&
    object.category === 'common' &&
    /^(date|time|month|year)$/.test(object.head);
  const governed =
    isTime && !isCriterion ? undefined : VERB_PREPOSITIONS.get(`${verb} ${preposition}`);
  // Only what can receive takes the dative: "send it to school" names a goal.
  const isPlace =
    governed === 'ને' && objectKinds.some((kind) => /^(destination|building|place)$/.test(kind));
  if (governed !== undefined && governed !== 'object' && !isPlace) return governed;
  const isGoal =
    !isTime &&
    ((preposition === 'to' && MOTION_VERBS.has(verb)) ||
      (preposition === 'at' && verb === 'arrive'));
  const goal = isGoal ? selectGoalPostposition(object) : undefined;
  const key = objectKinds
    .map((kind) => `${preposition}/${kind}`)
    .find((value) => POSTPOSITIONS.has(value));
  return goal ?? POSTPOSITIONS.get(key ?? preposition) ?? preposition;
}
