import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet, parseTable } from '../../parse-table';

/**
 * The postposition for each preposition. `preposition/kind` applies to one kind of object (see
 * `ObjectKind`). ે is the locative suffix, and ∅ leaves the noun in its plain form.
 */
export const POSTPOSITIONS = parseTable(`
  of = નું
  in = માં; in/dayPart, in/day = ે; in/duration = માં; in/gerund = માં
  on = પર; on/day, on/dayPart, on/time, on/side = ે; on/date = ના રોજ; on/vehicle = માં
  on/gerund = પર
  at = પર; at/name = ખાતે; at/building = માં; at/destination, at/dayPart, at/time, at/day, at/rate = ે
  at/clockTime = ∅; at/person = ની સામે; at/gerund = માં
  to = માં; to/person, to/name, to/group = ને; to/place = માં
  to/clockTime, to/number, to/day, to/date, to/duration = સુધી
  to/gerund = માટે; to/side = ∅
  from = થી; from/person = પાસેથી; from/building, from/thing = માંથી
  for = માટે; for/duration = સુધી
  with = સાથે; with/instrument = થી
  by = દ્વારા; by/vehicle, by/instrument, by/gerund = થી
  by/clockTime, by/day, by/date, by/dayPart, by/time, by/number = સુધીમાં
  about = વિશે; about/clockTime = ની આસપાસ
  into = માં; onto, upon = પર; within = ની અંદર; inside = ની અંદર; outside, outside of = ની બહાર
  out of = માંથી; out of/building, out of/destination = ની બહાર; off = પરથી
  above, on top of = ની ઉપર; over = પર; over/duration, over/time = માં
  below, beneath, underneath, under = ની નીચે; under/event = હેઠળ
  behind = ની પાછળ; in front of, opposite, across from = ની સામે; ahead of = ની આગળ
  near, near to = પાસે; close to = ની નજીક; next to, beside = ની બાજુમાં
  alongside, along with, together with = સાથે
  between = વચ્ચે; among, amongst = માં; amid = વચ્ચે; around = ની આસપાસ; along = પર
  across, throughout, all over = માં; throughout/time, throughout/duration = દરમિયાન
  through = દ્વારા; through/building, through/place, through/destination = માંથી; via = દ્વારા
  via/place = થઈને
  toward, towards = તરફ; against, versus = સામે; beyond = થી આગળ; past = થી આગળ
  up, down = પર; away from, far from = થી દૂર
  after, following = પછી; before, prior to = પહેલાં; during = દરમિયાન; since = થી
  until, till, up to, as far as = સુધી; ago = પહેલાં; later = પછી; away = દૂર
  without = વગર; except, except for, apart from, other than, aside from = સિવાય
  besides, in addition to = ઉપરાંત; including = સહિત; instead of, rather than = ને બદલે
  because of, due to, owing to, thanks to = ને કારણે; as a result of = ના પરિણામે
  despite, in spite of = છતાં; according to = અનુસાર; regarding, concerning = અંગે
  on behalf of = વતી; in case of = ના કિસ્સામાં; based on = ના આધારે; depending on = ના આધારે
  compared to, compared with = ની સરખામણીમાં; in terms of = ની દૃષ્ટિએ
  regardless of = ને ધ્યાનમાં લીધા વિના
  as = તરીકે; like = ની જેમ; such as = જેવું; unlike = થી વિપરીત; than = કરતાં; per = દીઠ
  while, when = તી વખતે
  from/name = થી;  by/duration = ∅; on/place, on/building = પર; in/side = ે; to/dayPart = સુધી
  above/rate, over/number, above/number = થી વધુ; with/event = થી; with/body = થી; on/person = પર
  by/body = થી
  for/amount = માં; above/amount, over/amount = થી વધુ; to/amount = સુધી; from/amount, by/amount = થી
  on/record = માં; in/adverbOfPlace = ∅; under/number = થી નીચે; at/event = માં
  as of = સુધીમાં; under/condition = હેઠળ
  to the right of, on the right of = ની જમણી બાજુએ; to the left of, on the left of = ની ડાબી બાજુએ
  in the middle of = ની વચ્ચે; out of/condition = ની બહાર; on/storey = ે; from/side = થી
  at the end of = ના અંતે
  to/openPlace, on/openPlace = પર; from/openPlace = પરથી
  out of the reach of, out of reach of = ની પહોંચથી દૂર
`);

/** The postposition of a phrase that modifies a noun, where it is not the adverbial one. */
export const ATTRIBUTIVE_POSTPOSITIONS = parseTable(`
  like = જેવું; to = નું; from = નું; about = વિશેનું;  between = વચ્ચેનું 
  on = પરનું; at = ખાતેનું; against = સામેનું; near = પાસેનું; without = વગરનું
  under the age of = થી ઓછી ઉંમરનું; over the age of = થી વધુ ઉંમરનું
`);

/** The cost of attaching a phrase to the noun before it. A verb takes one for 0.5. */
export const NOUN_ATTACHMENT_COSTS: Record<string, number> = {
  of: 0,
  'such as': 0,
  per: 0,
  between: 0.4,
  including: 0.4,
};

/** Words that follow their noun phrase: "two days ago". */
export const ENGLISH_POSTPOSITIONS = parseWordSet('ago later away');

/** Prepositions that take only a gerund. */
export const GERUND_PREPOSITIONS = parseWordSet('while when');

/** Words that can be separated from their verb: "turn the light off". */
export const PARTICLES = parsePhraseSet(
  'up, down, on, off, in, out, back, away, over, around, along',
);
