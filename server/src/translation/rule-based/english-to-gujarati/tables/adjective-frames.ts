import { parseTable } from '../../parse-table';

/** Adjectives that govern a preposition, with its postposition. */
export const ADJECTIVE_PREPOSITIONS = parseTable(`
  afraid of, scared of, tired of, full of, free of, free from, different from, far from, happy with = થી
  satisfied with, pleased with, familiar with, aware of, safe from, covered with, filled with, allergic to = થી
  angry with, angry at, proud of, dependent on = પર
  good at, bad at, weak in, busy with, rich in, interested in = માં
  good for, bad for, ready for, famous for, known for, responsible for, suitable for, late for, capable of = માટે
  worried about, sure about, sure of, excited about = વિશે; similar to = જેવું; equal to = જેટલું
  married to, related to, connected to, busy at = સાથે; close to = થી
  sorry for, sorry about, grateful for = બદલ
  kind to, rude to, nice to = સાથે; harmful to, important to, useful to, open to, available to = માટે
  worth/gerund worth = bare; busy/gerund busy = માં
  nervous about, curious about = વિશે; inclusive of = સહિત
  fit for, safe for = માટે
`);

/** "Be" with one of these is the perfect of a verb: I am hungry → મને ભૂખ લાગી છે. */
export const RESULT_ADJECTIVES = parseTable(`
  hungry = ભૂખ લાગવી:d; thirsty = તરસ લાગવી:d; tired = થાકી જવું:i
  late/person, late/dummy = મોડું થઈ જવું:d
  lost = ખોવાઈ જવું:i; lost/person = ભૂલું પડવું:i; broken = તૂટી જવું:i
  over, finished = પૂરું થઈ જવું:i
  done = થઈ જવું:i; stuck = ફસાઈ જવું:i; bored = કંટાળી જવું:i; swollen = સૂજી જવું:i
  gone = જતું રહેવું:i
  hurt, injured = ઘાયલ થવું:i; dead = મરી જવું:i; asleep = ઊંઘી જવું:i
  located, situated = આવેલું હોવું:i
  separated = છૂટું પડી જવું:i; numb = બહેર મારી જવું:i; drenched, soaked = પલળી જવું:i
`);

/** "Be" or "feel" with one of these is a verb in the same tense: I am afraid → મને ડર લાગે છે. */
export const STATE_ADJECTIVES = parseTable(`
  afraid, scared, frightened = ડર લાગવો:d+નો; cold/person = ઠંડી લાગવી:d; hot/person = ગરમી લાગવી:d
  sleepy = ઊંઘ આવવી:d; dizzy = ચક્કર આવવાં:d; proud = ગર્વ હોવો:d+પર; sure/person = ખાતરી હોવી:d+ની
  interested = રસ હોવો:d+માં; allergic = એલર્જી હોવી:d+ની; worried = ચિંતા હોવી:d+ની
  ashamed = શરમ આવવી:d
  surprised = નવાઈ લાગવી:d; glad = આનંદ હોવો:d; aware = ખબર હોવી:d+ની; fond = શોખ હોવો:d+નો
  weak/feel = નબળાઈ લાગવી:d; tired/feel = થાક લાગવો:d; hungry/feel = ભૂખ લાગવી:d
  thirsty/feel = તરસ લાગવી:d
  better/feel, good/feel, well/feel = સારું લાગવું:d; nauseous, sick/feel = ઊબકા આવવા:d
  born = જન્મ થવો:i; prohibited, forbidden = મનાઈ હોવી:i; allowed, permitted = છૂટ હોવી:i
  banned = પ્રતિબંધ હોવો:i@પર; welcome/person = સ્વાગત હોવું:i@નું
  used to/gerund = ટેવ હોવી:d+ની
  crowded = ભીડ હોવી:d@માં; itchy = ખંજવાળ આવવી:d@માં
  afraid/imperative, scared/imperative = ડરવું:i+થી; worried/imperative = ચિંતા કરવી:t+ની
  late/imperative = મોડું કરવું:t
  anxious = ચિંતા થવી:d; breathless = શ્વાસ ચડવો:d; bad/feel = ખરાબ લાગવું:d; sore = દુખવું:i
  nervous = ગભરામણ થવી:d
  dead/phone, dead/battery = બંધ હોવું:i
  short/+of = અછત હોવી:d+ની
`);

/** "It is" with one of these is about the weather or the time: it is hot → ગરમી છે. */
export const AMBIENT_ADJECTIVES = parseTable(`
  hot, warm = ગરમી હોવી:i; cold, chilly = ઠંડી હોવી:i; dark = અંધારું હોવું:i; sunny = તડકો હોવો:i
  windy = પવન હોવો:i;  crowded = ભીડ હોવી:i; humid = બફારો હોવો:i
`);

/** `adjective/noun` applies with that noun or noun class, and `adjective/predicate` after "be". */
export const ADJECTIVE_SENSES = parseTable(`
  old/person = વૃદ્ધ; old/friend = જૂનું; older, elder = મોટું; low/comparative = નીચું
  high/comparative = વધારે; early/comparative = અગાઉનું; great/comparative = વધુ
  young/comparative = નાનું; old/comparative = મોટું
  free/predicate/person = નવરું; free/seat, free/room, free/table = ખાલી; free/country = આઝાદ
  right/predicate, right/answer, right/way, right/time = સાચું; right/body, right/side = જમણું
  left = ડાબું; left/predicate = બાકી; fine/predicate = ઠીક; fine/predicate/person = મજામાં
  well = સાજું; ok, okay = બરાબર
  next/time = આવતું; next = આગલું; last/time = ગયું; last = છેલ્લું; same = એ જ; own = પોતાનું
  other = બીજું
  only = એકમાત્ર; all = બધું; both = બંને; whole, entire = આખું; hard/predicate, hard/question = અઘરું
  high/price, high/fever, high/pressure, high/predicate = વધારે
  low/price, low/predicate, low/income = ઓછું
  light/predicate, light/food = હલકું; short/person = નીચું; late/predicate = મોડું; sorry = દિલગીર
  strong/food = કડક; heavy/rain, heavy/traffic = ભારે; best = શ્રેષ્ઠ; worst = સૌથી ખરાબ
  nearest = સૌથી નજીકનું
  how/person = કેમ; how/thing = કેવું; such = આવું; more = વધુ; due/predicate = બાકી
  open/predicate = ખુલ્લું; close/predicate = નજીક; far = દૂર
  worth/gerund = જેવું; busy/gerund = વ્યસ્ત; off/predicate = બંધ; on/predicate = ચાલુ
  dark/cloud = કાળું; dark/predicate = ઘેરું
  dark/colour, dark/color = ઘેરું
  well/predicate/person = મજામાં
  mobile = મોબાઇલ; clear/body = સાફ; fit/predicate = યોગ્ય; fit/predicate/person = તંદુરસ્ત; next/room = બાજુનું
  hot/chutney, hot/chilli, hot/chilli powder, hot/pickle, hot/sauce = તીખું; practical/exam = પ્રાયોગિક
  full/predicate/person = ધરાયેલું; great/fun = ખૂબ; low/flame, low/heat = ધીમું; rough/sea = તોફાની
  hard/predicate/food = કઠણ; slow/business = મંદ; strong/tea, strong/coffee = કડક
  sharp/turn = તીવ્ર; light/colour, light/color = આછું; down/server, down/network, down/system = બંધ; out/power = બંધ
  positive/test, positive/report, positive/predicate = પૉઝિટિવ
  negative/test, negative/report, negative/predicate = નેગેટિવ
  upset/stomach = ખરાબ; off/predicate/person = રજા પર
`);
