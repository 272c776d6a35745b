import { parseWordSet } from '@/common/english/word-list';

export interface ContextSense {
  english: string;
  /** English words, noun classes or Gujarati verbs, any of which selects the sense. */
  cues: ReadonlySet<string>;
}

/** Rows of `lemma english: cues`, for nouns and adjectives whose sense depends on the sentence. */
const ROWS = `
  રસ juice: food fruit mango sugarcane orange lemon fresh glass ice મોસંબી પીવું
  રસ interest: હોવું લેવું પડવું ધરાવવું જાગવું
  રજા leave: પર Dr. doctor boss manager જોઈએ મળવું મંજૂર approved application sick pending માગવું delivery
  રજા discharge: hospital patient
  ભાડું fare: bus train taxi rickshaw kilometre ticket flight passenger station airport
  અવાજ sound: TV radio machine engine music wave light
  અવાજ noise: કરવું loud traffic room outside
  સિક્કો stamp: form paper letter certificate signature document company
  તપાસ check-up: body eye doctor health hospital clinic patient
  તપાસ test: blood urine sugar
  બેઠક seat: number bus train empty reserved election આપવું જીતવું
  વાત story: સાંભળવું
  કાંટો thorn: leg foot plant rose વાગવું
  કાંટો scale: weight kilo
  હાર necklace: gold silver diamond પહેરવું ખરીદવું price
  રોકાણ stay: hour day night hotel
  જાહેરાત advertisement: newspaper TV poster
  ગોળ circle: shape દોરવું
  હાર garland: flower rose wedding temple
  હાર row: ઊભું standing
  દાખલો sum: ગણવું math mathematics easy difficult
  છૂટ discount: student customer percent price sale
  પ્રવેશ admission: school college university hospital class medical form course
  જગ્યા vacancy: company job office
  જગ્યા space: empty parking enough room bag
  રસ્તો way: બતાવવું ભૂલવું શોધવું પૂછવું exit platform
  ગુણ quality: nature
  ગોળી bullet: gun police shooting વાગવું
  પક્ષ side: both war match
  ભરતી tide: sea high wave island coast
  પગ foot: shoes nail slipper
  અક્ષર handwriting: doctor bad beautiful
  શરત bet: જીતવું હારવું લગાવવું
  શાક curry: spicy potato brinjal ભાવવું
  નાસ્તો snack: tea evening
  જાતિ caste: certificate reservation religion
  જાતિ species: animal bird plant fish
  સૂત્ર source: official senior police જણાવવું
  પૂર્વ former: person
  ભાવ rate: dollar exchange
  લાઇન queue: ticket long counter
  ખર્ચ expense: all travel journey insurance
  કાગળ letter: લખવું
  સાચું real: gold silver diamond leather
  સાચું correct: answer address number spelling
  મોટું older: brother sister son daughter
  મોટું large: number amount population area quantity part scale
  નાનું younger: brother sister son daughter
  ઊંચું tall: person building tree statue tower
  ખાલી vacant: room seat post
  બંધ off: phone light fan TV engine machine electricity mike microphone AC
  ચાલુ open: shop office bank school
  સીધું direct: flight train bus
  અલગ separate: room queue bill box charge line
  સમાન equal: right opportunity
  હળવું mild: fever pain
  ભારે severe: damage
  કાચું unripe: fruit mango banana
  ગરમ warm: clothes sweater
  ઠંડું cool: place dry air
  ડબ્બો coach: train engine platform seat
  ડબ્બો tin: oil ghee
  રંગ paint: fresh wet wall house
  દમ asthma: હોવું childhood
  નંબર rank: first second class
  વાત thing: this that one important
  દૃશ્ય view: પરથી beautiful wonderful room sea
  પાર્ટી treat: તરફથી
  કામ job: મળવું શોધવું
  ભોજન food: Jain Gujarati vegetarian free ગમવું
  ક્ષમતા capacity: maximum litre production
  સત્તા authority: approved પાસે
  પ્રવાસ tour: guide package
  છેલ્લું final: price decision match
  બંધ blocked: nose
  સાચું right: way method road
  બાકી left: day minute time money leave
  મૂળ native: village place
  મોજું sock: leg foot shoes wool hole પહેરવું ધોવું
  તલ sesame: food oil jaggery
  બાટલો cylinder: gas oxygen
  દાખલો certificate: birth death income caste doctor office
  દરિયાકિનારો coast: long kilometre km
  મોજું wave: sea ocean beach coast water heat cold high tide boat પલાળવું
  તલ mole: body
  બાટલો drip: glucose saline blood patient nurse ચડાવવું
  પહોંચ reach: બહાર દૂર
  પુનરાવર્તન repetition: mistake history incident
  કન્યા girl: school hostel education
  માટી clay: lamp pot idol stove utensil toy
  જાળું web: spider
  પંજો foot: પગ
  કમર waist: સુધી belt size
  ગળું neck: necklace chain garland પહેરવું
  અવાજ sound: animal
  ટોળું herd: cow buffalo elephant deer goat cattle
  ટોળું flock: bird sheep pigeon
  દાખલો example: સમજાવવું
  ભાડું fare: journey trip
  સૂચના notice: board
  લાઇટ electricity: bill
  વીજળી lightning: flash thunder cloud sky
  રબર eraser: pencil pen
  સત્તા authority: signature
  તોફાની rough: sea
  તીવ્ર sharp: turn
  તીવ્ર severe: pain shortage
  સામાન્ય minor: injury
  સામાન્ય normal: report temperature condition pressure
  અલગ separate: salary
  અક્ષર handwriting: સુધરવું સુધારવું
  પ્રવેશ admission: document year
  નંબર power: glasses
  યોજના scheme: government farmer benefit pension
  નાસ્તો snack: favourite
  ચોક chalk: blackboard board duster લખવું
  ખાડો pothole: road
  ભાગ share: profit property
  ફળ result: hard patience karma
  પાન paan: ખાવું shop
  કલમ pen: ink paper લખવું
  વર્ગ square: root number
  મત opinion: મુજબ પ્રમાણે અનુસાર
  ઉત્તર answer: question લખવું આપવું correct
  સામાન goods: shop order પહોંચાડવું delivery
  માલ stock: warehouse shop
  ચેન zip: purse bag trousers jacket
  રાહત concession: fare rent fee ticket
  વાત news: ફેલાવું
  છત ceiling: fan low high
  ઘડિયાળ clock: wall tower alarm
  ચિત્ર drawing: દોરવું competition
  હવા wind: cold strong ફૂંકાવું
  પત્તું strip: tablet medicine
  નિષ્ણાત specialist: skin eye heart child bone બતાવવું
  કારણ cause: pollution disease death accident fire
  શરત term: વાંચવું contract
  મોટું loud: voice sound noise
  ધીમું low: voice sound flame gas
  કડક strong: tea coffee
  કાચું unpaved: road
  પાકું paved: road
  પાકું permanent: job house licence
  પાકું close: friend
  ખાસ close: friend
  ખોટું false: news promise allegation claim case
  ખોટું fake: note coin gold
  ગાઢ deep: sleep
  જાડું fat: person animal
  પાતળું thin: person
  નીચું short: person
  લાંબું tall: person
  સાફ clear: sky weather voice
  તાજું latest: news
  ખાલી blank: page paper cheque
  મોળું bland: food
  વાર day: કયું
  ગટર drain: water road ઊભરાવું
  થાળી thali: પીરસવું Gujarati price મંગાવવું
  ચોરી cheating: exam
  સેલ battery: watch clock remote torch
  આંચકો tremor: earthquake
  દાંત teeth: સાફ ઘસવું brush
  મોઢું face: ધોવું લૂછવું
  મોં face: ધોવું લૂછવું`;

/** Nouns whose senses are unrelated and about equally common, so that the default is a guess. */
export const AMBIGUOUS_NOUNS = parseWordSet('રસ મોજું તલ બાટલો દાખલો હાર કાંટો જાતિ શોધ પંજો પક્ષ ઉપાડ');

export const CONTEXT_SENSES = new Map<string, ContextSense[]>();
for (const row of ROWS.trim().split('\n')) {
  const [, lemma = '', english = '', cues = ''] = /(\S+) (.+): (.+)/.exec(row) ?? [];
  CONTEXT_SENSES.set(lemma, [
    ...(CONTEXT_SENSES.get(lemma) ?? []),
    { english, cues: parseWordSet(cues) },
  ]);
}
