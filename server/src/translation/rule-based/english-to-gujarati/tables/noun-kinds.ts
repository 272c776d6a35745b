import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet, parseTable } from '../../parse-table';

export const MONTHS = parseWordSet(
  'january february march april may june july august september october november december',
);
export const WEEKDAYS = parseWordSet('monday tuesday wednesday thursday friday saturday sunday');
export const DAY_PARTS = parseWordSet('morning afternoon evening night noon midnight dawn');
export const TIME_UNITS = parseWordSet(
  'second minute hour day week month year decade century while time moment fortnight',
);
export const OTHER_TIME_NOUNS = parseWordSet(
  'weekend summer winter monsoon season end beginning age',
);

/** Modifiers that make a noun of time an adverbial: "next week". */
export const TIME_MODIFIERS = parseTable(`
  next, coming = આવતું; last = ગયું; every, each = દર; this = આ; that = તે; all, whole = આખું`);

export const VEHICLES = parsePhraseSet(`
  bus, train, car, taxi, rickshaw, auto, auto-rickshaw, plane, flight, metro, boat, ferry, ship, cab,
  air`);

export const INSTRUMENTS = parsePhraseSet(`
  knife, pen, pencil, soap, water, hand, spoon, card, cash, key, cloth, towel, brush, scissors,
  cheque,
  credit card, debit card, hammer, stick, post, email, phone, mistake, care, finger, rope, upi,
  bicycle, cycle, scooter, bike, motorcycle, courier`);

/** Places that take the locative -ે as a goal: ઘરે, શાળાએ. */
export const LOCATIVE_DESTINATIONS = parsePhraseSet(`
  home, house, school, office, station, temple, place, railway station, work, shop, village,
  address`);

export const BUILDINGS = parsePhraseSet(`
  hospital, hotel, bank, market, restaurant, library, college, university, clinic, room, kitchen,
  park,
  museum, mall, store, class, party, meeting, wedding, garden, pharmacy, building, cinema, gym, city`);

export const SIDES = parseWordSet('left right side');
export const RATES = parseWordSet('rate speed price cost level corner');

/** Those whom one has, rather than owns: મારે બે ભાઈ છે. */
export const RELATIVES = parseWordSet(`
  brother sister son daughter child kid baby wife husband friend uncle aunt cousin grandchild
  sibling`);

/** Conditions that one has in the dative: મને તાવ છે. */
export const CONDITIONS = parsePhraseSet(`
  fever, cold, cough, pain, headache, stomach ache, stomachache, toothache, backache, ache, diabetes,
  asthma,
  allergy, cancer, infection, flu, malaria, diarrhoea, diarrhea, disease, illness, blood pressure,
  rash,
  high blood pressure, sore throat, problem, trouble, difficulty, doubt, interest, idea, hope, faith,
  habit,
  experience, objection, swelling, injury, constipation, acidity, dengue, symptom, confidence, right,
  loose motion, loose motions, feeling, sensation, chill, cramp, runny nose, blocked nose, upset stomach`);

/** Engagements that one has in the genitive: મારી પરીક્ષા છે. */
export const ENGAGEMENTS = parsePhraseSet(`
  exam, examination, test, meeting, appointment, class, interview, reservation, booking, flight,
  holiday,
  birthday, question, complaint, request, account, match, lecture, day off, shop, branch, half day, halt, party,
  relationship`);

/** Elders and professionals, of whom one speaks in the plural. */
export const HONORIFIC_NOUNS = parseWordSet(`
  father dad daddy papa grandfather grandpa grandmother grandma uncle doctor teacher husband
  minister president principal manager boss father-in-law mother-in-law`);

/** Units and titles that are written in short. */
export const ABBREVIATIONS = parseTable(`
  mr = શ્રી; mrs = શ્રીમતી; ms, miss = કુ.; dr = ડૉ.; prof = પ્રો.; st = સેન્ટ; jr = જુનિયર
  etc = વગેરે
  km = કિમી; kg = કિલો; g, gm = ગ્રામ; mg = મિલિગ્રામ; ml = મિલી; cm = સેમી; mm = મિમી; m = મીટર
  ft = ફૂટ
  mi = માઇલ; sq = ચોરસ; mph = માઇલ પ્રતિ કલાક; kph, km/h, kmph = કિમી પ્રતિ કલાક; min, mins = મિનિટ
  hr, hrs = કલાક; lb, lbs = પાઉન્ડ
`);

export const TITLES = parseWordSet('mr mrs ms dr prof');

/** The noun for a currency sign before an amount. */
export const CURRENCIES = parseTable(
  '₹, rs, inr = rupee; $, us$, usd = dollar; £ = pound; € = euro',
);

export const LANGUAGES = parseWordSet('english gujarati hindi marathi sanskrit french language');

/** Things that English writes "on" and Gujarati writes "in". */
export const RECORDS = parseWordSet(
  'list map menu form agenda certificate marksheet bill team farm',
);

/** Places that Gujarati is "on" where English is "at" or goes "to". */
export const OPEN_PLACES = parsePhraseSet(`
  airport, platform, site, terrace, roof, counter, stop, bus stop, bus stand, beach, border, website, stage`);
/** The last word of a name that denotes a place: Manek Chowk. */
export const PLACE_NAME_HEADS = parseWordSet(`
  chowk road street garden park forest darwaja gate nagar ashram hospital market bazaar station lake
  temple mandir fort palace beach bridge circle mall society hotel school college museum`);

/** What one "has" by doing or undergoing it, not by owning it. */
export const EVENT_OBJECTS = parsePhraseSet(`
  breakfast, lunch, dinner, accident, operation, surgery, dream, fun, heart attack, attack, fit, seizure,
  stroke, puncture, treatment, bath, nap`);
