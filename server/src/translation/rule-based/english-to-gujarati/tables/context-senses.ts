import { parseTable } from '../../parse-table';

/** `noun: cue words = meaning` applies where the sentence has one of the cue words. The first match wins. */
const ROWS = parseTable(`
  date: before after until expiry = તારીખ:f
  date: eat tamarind almond cashew chutney kilo sweet raisin = ખજૂર:f
  match: candle stove matchbox lamp box = દીવાસળી:f
  match: cricket football win lose watch team play final = મેચ:f
  gum: bleed tooth brush swell swollen dentist = પેઢું:n
  sugar: blood level test report fasting check diabetes = શુગર:f
  stone: kidney surgery operation bladder sonography = પથરી:f
  sun: sit stand work dry put keep walk leave stay = તડકો:m
  cotton: pure shirt saree sari cloth wear dress kurta silk = સુતરાઉ કાપડ:n
  border: saree sari dupatta shawl = કિનારી:f
  table: multiplication recite memorise memorize = ઘડિયો:m
  commerce: science arts stream college student study = કૉમર્સ:n
  society: flat gate secretary maintenance parking hawker resident watchman = સોસાયટી:f
  size: shirt shoe kurta dress exchange fit wear small large big try = સાઇઝ:f
  location: send share live = લોકેશન:n
  group: add whatsapp admin chat message remove = ગ્રૂપ:n
  margin: win lose victory defeat = અંતર:n
  goal: ball kick score football = ગોલ:m
  marble: play game = લખોટી:f
  fan: switch turn ceiling speed room work repair off on = પંખો:m
  light: switch turn bulb off on = લાઇટ:f
  tap: water leak drip close open turn repair = નળ:m
  tank: water fill petrol full empty clean = ટાંકી:f
  coach: train engine seat berth platform = ડબ્બો:m
  coach: team player cricket practice = કોચ:m
  turn: left right road sharp = વળાંક:m
  turn: wait my your whose our = વારો:m
  sheet: bed pillow blanket wash dirty change = ચાદર:f
  deposit: hotel rent landlord refund return room pay = ડિપોઝિટ:f
  account: bank money open transfer balance savings deposit rupee = ખાતું:n
  account: password login email app = એકાઉન્ટ:n
  balance: account bank phone recharge check = બેલેન્સ:n
  interest: loan bank rate deposit pay percent = વ્યાજ:n
  change: rupee note coin tender keep pay = છૂટા પૈસા:mp
  note: rupee cash fake torn = નોટ:f
  charge: extra delivery pay rupee service parking = ચાર્જ:m
  counter: ticket pay go queue number bill ask = કાઉન્ટર:n
  form: fill sign submit = ફોર્મ:n
  application: submit write reject approve leave job send fill = અરજી:f
  admission: school college class fee student course = પ્રવેશ:m
  subject: teach favourite favorite study exam school teacher mark = વિષય:m
  board: write teacher chalk exam = બોર્ડ:n
  course: college study fee computer join = કોર્સ:m
  court: judge lawyer case hearing = અદાલત:f
  letter: write send post receive read sign = પત્ર:m
  word: meaning mean spell write say pronounce = શબ્દ:m
  sentence: write read translate word meaning = વાક્ય:n
  line: stand wait queue long = લાઇન:f
  line: draw straight = લીટી:f
  head: hurt ache pain hit cover injury oil = માથું:n
  chest: pain hurt ache tight burn = છાતી:f
  heart: beat patient doctor disease problem = હૃદય:n
  face: wash swell cream cover smile = ચહેરો:m
  body: ache pain hot weak whole = શરીર:n
  nail: cut finger toe bite = નખ:m
  nail: wall hammer tyre wood rusty = ખીલી:f
  ring: gold silver finger wear diamond wedding = વીંટી:f
  plant: water grow pot garden leaf = છોડ:m
  field: farmer crop plough sow wheat cotton tractor = ખેતર:n
  ground: play cricket school match = મેદાન:n
  flat: rent buy live floor bedroom = ફ્લેટ:m
  party: election vote power leader minister government = પક્ષ:m
  party: birthday invite come go tonight dance cake = પાર્ટી:f
  trip: go plan school day enjoy = પ્રવાસ:m
  rest: take need get doctor = આરામ:m
  paper: write pen print sheet bag = કાગળ:m
  glass: break broken window = કાચ:m
  hall: book wedding exam = હોલ:m
  stock: shop new arrive warehouse = સ્ટોક:m
  power: off cut outage electricity out = વીજળી:f
  power: glasses lens spectacles = નંબર:m
  period: irregular pregnant cramp bleed = માસિક:n
  period: class school teacher sport maths = તાસ:m
  iron: deficiency tablet blood = આયર્ન:n
  iron: magnet rust steel rod = લોખંડ:n
  iron: clothes shirt hot = ઇસ્ત્રી:f
  case: doctor dengue malaria patient fee lawyer court police = કેસ:m
  area: triangle circle rectangle square = ક્ષેત્રફળ:n
  area: live city village our residential = વિસ્તાર:m
  stage: speak sing dance perform = મંચ:m
  scale: weigh weight kilo = ત્રાજવું:n
  volume: tv music radio sound loud = અવાજ:m
  column: table row sheet = કૉલમ:f
  quotation: company price supplier = ભાવપત્રક:n
  sum: solve maths understand = દાખલો:m
  bench: class sit school front = બેન્ચ:f
  cover: book notebook pillow phone seat = કવર:n
  stamp: form sign office certificate = સિક્કો:m
  spot: skin red face itch = ડાઘ:m
  notice: board give job issue = નોટિસ:f
  note: class lecture meeting write exam = નોંધ:f
  piece: cut small = ટુકડો:m
  capital: city state country india gujarat = રાજધાની:f
  register: write sign name = રજિસ્ટર:n
  entry: ticket free gate staff = પ્રવેશ:m
  figure: match total sales report = આંકડો:m
  cream: apply skin face rash wound itch = ક્રીમ:f
  test: blood urine doctor lab fasting hospital = ટેસ્ટ:m
  food: tablet medicine capsule dose = ભોજન:n
  stick: walk = લાકડી:f
  play: rehearse theatre watch stage act = નાટક:n
`);

const CONTEXT_SENSES = new Map<string, { cues: string[]; meaning: string }[]>();
for (const [key, meaning] of ROWS) {
  const [noun = '', ...cues] = key.split(/:? /);
  CONTEXT_SENSES.set(noun, [...(CONTEXT_SENSES.get(noun) ?? []), { cues, meaning }]);
}

/** Returns the meaning of `noun` that one of `sentenceWords` selects. */
export function findContextSense(
  noun: string,
  sentenceWords: ReadonlySet<string>,
): string | undefined {
  return CONTEXT_SENSES.get(noun)?.find(({ cues }) => cues.some((cue) => sentenceWords.has(cue)))
    ?.meaning;
}
