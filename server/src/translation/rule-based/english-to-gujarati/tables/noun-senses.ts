import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';

/** `noun/condition` applies with that modifier or determiner, or where the noun has a
 * `label`, an `ordinal` or a `quantity`, is `plural`, is itself a `modifier`, or names a `side`. */
export const NOUN_SENSES = parseTable(`
  time/quantity, time/how many, time/many, time/first, time/second, time/last, time/several, time/a few = વાર:f
  while = વાર:f; person/plural, people = લોકો:mp; person/quantity = વ્યક્તિ:f; man/plural = પુરુષ:m
  class/label, grade/label, standard/label, standard/ordinal = ધોરણ:n
  number/label, number/phone = નંબર:m
  left = ડાબી બાજુ:f; right/side = જમણી બાજુ:f; way/this, way/same, way/that = રીત:f
  glass/quantity, glass/a = ગ્લાસ:m; cold/a = શરદી:f; foot/quantity = ફૂટ:m
  second/quantity = સેકન્ડ:f
  percent = ટકા:mp; degree/quantity = ડિગ્રી:f; piece/quantity = નંગ:n; point/quantity = પોઇન્ટ:m
  form/this, form/exam, form/application, form/admission, form/your, form/my = ફોર્મ:n
  parent/plural = માતાપિતા:np
  mother/my, mother/your = મમ્મી:f
  glass/plural = ચશ્માં:np; mark/plural = માર્ક્સ:mp; good/plural = માલ:m; pulse/plural = કઠોળ:n
  dish/the = વાસણ:n
  term/plural = શરત:f; force/plural = દળ:n; ruin/plural = ખંડેર:n; mean/plural = સાધન:n
  custom/plural = રિવાજ:m
  floor/ordinal, floor/ground, floor/top, floor/which, floor/upper, floor/next = માળ:m; floor = ફર્શ:f
  health/modifier, health/public, health/mental = આરોગ્ય:n; back/modifier = કમર:f
  state/modifier = રાજ્ય:n
  back/the = પાછળનો ભાગ:m; line/long, line/label = લાઇન:f
  case/court, case/quantity, case/police = કેસ:m
  party/political, party/ruling, party/opposition = પક્ષ:m; power/modifier, power/electric = વીજળી:f
  power/political = સત્તા:f; article/label = કલમ:f
  number/your, number/my, number/his, number/her = નંબર:m
  account/modifier = ખાતું:n; paper/question, paper/exam = પેપર:n; light/the, light/plural = લાઇટ:f
   rest/the = બાકીનો ભાગ:m; fall/the = પતન:n; match/plural = મેચ:f
  test/blood, test/urine, test/medical = ટેસ્ટ:m
  report/blood, report/medical, report/test = રિપોર્ટ:m
  interest/modifier, interest/simple, interest/compound = વ્યાજ:n
  balance/account, balance/bank = બેલેન્સ:n
  change/exact, change/my, change/your = છૂટા પૈસા:mp
  order/ascending, order/descending, order/alphabetical = ક્રમ:m; order/court = આદેશ:m
  branch/tree = ડાળી:f
  term/new, term/next, term/this, term/ordinal = સત્ર:n
  letter/capital, letter/small, letter/big = અક્ષર:m; note/rupee, note/torn = નોટ:f
  play/modifier = રમત:f; emergency/modifier = ઇમરજન્સી:f
  idea/no, idea/any = ખ્યાલ:m
  number/house, number/room, number/seat, number/account, number/mobile, number/bus, number/train = નંબર:m
  grandparent/plural = દાદા-દાદી:np; chill/plural = ઠંડી:f; reminder = રિમાઇન્ડર:n
  food/hostel, food/jain = ભોજન:n
  run/quantity = રન:m; function/annual, function/school = સમારંભ:m; camp/medical, camp/check-up = કેમ્પ:m
  point/charging = પોઇન્ટ:m; point/pencil = અણી:f; point/next, point/main, point/important = મુદ્દો:m
  paper/science, paper/maths, paper/english = પેપર:n; chilli/plural, chili/plural = મરચું:n
  regard/plural = યાદ:f
`);

/** Nouns that precede what they measure, without a genitive: એક કપ ચા. */
export const MEASURE_NOUNS = parseWordSet(`
  cup glass bottle kilo kilogram kg gram g litre liter ml mg plate bowl spoon spoonful teaspoon
  tablespoon
  packet box bag dozen metre meter pair slice drop ton tonne percent bucket`);

/** Nouns whose first sense in WordNet is not the everyday one. An empty class is a thing. */
export const NOUN_CLASS_CORRECTIONS = parseTable(`
  person, man, human, people, police, family, staff, parent, baby, driver, guest, someone, boss, customer, passenger, guide = person
  time, hour, minute, while, weekend = time; animal = animal
  food, water, milk, tea, mango, rice, fruit, egg, fish, onion, potato = food
  cricket, table, bank, school, class, head, side, queue, line, place, bottom, top, front, back =
  khichdi, kadhi, dal, roti, rotla, bhakhri, thepla, puri, paratha, dhokla, khaman, handvo, dosa, idli = food
  samosa, pulao, biryani, undhiyu, dabeli, papad, laddu, jalebi, fafda, shrikhand, lassi, paneer, mukhwas = food
  masala, chutney, farsan, thali, sev, poha, upma, naan, chai, pani puri, pav bhaji = food
  mum, mom, mummy, grandma, granny, madam, sir, couple, kid, adult, infant = person; aarti, garba = event
`);

/** Gujarati nouns that are the same in the plural. */
export const UNMARKED_PLURALS = parseWordSet(`
  બૂટ ચંપલ કઠોળ છોડ ખર્ચ માલ ઝાડ ફૂલ વાસણ ભાવ નામ પતંગ ટુવાલ ફોન કોલ ઘર રૂમ સામાન પગાર ડોલર ડૉલર
  સેન્ડલ સૅન્ડલ ફી
  ખજૂર મગફળી બીજ વેચાણ અભ્યાસ આદર કાજુ ટૅક્સ ચાર્જ પ્રવેશ ટીવી કામ દાંત વાળ પગ હાથ કાન ફોર્મ બિલ રિપોર્ટ ટિકિટ સીટ
  નંબર મેસેજ લાઇટ પેન બોક્સ કાર્ડ લિંક ઓર્ડર ઑર્ડર`);

/** Nouns that become an adjective before another noun: government school → સરકારી શાળા. */
export const RELATIONAL_ADJECTIVES = parseTable(`
  government = સરકારી; head, chief = મુખ્ય; world = વિશ્વ; family = પારિવારિક; military = લશ્કરી
  human = માનવ
  fellow = સાથી; lady, woman = મહિલા; return = વળતું; future = ભાવિ; front = આગળનું; top = ટોચનું
  key = મુખ્ય; public = જાહેર; minimum = લઘુતમ; maximum = મહત્તમ`);

/** Nouns that name a variety of a dish, and take no genitive before it: મસાલા ચા. */
export const DISH_MODIFIERS = parseTable(`
  masala = મસાલા; paneer = પનીર; butter = બટર; cheese = ચીઝ; chocolate = ચોકલેટ; vanilla = વેનિલા
  chicken = ચિકન; veg = વેજ; jeera = જીરા; aloo = આલુ; palak = પાલક`);
