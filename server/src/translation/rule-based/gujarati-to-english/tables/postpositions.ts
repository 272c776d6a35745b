import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet, parseTable } from '../../parse-table';

/** The default preposition of each postposition. */
export const PREPOSITIONS = parseTable(`
  નું = of; ને = to; એ, ખાતે = at; માં = in; થી, માંથી, પરથી, ઉપરથી, પાસેથી, તરફથી = from
  વાળું, સાથે, જોડે, વડે = with; પર, ઉપર = on; માટે, બદલ, સારુ, કાજે, અર્થે = for
  પાસે, નજીક = near; સુધી = until; સુધીમાં, દ્વારા = by; તરફ, પ્રત્યે, ભણી = towards
  વગર, વિના = without; વિશે, વિષે, અંગે, બાબતે = about; મારફતે, મારફત, થકી, થઈને = through
  અંદર = inside; બહાર = outside; નીચે, હેઠળ, અંતર્ગત = under; પાછળ = behind; સામે, વિરુદ્ધ = against
  આગળ, સમક્ષ = in front of; બાજુમાં = next to; વચ્ચે = between; આસપાસ, આજુબાજુ, ફરતે = around
  પછી, બાદ = after; પહેલાં, પહેલા, અગાઉ, પૂર્વે = before; દરમિયાન, દરમ્યાન, વખતે = during; સમયે = at the time of
  કારણે, લીધે = due to; બદલે = instead of; સિવાય = except; ઉપરાંત = in addition to; છતાં = despite
  મુજબ, અનુસાર, પ્રમાણે, મતે = according to; તરીકે, રૂપે = as; જેમ, જેવું, માફક = like
  જેટલું = as much as; કરતાં, કરતા = than; સહિત = including; વતી = on behalf of; દીઠ = per
  પૈકી = among; આધારે = based on; સરખામણીમાં, તુલનામાં = compared to; પાર, આરપાર = across
  થી દૂર = away from; થી લઈને, થી માંડીને = from; ત્યાં = at the place of
  રોજ = on; લગતું, સંબંધિત = related to; નિમિત્તે = on the occasion of
  જણાવ્યા અનુસાર, જણાવ્યા મુજબ, જણાવ્યા પ્રમાણે, કહેવા મુજબ, કહેવા પ્રમાણે = according to
  સંદર્ભમાં, સંબંધમાં = in relation to; મદદથી = with the help of; રૂપમાં, સ્વરૂપે = in the form of; ભાગરૂપે = as part of
  જમણી બાજુ, જમણી બાજુએ = to the right of; ડાબી બાજુ, ડાબી બાજુએ = to the left of`);

/** Postpositions that also follow -ને: વરસાદને કારણે. */
export const DATIVE_POSTPOSITIONS = parseWordSet('કારણે લીધે બદલે માટે આધારે ત્યાં લગતું');

/** Postpositions that are ordinary words unless a genitive or a dative precedes them. */
export const DEPENDENT_POSTPOSITIONS = parseWordSet(`
  ત્યાં મતે જેમ આગળ બાજુમાં સરખામણીમાં તુલનામાં આધારે પાર સારુ રોજ સંબંધિત સંદર્ભમાં સંબંધમાં મદદથી રૂપમાં`);

/** Prepositions before a noun of time, where they differ from the default. */
export const TIME_PREPOSITIONS = parseTable('થી = since; એ = on; આસપાસ = around');

/** The preposition of a noun in -એ or -માં, by its English head. */
export const LOCATIVE_PREPOSITIONS = parseTable(`
  morning, evening, afternoon, month, year, way, manner, direction, language, world, name = in
  night, o'clock, noon, time, midnight, age, end, price, speed, dawn, moment, airport, level, rate = at
  day, occasion, floor, side, road, agenda, farm, page, island, list, map, phone, television, basis = on
  hand, cheek, wrist, shoulder, forehead, head, terrace, swing = on; style, shade = in
  sunlight, darkness, middle = in`);

/** Rows of `verb postposition`. An empty preposition makes the phrase a direct object. */
export const GOVERNED_PREPOSITIONS = parseTable(`
  go માં, go એ, go પર, come માં, come એ, take એ, return એ, return પર, return માં, send એ, move માં = to
  invite માં, lead તરફ, talk સાથે, speak સાથે, connect સાથે, relate સાથે, belong સાથે, add માં = to
  transfer માં, shift માં, contribute માં, go સુધી, extend સુધી, walk સુધી, apologize પાસે = to
  reach એ, reach માં, reach પર, reach સુધી, join માં, enter માં, attend માં, meet સાથે, marry સાથે =
  ask પાસે, ask પાસેથી, attack પર, affect પર, trust પર, visit માં, leave થી, leave માંથી, avoid થી =
  include માં, board માં, enjoy માં, climb પર, face સામે, pass માં =
  translate માં, convert માં, divide માં, turn માં, change માં, transform માં, fall માં = into
  look સામે, look તરફ, arrive એ, arrive પર, laugh પર = at; get off થી, get off માંથી =
  fill થી, cover થી, cut થી, wash થી, write થી, eat થી, clean થી, keep પાસે, agree થી = with
  pay થી, affect થી, surround થી, cause થી, know થી = by; pass માંથી = through
  make થી, make માંથી, die થી, fear થી = of; sit સામે, stand સામે, be સામે, park સામે = in front of
  talk નું = about; discuss વિશે, discuss પર, discuss અંગે, consider પર=
  upset થી, angry થી, happy થી, satisfied થી, full થી, angry પર, filled થી = with
  careful થી, beware થી, afraid થી, be afraid થી, aware થી, tired થી, get tired થી, proud પર, be proud પર = of
  key નું, answer નું, solution નું, allergy નું, flight નું, bus નું, train નું, visit નું, trip નું = to
  reason નું, ticket નું, medicine નું, need નું, appointment નું, application નું, order નું = for
  permission નું, demand નું, request નું, receipt નું, bill નું, preparation નું, charge નું = for
  congratulations બદલ, congratulations માટે, impact નું, ban નું, spend માં, spend પાછળ = on
  bring માં, welcome માં, similar જેવું, similar સાથે, married સાથે, connected સાથે, close નું = to
  prefer કરતાં, prefer કરતા, postpone પર, postpone સુધી = to
  join સાથે, accuse પર, support ને =
  jump માં = into; get full થી = of; call પર =
  go around આસપાસ, go around ફરતે =
  keep an eye પર = on; lean ને = on; get angry પર, shout પર, throw પર, smile સામે = at
  be satisfied થી, be bored થી, get bored થી, collide સાથે, quarrel સાથે, fight સાથે, compare સાથે, bored થી = with
  be jealous થી, feel proud પર, be ashamed થી, scared થી = of; divide વડે, multiply વડે, be surprised થી, be shocked થી = by
  log in માં, deliver એ, deliver પર, bring એ, come back એ, go back એ, go back માં, come back માં = to
  send માં, invite એ, admit માં, be admitted માં, polite સાથે, rude સાથે = to
  dance માં, sing માં, stare સામે, clever માં = at; object સામે, object પર = to
  fight સામે, protect સામે = against; complain સામે = about; hide થી, learn થી, borrow પાસે, buy પાસે = from
  believe પર = in; famous થી, known થી = for; made થી = of; pour માં, throw માં, cut માં = into
  invitation નું, entrance નું, way નું, road નું, reply નું, damage નું, threat નું, access નું = to
  cure નું, remedy નું, recipe નું, fee નું, fare નું, queue નું, reservation નું, booking નું = for
  respect નું, search નું, responsibility નું, payment નું, excuse નું, punishment નું = for
  increase નું, decrease નું, experience નું, degree નું = in; information નું, complaint નું, doubt નું = about
  get upset થી, fall in love સાથે = with; locate સામે, live સામે = opposite; fail થી, win થી, lose થી, miss થી = by
  say સામે, speak સામે, cry સામે, locate આગળ = in front of; mind સામે = ; help માં = with
  present માં, be present માં = at
  year ને, month ને, week ને, day ને, hour ને = since; get work done પાસે = by; grateful નું, thankful નું = to`);

/** The preposition before the object of an English verb that takes no direct object. */
export const OBJECT_PREPOSITIONS = parseTable(`
  wait, look, search, apologize, pray, hope, long, care, prepare oneself = for
  be useful, listen, reply, respond, object, belong, refer, talk, happen, adapt, contribute, appeal = to
  depend, rely, focus, insist, concentrate, comment = on; laugh, stare, smile, shout, arrive = at
  take advantage, take care, take note, remind, be afraid, take a photo = of; pay attention = to; be interested = in
  knock = on; think, worry, be worried, complain, dream, inquire, enquire = about; be comfortable, agree, deal, cope, compete, comply = with
  take part, participate, believe, succeed, live = in; get a call, suffer, escape, recover, resign = from`);

/** Nouns that take no article after a preposition. */
export const BARE_LOCATIONS = parsePhraseSet(`home, school, college, work, class, night, noon, dawn,
  midnight, time, lunch, dinner, breakfast, town, rent, sale, cash, hand, foot, use, example,  credit`);

/** What introduces a non-finite clause, by its marker or else its form. All but "to" take -ing. */
export const CLAUSE_PREPOSITIONS = parseTable(`
  માટે, ને, એ, અર્થે, સારુ = to; થી = by; વખતે, સમયે, દરમિયાન = while; સાથે = on; કરતાં, કરતા = than
  જેવું = worth; છતાં = despite
  infinitive = to; imperfective = while; conjunctive = by`);

/** The conjunction of a non-finite clause that has a subject of its own. */
export const CLAUSE_CONJUNCTIONS = parseTable(`
  થી, કારણે, લીધે = because; છતાં = although; પછી, બાદ = after; પહેલાં, પહેલા = before
  વખતે, સમયે = when; સુધી = until; મુજબ, પ્રમાણે, અનુસાર = as; નું = that`);

/** The conjunction of a finite clause that તે resumes with this postposition. */
export const FINITE_CONJUNCTIONS = parseTable(`
  માટે = so that; કરતાં, કરતા = than; દરમિયાન = while; માં = in that; વિશે = about how; જેવું = like`);

/** Nouns after which -માં is not "in" but the preposition of `LOCATIVE_PREPOSITIONS`. */
export const SURFACE_NOUNS = parseWordSet(
  'list map phone television page island road agenda farm airport',
);

/** Nouns after which પર is "at". */
export const STOPPING_POINTS = parseWordSet(`
  station airport counter reception gate door stop stand window shop office address level`);

/** The preposition for પાસે after a person, by verb. */
export const PERSON_PREPOSITIONS = parseTable(
  'go, come, run, take, bring, send = to; be, leave = with; ask for, learn = from',
);

/** The preposition of a means in -થી. */
export const INSTRUMENTS = parseTable(`
  bus, train, car, card, hand, cheque, email, post, plane, taxi, rickshaw, courier, mistake = by
  water, soap, pen, pencil, knife, spoon, scissors, milk, oil, cloth, care, love = with
  ladle, tongs, sieve, match, sickle, rope, broom, hammer, axe, needle, brush, towel, key, stick = with
  garland, respect, capital, confidence, patience, difficulty, enthusiasm, pride = with
  phone, mobile, mobile phone, lift, stairs, boat, bicycle, scooter = by`);

/** The introducers that an English verb requires. Rows of `verb marker` or `verb form`. */
export const GOVERNED_INTRODUCERS = parseTable(`
  help માં, fail માં, take માં, learn imperfective, take imperfective = to
  teach imperfective, be glad conjunctive, be sorry conjunctive, be surprised conjunctive = to
  want gerund, need gerund, like gerund, try gerund, know gerund = to; be afraid થી = of
  stop થી, prevent થી, stop imperfective, prevent imperfective = from
  avoid થી, see imperfective, hear imperfective, stop infinitive, avoid infinitive =
  leave infinitive, enjoy infinitive, keep infinitive, finish infinitive, quit infinitive =
  consider infinitive, continue infinitive, start infinitive, like infinitive =
  think infinitive = of; know imperfective = how to
  be fond of infinitive, be used to infinitive, get used to infinitive =`);

/** Adjectives before which -થી is "than": મારાથી નાનો. */
export const GRADED_ADJECTIVES = parseWordSet(
  'big small good bad long short high low cheap expensive old new older younger',
);

/** Postpositions that are also adverbs of direction. */
export const DIRECTIONS = parseTable(
  'નીચે = down; ઉપર = up; બહાર = outside; અંદર = inside; સાથે = along; પાછળ = behind; આગળ = forward',
);
