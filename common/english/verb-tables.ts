import { parseWordSet, parseWordTable } from './word-list';

/** Rows of `base past participle`. A slash separates alternatives, the usual one first. */
export const IRREGULAR_VERBS = parseWordTable(`
  arise arose arisen, awake awoke awoken, babysit babysat babysat, be was/were been,
  bear bore borne/born, beat beat beaten, begin began begun, bend bent bent, bet bet bet,
  bid bid/bade bid/bidden, bind bound bound, bite bit bitten, bleed bled bled, blow blew blown,
  break broke broken, breastfeed breastfed breastfed, breed bred bred, bring brought brought,
  broadcast broadcast broadcast, build built built, burn burnt/burned burnt/burned,
  burst burst burst, buy bought bought, cast cast cast, catch caught caught, choose chose chosen,
  cling clung clung, come came come, cost cost cost, creep crept crept, cut cut cut,
  deal dealt dealt, dig dug dug, dive dived/dove dived, do did done, draw drew drawn,
  dream dreamed/dreamt dreamed/dreamt, drink drank drunk, drive drove driven,
  dwell dwelt/dwelled dwelt/dwelled, eat ate eaten, fall fell fallen, feed fed fed, feel felt felt,
  fight fought fought, find found found, flee fled fled, fling flung flung, fly flew flown,
  forbid forbade forbidden, forget forgot forgotten, forsake forsook forsaken, freeze froze frozen,
  get got got/gotten, give gave given, go went gone, grind ground ground, grow grew grown,
  hang hung/hanged hung/hanged, have had had, hear heard heard, hew hewed hewn/hewed,
  hide hid hidden, hit hit hit, hold held held, hurt hurt hurt, input input input, keep kept kept,
  kneel knelt/kneeled knelt/kneeled, know knew known, lay laid laid, lead led led,
  lean leaned/leant leaned/leant, leap leapt/leaped leapt/leaped,
  learn learned/learnt learned/learnt, leave left left, lend lent lent, let let let,
  lie lied/lay lied/lain, light lit/lighted lit/lighted, lose lost lost, make made made,
  mean meant meant, meet met met, mow mowed mown/mowed, partake partook partaken, pay paid paid,
  plead pleaded/pled pleaded/pled, proofread proofread proofread, prove proved proved/proven,
  put put put, quit quit quit, read read read, rend rent rent, rid rid rid, ride rode ridden,
  ring rang rung, rise rose risen, run ran run, saw sawed sawn/sawed, say said said, see saw seen,
  seek sought sought, sell sold sold, send sent sent, set set set, sew sewed sewn/sewed,
  shake shook shaken, shear sheared shorn/sheared, shed shed shed, shine shone/shined shone/shined,
  shoot shot shot, show showed shown, shrink shrank shrunk, shut shut shut, sing sang sung,
  sink sank sunk, sit sat sat, slay slew slain, sleep slept slept, slide slid slid,
  sling slung slung, slink slunk slunk, slit slit slit, smell smelled/smelt smelled/smelt,
  smite smote smitten, sneak sneaked/snuck sneaked/snuck, sow sowed sown/sowed, speak spoke spoken,
  speed sped/speeded sped/speeded, spell spelled/spelt spelled/spelt, spend spent spent,
  spill spilled/spilt spilled/spilt, spin spun spun, spit spat spat, split split split,
  spoil spoiled/spoilt spoiled/spoilt, spread spread spread, spring sprang sprung,
  stand stood stood, steal stole stolen, stick stuck stuck, sting stung stung, stink stank stunk,
  strew strewed strewn/strewed, stride strode stridden, strike struck struck/stricken,
  string strung strung, strive strove/strived striven/strived, swear swore sworn, sweep swept swept,
  swell swelled swollen/swelled, swim swam swum, swing swung swung, take took taken,
  teach taught taught, tear tore torn, telecast telecast telecast, tell told told,
  think thought thought, throw threw thrown, thrust thrust thrust, tread trod trodden,
  underlie underlay underlain, wake woke woken, wear wore worn, weave wove/weaved woven/weaved,
  wed wed/wedded wed/wedded, weep wept wept, win won won, wind wound wound,
  withdraw withdrew withdrawn, wring wrung wrung, write wrote written`);

/** A prefixed verb inflects like its root: understand, understood. */
export const VERB_PREFIX_PATTERN = /^(be|fore|for|inter|mis|off|out|over|pre|re|under|un|up|with)/;

/** Regular verbs that look like a prefix and an irregular root. */
export const REGULAR_PREFIXED_VERBS = parseWordSet('behave belay belie relay');

/** The other present forms of "be" are listed here too, so that they resolve to their base. */
export const IRREGULAR_THIRD_PERSON = parseWordTable('be is am are, have has, quiz quizzes');

export const IRREGULAR_PRESENT_PARTICIPLES = parseWordTable(`
  age ageing aging, be being, binge bingeing binging, queue queuing queueing, singe singeing`);

export const MODAL_VERBS = parseWordSet('can could may might must ought shall should will would');

/** Words of several syllables that double their final consonant: admit, admitted. */
export const DOUBLING_WORDS = parseWordSet(`
  abet abhor acquit admit allot annul babysit backlog backstab befit beget begin beset bootleg
  commit compel concur confer control debar debug decommit defer demur deter dispel eavesdrop
  embed emit enrol entrap equip excel expel extol forbid forget format fulfil handicap impel incur
  infer input instil inter jetlag kidnap leapfrog occur offset omit outfit output outrun outstrip
  outwit overlap overrun overstep patrol permit prefer program propel readmit rebel rebut recap
  recur refer refit regret remit repel rerun reset resubmit sidestep submit transfer transmit
  undercut underpin unplug unwrap unzip upset wiretap worship zigzag`);
