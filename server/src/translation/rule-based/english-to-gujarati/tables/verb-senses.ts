import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';

/**
 * Meanings that depend on the clause, in the lexicon's notation, with `@` before a postposition that
 * the subject takes. A key is `verb/condition`; `listSenseConditions` gives the conditions in order
 * of precedence. A bare verb replaces the lexicon's first meaning.
 */
export const VERB_SENSES = parseTable(`
  be = હોવું:i; be/imperative = રહેવું:i; become/adjective = થઈ જવું:i
  become = બનવું:i
  have = હોવું:d@પાસે; have/food = ખાવું:t; have/milk, have/water, have/juice = પીવું:t
  have/imperative, have/breakfast, have/lunch, have/dinner = લેવું:t
  have/tea, have/coffee, have/drink = પીવું:t
  have/accident, have/operation, have/surgery = થવું:d@નું
  do = કરવું:t
  get = મળવું:d; get/imperative, get/indirectObject = લાવવું:t
  get/nonFinite, get/desire, get/obligation, get/advice = મેળવવું:t
  get/adjective = થઈ જવું:i; get/intransitive = પહોંચવું:i; get/resultative = કરવું:t
  get/fever, get/call, get/message = આવવું:d
  go/adjective = થઈ જવું:i; turn/adjective = થઈ જવું:i; grow/adjective, fall/adjective = થવું:i
  fall/ill, fall/sick = પડવું:i
  look/adjective, seem, appear/adjective, sound, taste/adjective, look/+like, seem/clause, appear/clause = લાગવું:i
  look like = લાગવું:i; feel = લાગવું:d; feel/transitive = અનુભવવું:t; feel/pain = થવું:d
  look/+for, search/+for = શોધવું:t
  stay/adjective, remain, keep/adjective = રહેવું:i
  keep/gerund, keep on, continue/gerund, continue/infinitive = ચાલુ રાખવું:t
  know = ખબર હોવી:d; know/person, know/name = ઓળખવું:t
  know/language, know/howTo, know/answer = આવડવું:d
  know/passive = ઓળખવું:t; know/nonFinite, know/desire, know/advice = જાણવું:t
  think/clause = લાગવું:d; think/passive = માનવું:t; believe/clause = માનવું:t
  hope/clause = આશા હોવી:d
  remember = યાદ હોવું:d
  remember/imperative, remember/nonFinite, remember/advice, remember/future = યાદ રાખવું:t
  understand = સમજાવું:d
  understand/nonFinite, understand/imperative, understand/ability, understand/person = સમજવું:t
  mean = અર્થ થવો:i; mean/clause = અર્થ એ હોવો:i; cost = કિંમત હોવી:i; cost/future = ખર્ચ થવો:i
  weigh = વજન હોવું:i@નું
  want = જોઈવું:d; need = જોઈવું:d
  need/help, need/rest, need/person, need/past, require = જરૂર હોવી:d+ની
  want/infinitive, wish/infinitive = માગવું:t; want/clause = ઇચ્છવું:t; like/food = ભાવવું:d
  love = ખૂબ ગમવું:d; love/person = પ્રેમ કરવો:t+ને
  like/desire, prefer = પસંદ કરવું:t; enjoy/intransitive, enjoy/gerund = મજા આવવી:d
  mind = વાંધો હોવો:d
  call/person, call/intransitive, call back = ફોન કરવો:t+ને
  call/resultative, call/passive = કહેવું:t+ને
  call/doctor, call/police, call/ambulance, call/taxi, call/rickshaw = બોલાવવું:t
  call/number = ફોન કરવો:t+પર
  ask/+for = માગવું:t; ask/infinitive = કહેવું:t; tell/infinitive = કહેવું:t; inform = જણાવવું:t
  add/clause = ઉમેરવું:t
  report/clause, state, note/clause = જણાવવું:t; find/clause = જાણવા મળવું:d
  show/clause = બતાવવું:t
  find = મળવું:d
  find/imperative, find/nonFinite, find/desire, find/obligation, find/advice, find/need = શોધવું:t
  find/resultative = લાગવું:d; find/passive = મળી આવવું:i; see/doctor, see/dentist = મળવું:i+ને
  see/ability, see/passive = દેખાવું:d; hear/ability = સંભળાવું:d; afford = પોસાવું:d
  take/time = લાગવું:d; take/photo, take/picture, take/photograph = પાડવું:t
  take/exam, take/test = આપવું:t
  take/+to, take/person = લઈ જવું:i; take/bus, take/train = પકડવું:t
  take/turn, take/left, take/right = લેવું:t
  make/resultative, make/mistake, make/call, make/noise, make/payment, make/effort, make/change, make/event = કરવું:t
  make/decision = લેવું:t; make/copy = કાઢવું:t; make/money = કમાવું:i
  make/infinitive = મજબૂર કરવું:t
  let = દેવું:t; allow/infinitive, permit/infinitive = મંજૂરી આપવી:t+ને; allow/passive = મંજૂરી હોવી:i
  leave/intransitive = નીકળવું:i; leave/subject:vehicle, depart = ઊપડવું:i
  leave/building, leave/home = નીકળવું:i+થી
  leave/object+in, leave/object+on, leave/object+at, leave/object+with, leave/bag, leave/luggage, leave/message, leave/resultative = મૂકવું:t
  leave/passive = બાકી હોવું:i
  work/subject:thing = ચાલવું:i; run/subject:thing, run/subject:vehicle = ચાલવું:i
  move/intransitive = ખસવું:i; move/+to = રહેવા જવું:i
  stop/gerund, stop/medicine, stop/work = બંધ કરવું:t; stop/subject:vehicle = ઊભું રહેવું:i
  stop/vehicle = ઊભું રાખવું:t
  stop/subject:rain = બંધ થવું:i; stop/imperative = રોકવું:t
  start/gerund, start/infinitive, begin/gerund, begin/infinitive = શરૂ કરવું:t
  play/music, play/song, play/guitar, play/piano, play/flute, play/drum, play/tabla = વગાડવું:t
  play/role, play/part = ભજવવું:t
  miss/vehicle, miss/class, miss/chance = ચૂકી જવું:i; miss/person, miss/home = યાદ આવવી:d+ની
  lose/match, lose/game, lose/election, lose/intransitive = હારી જવું:i; lose/thing = ખોઈ નાખવું:t
  lose/weight = ઘટાડવું:t
  hurt/intransitive, ache, pain = દુખવું:i; pay/bill, pay/fee, pay/tax, pay/fine = ભરવું:t
  pay/intransitive = પૈસા ચૂકવવા:t; pay/attention = આપવું:t
  try/thing, try/food = અજમાવવું:t; live/life = જીવવું:i; stay/+at, stay/+for = રોકાવું:i
  speak/+to, speak/+with = વાત કરવી:t
  put/food, put/substance, add/food, add/substance = નાખવું:t; apply/transitive = લગાવવું:t
  apply/+for = અરજી કરવી:t
  catch/cold, catch/fever = થવું:d; wear = પહેરવું:t; drive = ચલાવવું:t
  drive/intransitive = ગાડી ચલાવવી:t; ride = ચલાવવું:t
  drop/person = ઉતારવું:t; hold/meeting, hold/election, hold/conference, hold/ceremony = યોજવું:t
  hold/breath = રોકવું:t; pass/exam = પાસ કરવું:t; pass/food = આપવું:t
  answer/transitive = જવાબ આપવો:t+નો; visit = મુલાકાત લેવી:t+ની; visit/person = મળવા જવું:i+ને
  bear/passive = જન્મ થવો:i; locate/passive, situate/passive = આવેલું હોવું:i
  kill/passive = માર્યું જવું:i; injure/passive = ઘાયલ થવું:i
  rain = વરસાદ પડવો:i; snow = બરફ પડવો:i; belong = હોવું:i; contain = હોવું:d@માં
  include = સમાવેશ થવો:d+નો@માં; include/passive = સામેલ હોવું:i
  cause = કારણ બનવું:i+નું; manage/infinitive = સફળ રહેવું:i; fail/infinitive = નિષ્ફળ જવું:i
  fail/exam = નાપાસ થવું:i+માં
  help = મદદ કરવી:t+ને; thank = આભાર માનવો:t+નો; order/food = મંગાવવું:t
  charge/phone, charge/battery = ચાર્જ કરવું:t
  leave/job, leave/group, leave/school, leave/country = છોડવું:t
  lie/+on, lie/+in, lie/+down = પડ્યું રહેવું:i; lie/subject:thing = આવેલું હોવું:i
  carry/thing, carry/food, carry/substance = લઈ જવું:i; hold/passive = યોજવું:t
  stick/passive = ફસાવું:i; consider/resultative, regard = માનવું:t
  consider/passive = માનવું:t; name/passive, name/resultative = નામ આપવું:t+ને
  follow/thing, follow/rule, follow/instruction = પાલન કરવું:t+નું
  treat/person, treat/passive = સારવાર કરવી:t+ની; save/file, save/number = સેવ કરવું:t
  spend/time = વિતાવવું:t; share = શેર કરવું:t; share/food = વહેંચવું:t
  remove/shoe, remove/clothes, remove/footwear = ઉતારવું:t; remove = કાઢવું:t
  withdraw/money, withdraw/cash, withdraw/rupee = ઉપાડવું:t
  serve/+as, serve/+in, serve/intransitive = સેવા આપવી:t
  raise/price, raise/rent, raise/salary, increase/transitive = વધારવું:t; raise/child = ઉછેરવું:t
  lead/+to = દોરી જવું:i; lead/transitive = નેતૃત્વ કરવું:t+નું; draw/attention = ખેંચવું:t
  pass/law, pass/bill = પસાર કરવું:t; pass/subject:person = પાસ થવું:i
  release/statement, release/report, release/film, release/album = બહાર પાડવું:t
  charge/passive, charge/+with = આરોપ મૂકવો:t+પર; charge/rupee, charge/fee = લેવું:t
  introduce/thing, introduce/passive = રજૂ કરવું:t; admit/passive = દાખલ કરવું:t
  learn/clause = જાણવા મળવું:d; announce/transitive = જાહેરાત કરવી:t+ની
  seek/infinitive, try/infinitive, attempt = પ્રયાસ કરવો:t+નો; refuse/infinitive = ના પાડવી:t
  plan/infinitive = યોજના બનાવવી:t; fix/date, fix/time = નક્કી કરવું:t
  cover/passive, cover/cost, cover/expense, cover/area = આવરી લેવું:t; set/alarm = મૂકવું:t
  miss/intransitive = ખૂટવું:i; die/subject:person = મૃત્યુ પામવું:i
  feel like = મન થવું:d; turn out = નીકળવું:i; make/sure = ખાતરી કરવી:t; wash/dish = ધોવું:t
  break/intransitive = તૂટી જવું:i; run/transitive = ચલાવવું:t
  close/intransitive = બંધ થવું:i; open/subject:thing = ખૂલવું:i
  finish/subject:thing = પૂરું થવું:i; grow/transitive = ઉગાડવું:t; use/passive = ઉપયોગ કરવો:t+નો
  return/transitive = પરત કરવું:t; keep/intransitive = રહેવું:i; study/transitive = અભ્યાસ કરવો:t+નો
  face/transitive = સામનો કરવો:t+નો
  have/dream = આવવું:d; have/fun = આવવું:d; prohibit/passive, forbid/passive = મનાઈ હોવી:i
  ban/passive = પ્રતિબંધ હોવો:i@પર
  stop/intransitive = રોકાવું:i; change/intransitive = બદલાવું:i; receive/passive = મળવું:i
  admit/person = દાખલ કરવું:t
  transfer/person = બદલી કરવી:t+ની; walk = ચાલવું:i; agree/+with = સંમત હોવું:i
  spend/intransitive = ખર્ચ કરવો:t; work/subject:person = કામ કરવું:t
  collect/thing = લેવું:t; teach/intransitive = ભણાવવું:t; burn/passive = બળી જવું:i
  move/subject:thing = ખસવું:i; cover/kilometre = કાપવું:t; require/passive = જરૂરી હોવું:i
  deduct/passive = કપાવું:i; sell/passive = વેચાવું:i
  apply/subject:thing = લાગુ પડવું:i; fail/+in = નાપાસ થવું:i
  turn down/volume, turn down/music, turn down/fan, turn down/gas = ધીમું કરવું:t
  teach/howTo = શીખવવું:t; teach/person = ભણાવવું:t; like/resultative = લાગવું:d
  go on/subject:thing = ચાલવું:i; charge/intransitive = પૈસા લેવા:t
  agree with = સંમત હોવું:i+સાથે; serve/passive = પીરસવું:t; go up/subject:thing = વધવું:i
  go down/subject:thing = ઘટવું:i; ride/animal = સવારી કરવી:t+પર; pass/urine = કરવું:t
  revise/intransitive = પુનરાવર્તન કરવું:t
  wait = રાહ જોવી:t+ની; rise/subject:sun, rise/subject:moon = ઊગવું:i; set/subject:sun = આથમવું:i
  charge/subject:thing = ચાર્જ થવું:i; mean/infinitive = ઇરાદો હોવો:i; turn/intransitive = વળવું:i
  pick up/person = લેવા આવવું:i+ને; pick up/phone = ઉપાડવું:t; shift/intransitive = રહેવા જવું:i
  know/way = ખબર હોવી:d+ની
  weigh/imperative, weigh/nonFinite = વજન કરવું:t+નું; make/profit, make/progress = કરવું:t
  meet/target, meet/deadline, meet/need = પૂરું કરવું:t; remind/+of = યાદ અપાવવી:t+ની
  divide/+by = ભાગવું:t; sit/exam = આપવું:t; go off/subject:power = જતું રહેવું:i
  get/condition, get/heatstroke, get/heartburn, get/headache, get/rash, get/infection = થવું:d
  get/haircut, get/test, get/checkup, get/x-ray = કરાવવું:t
  have/heart attack, have/attack, have/fit, have/seizure, have/stroke = આવવું:d; have/puncture = પડવું:d
  have/treatment = ચાલવું:d@નું; have/bath = કરવું:t; have/nap = લેવું:t
  have/buttermilk, have/soup, have/lassi = પીવું:t
  take/courage, take/patience, take/practice, take/skill, take/effort = જોઈવું:d@માટે
  take/rickshaw, take/taxi, take/cab, take/auto = કરવું:t; take/pride = અનુભવવું:t
  make/complaint, make/request, make/booking, make/reservation, make/appointment, make/arrangement = કરવું:t
  make/offer, make/claim, make/announcement, make/donation, make/comment, make/suggestion = કરવું:t
  make/promise, make/speech = આપવું:t; make/difference = પડવું:d@થી; make/fist = વાળવું:t
  steal/passive = ચોરાઈ જવું:i; lose/passive = ખોવાઈ જવું:i; swell/passive = સૂજી જવું:i
  leave behind/passive = પાછળ રહી જવું:i; block/passive = બંધ થઈ જવું:i; confirm/passive = કન્ફર્મ થવું:i
  hide/intransitive = સંતાવું:i; bend/intransitive = વાંકું વળવું:i; gather/intransitive = ભેગું થવું:i
  start/subject:thing, begin/subject:thing = શરૂ થવું:i; grow/subject:food = ઊગવું:i
  die/subject:battery, die/subject:phone = બંધ થઈ જવું:i; fall/subject:hair = ખરવું:i
  come down/subject:fever, come down/subject:swelling = ઊતરવું:i; come down/subject:price = ઘટવું:i
  come out/subject:stain, come off/subject:thing = નીકળી જવું:i; break up/subject:voice = કપાવું:i
  go up/subject:price, go up/subject:rent, go up/subject:fee = વધવું:i; move/subject:vehicle = ચાલવું:i
  walk/+to = ચાલીને જવું:i; get down = ઊતરવું:i
  see/specialist, see/surgeon, see/lawyer = મળવું:i+ને; call/+to = બોલાવવું:t
  revise/chapter, revise/lesson, revise/syllabus = પુનરાવર્તન કરવું:t+નું; repeat/mistake = ફરી કરવું:t
  share/property, share/money, share/cost, share/work = વહેંચવું:t; release/water = છોડવું:t
  put/object+on = મૂકવું:t; put on/drama, put on/play = ભજવવું:t; put on/weight = વધવું:d@નું
  turn down/ac, turn down/tv, turn down/flame, turn down/radio = ધીમું કરવું:t
  roll out/food, roll/food = વણવું:t; strain/food = ગાળવું:t; paint/picture = દોરવું:t
  teach/infinitive = શીખવવું:t; offer/coconut, offer/flower = ચડાવવું:t
  face/east, face/west, face/north, face/south, face/sea, face/road = હોવું:i+તરફ
   give/push = મારવું:t
  lose/way = ભૂલી જવું:i; lose/kilo, lose/kg = ઘટાડવું:t; lower/price, lower/rent, lower/fee = ઘટાડવું:t
  work/subject:medicine, work/subject:tablet = અસર કરવી:t; call/porter, call/waiter = બોલાવવું:t
  withdraw/fund, withdraw/provident fund, withdraw/amount = ઉપાડવું:t; put/+out of = કાઢવું:t
  feel/subject:body, feel/subject:thing = લાગવું:i
  put/+in fridge, put/+in lunch box, put/+in box, put/+in bag, put/+in cupboard, put/object+outside = મૂકવું:t
  leave/object+at home, leave/+in taxi, leave/+in rickshaw, leave/+in bus, leave/+on bus, leave/+on train = ભૂલી જવું:i
  leave/object+here, leave/object+there, leave/object+outside = મૂકવું:t; leave/object+overnight = રહેવા દેવું:t
  make/loss = કરવું:t; run into/person = મળી જવું:i+ને; bounce/subject:cheque = બાઉન્સ થવું:i
  cover/head, cover/mouth, cover/face, cover/food, cover/body = ઢાંકવું:t; cover/treatment, cover/damage = આવરી લેવું:t
  press/button, press/intransitive, press/key = દબાવવું:t; push/door, push/car = ધક્કો મારવો:t+ને
  catch/vehicle, catch/thief, catch/ball, catch/fish = પકડવું:t; raise/hand = ઊંચું કરવું:t
  draw/circle, draw/line, draw/picture, draw/map, draw/diagram = દોરવું:t; stick/photo, stick/poster, stick/stamp = ચોંટાડવું:t
  break/glass, break/window, break/rule, break/lock = તોડવું:t; run/subject:person, run/subject:animal = દોડવું:i
  rise/subject:price, rise/subject:temperature, rise/subject:level = વધવું:i; drop/subject:weight, drop/subject:price, drop/subject:temperature = ઘટવું:i
  fix/engagement, fix/wedding, fix/price, fix/meeting = નક્કી કરવું:t; fit/+in = સમાવું:i
  hold/hand, hold/bag, hold/railing = પકડવું:t; hit/person, hit/ball = મારવું:t
  move/person, move/thing, move/vehicle = ખસેડવું:t; stop/subject:bleeding, stop/subject:production = બંધ થવું:i
  run/fever, run/temperature = હોવું:d; delay/passive = મોડું પડવું:i
  check out/intransitive = ચેકઆઉટ કરવું:t; go out/subject:light, go out/subject:power = જતું રહેવું:i
  move/passive = ખસેડવું:t; get back/+to me, get back/+to you, get back/+to us = જવાબ આપવો:t
`);

/** How a verb joins its non-finite complement, where that is not the genitive: જવા દો, કરવામાં મદદ. */
export const COMPLEMENT_ENDINGS = parseTable(`
  let, ask, tell, go, come, request, make, force, invite, encourage, urge, persuade, want = bare
  like, love, hate, prefer = direct; help, manage, fail, enjoy, mind = માં
  learn, see, hear, watch, find, teach, know, take = while
  agree, be, offer, use, seek, wait, enable = માટે
`);

/** Verbs that take the nominative in the perfective, although they have an object. */
export const NON_ERGATIVE_VERBS = parseWordSet(`
  લાવવું બોલવું ભૂલવું સમજવું શીખવું જમવું મળવું ભણવું રમવું જવું આવવું પામવું શકવું ચૂકવું લડવું હારવું કમાવું ચઢવું
  અડકવું અડવું કરડવું બનવું થવું રહેવું લાગવું`);
