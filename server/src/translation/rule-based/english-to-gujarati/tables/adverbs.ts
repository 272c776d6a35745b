import { parsePhraseSet, parseTable } from '../../parse-table';

/** Adverbs whose use in a sentence differs from their first meaning in the lexicon. */
export const ADVERB_MEANINGS = parseTable(`
  never, ever = ક્યારેય; nowhere, anywhere = ક્યાંય; no longer, any longer, anymore, any more = હવે
  yet = હજી; still = હજી; already = પહેલેથી જ; just = હમણાં જ; also, too, as well, either = પણ
  please, kindly = કૃપા કરીને; today = આજે; tomorrow = કાલે; yesterday = ગઈકાલે; tonight = આજે રાત્રે
  last night = ગઈકાલે રાત્રે; this morning = આજે સવારે; this evening = આજે સાંજે
  this afternoon = આજે બપોરે
  every day, daily = દરરોજ; all day = આખો દિવસ; all night = આખી રાત; right now = અત્યારે; now = હવે
  here, over here = અહીં; there, over there = ત્યાં; home, at home = ઘરે; back home = ઘરે પાછું
  back = પાછું
  left = ડાબી બાજુ; right = જમણી બાજુ; straight, straight ahead = સીધા; well = સારી રીતે
  a lot, very much, so much = ખૂબ; much = બહુ; too much = બહુ વધારે; a little, a bit = થોડું
  more = વધુ
  early = વહેલું; late = મોડું; first = પહેલાં; on time = સમયસર; at all = બિલકુલ; so = એવું
  at least = ઓછામાં ઓછું
  as soon as possible = બને તેટલું જલદી; for example, for instance = ઉદાહરણ તરીકે; however = જોકે
  next time = આવતી વખતે; last time = ગઈ વખતે; this time = આ વખતે; once = એક વાર; twice = બે વાર
  myself, yourself, himself, herself, itself, ourselves, themselves = જાતે
  by myself, by yourself = જાતે
  where = ક્યાં; when = ક્યારે; why = કેમ; how = કેવી રીતે; how long = કેટલો સમય
  how often = કેટલી વાર
  how far = કેટલું દૂર; what time, at what time = કેટલા વાગ્યે; how soon = કેટલી જલદી
  since when = ક્યારથી
  here is = આ; all = બધા; both = બંને; relative where = જ્યાં; relative when = જ્યારે
  relative why = જેના કારણે
  these days = આજકાલ; so far = અત્યાર સુધી; for free, free of charge = મફત; quickly = જલદી
  again = ફરી; immediately = તરત
  the day after tomorrow, day after tomorrow = પરમ દિવસે
  the day before yesterday, day before yesterday = ગયા પરમ દિવસે; perhaps = કદાચ; online = ઓનલાઇન
  earlier = પહેલાં; at the bottom = નીચે; at the top = ઉપર; at the back = પાછળ; at a time = એક સમયે
  than expected = ધાર્યા કરતાં; than usual = સામાન્ય કરતાં; than before = પહેલાં કરતાં
  exactly = બરાબર; completely = સાવ; very well = ખૂબ સારી રીતે; late at night = મોડી રાત્રે
  early in the morning = વહેલી સવારે; heavily = ખૂબ
  on my way, on his way, on her way, on our way, on their way, on the way = રસ્તામાં; that is why, that 's why, this is why = એટલે જ
  on your right, to your right = તમારી જમણી બાજુએ; on your left, to your left = તમારી ડાબી બાજુએ
  frankly = સ્પષ્ટ; strictly = સખત; slowly = ધીમે
  on its own, on their own, on my own, on your own, on his own, on her own = જાતે
  today itself = આજે જ; the most = સૌથી વધુ; on silent = સાઇલન્ટ પર
  on an empty stomach = ખાલી પેટે; out of danger = જોખમની બહાર
  for ages = ઘણા સમયથી
`);

export const QUESTION_ADVERBS = parsePhraseSet(`
  where, when, why, how, how long, how often, how far, what time, at what time, how soon, since when`);

/** Adverbs before an adjective or another adverb. */
export const INTENSIFIERS = parseTable(`
  very = ખૂબ; really = ખરેખર; so = ખૂબ; too = બહુ; quite, pretty, fairly, rather = ઘણું
  much, far, a lot = ઘણું
  a little, a bit, slightly, somewhat = થોડું; extremely, highly = અત્યંત; more = વધુ; most = સૌથી
  less = ઓછું
  least = સૌથી ઓછું; almost, nearly = લગભગ; completely, totally, absolutely = સાવ; how = કેટલું
  even = હજી; well = સારી રીતે; enough = પૂરતું; that = એટલું
  as possible = શક્ય તેટલું; so that = એટલું
`);

/** Adverbs of time, which precede the other adjuncts. */
export const TIME_ADVERBS = parsePhraseSet(`
  today, tomorrow, yesterday, tonight, last night, this morning, this evening, this afternoon,
  every day,
  daily, now, right now, always, never, ever, often, usually, sometimes, still, yet, already, just,
  also,
  too, as well, either, soon, recently, currently, later, then, no longer, anymore, any more, first,
  next time, last time, this time, all day, all night, really, probably, even, only, nowadays,
  finally,
  these days, so far, again, immediately, reportedly, originally, previously, initially, generally,
  normally,
  the day after tomorrow, the day before yesterday, perhaps,
  than expected, than usual, than before, late at night, early in the morning`);

/** Adverbs that can be the object of a preposition: "from here", "since yesterday". */
export const NOMINAL_ADVERBS = parseTable(`
  here = અહીં; there = ત્યાં; where = ક્યાં; when = ક્યારે; now = અત્યાર; then = ત્યાર; today = આજ
  tomorrow = કાલ
  yesterday = ગઈકાલ; tonight = આજ રાત; last night = ગઈકાલ રાત; this morning = આજ સવાર; outside = બહાર
  inside = અંદર; abroad = વિદેશ; how long = કેટલા સમય; later = પછી; this evening = આજ સાંજ
`);
