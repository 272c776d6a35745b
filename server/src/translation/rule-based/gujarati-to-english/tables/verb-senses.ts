import { parseTable } from '../../parse-table';
import { VERB_IDIOMS } from './verb-idioms';

/**
 * The senses of the commonest verbs, which replace those of the lexicon. The first sense whose frame
 * the clause fills is used. Frames: `t` transitive, `i` intransitive, `d` has a dative subject,
 * `n` has a noun phrase, `o` has two, `a` has an adjective, `c` is followed by a clause, `h` has a human
 * subject, `p` has a phrase of duration, and `+postposition` has an object with that postposition.
 */
const SIMPLE_VERBS = `
  હોવું = be:i; જોઈએ = need:d; કરવું = make:a|do:t; થવું = feel:dc|become:a|have:d|become:o|happen:i
  બનવું = become:a|become:o|become:h|happen:i; રહેવું = remain:a|live:h|stay:i; જવું = go:i
  આવવું = get:d|come:i; લાગવું = take:p|think:dc|look:dan|feel:d|seem:c|look:a|seem:i
  મળવું = meet:h+ને|get:d|meet:h+સાથે|meet:h|be available:i; પડવું = be:a|have:d|fall:i; આપવું, દેવું = give:t
  લેવું = take:t; કહેવું = tell:+ને|say:t; જોવું = look at:+સામે|see:t; રાખવું = keep:t; મૂકવું = put:t
  ચાલવું = last:p|walk:h|work:i; ગમવું, ભાવવું = like:d; આવડવું = know:d; સમજાવું = understand:d
  દેખાવું = see:d|look:a|appear:i; સંભળાવું = hear:d; જણાવવું = tell:+ને|say:c|state:t
  દર્શાવવું = show:t; બોલવું = say:c|speak:t; વધવું = increase:i; વધારવું = increase:t
  ગણવું = consider:a|consider:+ને|count:t; પકડવું = catch:t; ગોઠવવું = arrange:t; પહોંચવું = reach:i
  માગવું, માંગવું = ask for:t; ઘટવું = decrease:i; ઓળખવું = know:t; દોરવું = draw:t; કમાવું = earn:t
  સાંભળવું = hear:t; ફાટવું = tear:i; ઊંચકવું = lift:t; યોજવું = hold:t; સર્જવું = create:t
  ઉપાડવું = pick up:t; ઊગવું = grow:i; વાગવું = get hurt:d|ring:i; મારવું = hit:t; બગાડવું = spoil:t
  ઉતારવું = take off:t; ઊતરવું, ઉતરવું = get off:h|come down:i; ઊઠવું = get up:i; ઊપડવું = leave:i
  ફરવું = go around:i; નીમવું = appoint:t; ભોગવવું = suffer:t; શેકવું = roast:t; કાઢવું = take out:t
  ઉઠાવવું = raise:t; ભાગવું = divide:+વડે|run away:i; વિસ્તરવું = extend:i; જાગવું = wake up:i; ચડવું, ચઢવું = climb:i
  જગાડવું = wake up:t; નાહવું, નહાવું = bathe:i; બગડવું = go bad:i; ડરવું = be afraid:i
  નોંધાવવું = register:t; પતાવવું = finish:t; પાકવું = ripen:i; સમારવું = chop:t; વીતવું = pass:i
  ચલાવવું = run:tn|drive:i; ભણવું = study:t; નીકળવું = leave:h|come out:i; પાડવું = make:t; રોકાવું = stay:i
  મગાવવું, મંગાવવું = order:t; થાકવું = get tired:i; ખોવાવું = get lost:i; બેસવું = sit:i
  ભરવું = fill:t; ફસાવું = get stuck:i; જોડવું = connect:t; નોંધવું = note:t; પામવું = get:t
  ધરાવવું = have:t; જાણવું = know:t; માનવું = believe:c|consider:a|consider:+ને|believe:t
  ખૂટવું = be missing:i; પતવું = end:i; બચવું = avoid:h+થી|survive:h|remain:i; ફાવવું = be comfortable:d
  કહેવાવું = be said:c|be called:i; ગણાવું = be considered:i; ઓળખાવું = be known:i; જન્મવું = be born:i
  છૂટવું = be released:i; ચડાવવું, ચઢાવવું = put on:t; ઠેરવવું = find:t; ઠરવું = be found:i; મટવું = heal:i
  ભરાવવું = fill:t; કઢાવવું = obtain:t; ધબકવું = beat:i; ચગાવવું = fly:t; હાંફવું = pant:i; ઘૂસવું = enter:i
  પલળવું = get wet:i; ગભરાવું = panic:i; પધારવું = come:i; ચૂંટવું = elect:t; કરાવવું = get:t
  શોધવું = find:t; વાવવું = plant:t; દુખવું = have pain:d|hurt:i; વગાડવું = play:t; કરડવું = bite:t
  યોજાવું = be held:i; ડંખવું = pinch:t; શોભવું = suit:t; ટપકવું = leak:i; ખરવું = fall out:i; પોસાવું = afford:d
  જીતવું = win:t; ભણાવવું = teach:t; ફૂટવું = break:i
  લગાવવું = apply:t
  જોડાવું = join:i; ડૂબવું = sink:i; તરવું = swim:h|float:i
  ભૂલવું = forget:t
  અનુભવાવું = feel:d|be felt:i
  ધ્રૂજવું = tremble:i; છલકાવું = overflow:i; ભભરાવવું = sprinkle:t; નમવું = bend:i
  વેચાવું = be sold:i
  વસવું = live:i; લંબાવું = be extended:i; સંભાળવું = look after:t; સાચવવું = keep:t; પાળવું = keep:t
  ખિજાવું = get angry:i; સુવડાવવું = put to bed:t; ઉઠાડવું = wake up:t; ઓળવું = comb:t; ઉડાવવું, ઉડાડવું = fly:t
  ગણાવવું = call:t; સુકાવું = dry:i; ઢોળાવું = spill:i; ચોંટવું = stick:i; લપસવું = slip:i
  અથડાવું = collide:i; ધારવું = expect:t; બદલાવવું = exchange:t; સળગાવવું, પ્રગટાવવું, પેટાવવું = light:t
  જામવું = freeze:i; ફોડવું = break:t; ખેડવું = plough:t; ઘેરાવું = be surrounded:i; રિસાવું = get upset:i; ઊભરાવું, ઉભરાવું = overflow:i
  ભાંગવું = break:i
  કળવું = ache:i; જકડાવું = get stiff:i; વીણવું = pick:t; ઝૂંટવવું = snatch:t
  કબૂલવું = confess:t; ઓલવાવું, બુઝાવું = go out:i; બીવું = get scared:i
  સંભળાવવું = tell:t; પીવડાવવું, પિવડાવવું = give:t; દાઝવું = get burnt:i; મચકોડાવું = be sprained:i; ઓઢવું = put on:t; પાથરવું = spread:t`;

const COMPLEX_VERBS = `
  લઈ જવું = take:t; લઈ આવવું = bring:t; સૂઈ જવું = go to sleep:i; છોડી દેવું = leave:t; ફેંકી દેવું = throw away:t
  કાપી નાખવું = cut off:t; તોડી નાખવું = break:t; આવી જવું = come:h|arrive:i; મરી જવું = die:i
  પસંદ કરવું = choose:t; પસંદ હોવું, પસંદ આવવું, પસંદ પડવું = like:d; દાખલ કરવું = admit:t
  દાખલ થવું = enter:+માં|be admitted:i; જાણ કરવું = inform:+ને; જરૂર હોવું, જરૂર પડવું, જરૂરિયાત હોવું = need:d
  ખબર હોવું, જાણ હોવું = know:d; ખબર પડવું = find out:d; યાદ હોવું, યાદ રહેવું = remember:d
  યાદ આવવું = miss:d; યાદ રાખવું = remember:t; યાદ કરવું = remember:t; આશા હોવું, આશા રાખવું = hope:d
  ભૂખ લાગવું = be hungry:d; તરસ લાગવું = be thirsty:d; થાક લાગવું = feel tired:d
  ઠંડી લાગવું = feel cold:d; ગરમી લાગવું = feel hot:d; ડર લાગવું, બીક લાગવું = be afraid:d
  ઊંઘ આવવું = feel sleepy:d; ચક્કર આવવું = feel dizzy:d; કંટાળો આવવું = be bored:d; મજા આવવું = enjoy:d
  ગુસ્સો આવવું, ગુસ્સે થવું = get angry:d; તાવ આવવું = have a fever:d; ઊલટી થવું = vomit:d
  મોડું થવું, મોડું પડવું = be late:d; ચિંતા કરવું = worry:i; ચિંતા થવું, ચિંતા હોવું = be worried:d
  આનંદ થવું, ખુશી થવું = be glad:d; દુઃખ થવું = be sorry:d; નવાઈ લાગવું, આશ્ચર્ય થવું = be surprised:d
  ખાતરી હોવું = be sure:d; રસ હોવું = be interested:d; ઈજા થવું = be injured:d; ઉતાવળ હોવું = be in a hurry:d
  સમજ પડવું = understand:d; વરસાદ પડવું, વરસાદ આવવું, વરસાદ વરસવું = rain:i; બરફ પડવું = snow:i
  ભેગું થવું = gather:i; છૂટ આપવું, મંજૂરી આપવું = allow:t; સંપર્ક કરવું = contact:t; ટેકો આપવું = support:t
  ઊભું થવું = stand up:h|arise:i; ઊભું રાખવું = stop:t; ઊભું રહેવું = stand:h|stop:i; ઊભું કરવું = create:t
  ઊભું હોવું = be standing:i; પેદા કરવું = produce:t; કામ આવવું, કામ લાગવું = be useful:i
  ધ્યાનમાં લેવું = consider:t; ધ્યાનમાં રાખવું = keep in mind:t; ભાર મૂકવું = emphasize:+પર|emphasize:t
  ચાલુ કરવું = turn on:t; ચાલુ થવું = start:i; હાથ ધરવું = conduct:t; વિનંતી કરવું = request:t
  ધ્યાન આપવું = pay attention:i; ધ્યાન રાખવું, સંભાળ રાખવું, કાળજી રાખવું, કાળજી લેવું = take care:i
  પાર કરવું = cross:t; મંજૂર કરવું = approve:t; વિરોધ કરવું = oppose:t; મુક્ત કરવું = release:t
  લાગુ પડવું = apply:i; લાગુ કરવું = apply:t; સંચાલન કરવું = manage:t; દૂર રહેવું = stay away:i
  આધાર રાખવું = depend:i; સાફ કરવું = clean:t; પ્રતિબંધ મૂકવું = ban:+પર|ban:t; ઇનકાર કરવું = refuse:t
  સ્થાપના કરવું = establish:t; ભાડે આપવું = rent out:t; એકત્ર કરવું, એકઠું કરવું = collect:t
  બહાર પાડવું = release:t; બહાર આવવું, બહાર નીકળવું = come out:i; બહાર કાઢવું = take out:t
  નિર્માણ કરવું = build:t; ખાતરી કરવું = make sure:t; રાજીનામું આપવું = resign:i; ઇસ્ત્રી કરવું = iron:t
  મહેનત કરવું = work hard:i; પેશાબ કરવું = pass urine:i
  પાછું આવવું = come back:i; પાછું જવું = go back:i; પાછું આપવું = return:t; પાછું લેવું = take back:t
   સમાવેશ થવું = be included:i; જન્મ થવું = be born:i
  મૃત્યુ થવું, મોત થવું, અવસાન થવું, મૃત્યુ પામવું, મોત નીપજવું = die:i; શરૂઆત થવું = begin:i
  વધારો થવું = increase:i; ઘટાડો થવું = decrease:i; ખર્ચ થવું = cost:t; ખર્ચ કરવું = spend:t
  ખલાસ થવું = run out:i; પૂરું થવું = end:i; તૈયાર થવું = be ready:i; બેભાન થવું = faint:i
  બંધ થવું = close:i; વાત થવું = talk:d; ફોન આવવું = get a call:d; ફોટો પાડવું, ફોટો લેવું = take a photo:i
  કારણ બનવું = cause:t; પ્રદાન કરવું = provide:t; તરફ દોરવું = lead:i; પ્રયાસ કરવું = try:t
  સારું લાગવું = like:dn|feel good:d|look good:i; સારું થવું = be good:c|get better:i
  વાત કરવું = tell:+ને|talk:i; મજાક કરવું = joke:i
  જમા કરવું, જમા કરાવવું = deposit:t; ભાવતાલ કરવું = bargain:i; હાજર રહેવું = be present:i; માફ કરવું = forgive:t
   જન્મ આપવું = give birth to:t; ઊબકા આવવું = feel sick:d; લોહી નીકળવું = bleed:i
  ખંજવાળ આવવું = itch:i; ઉધરસ આવવું = have a cough:d; છીંક આવવું = sneeze:d; શ્વાસ ચડવું = get breathless:d
  પરસેવો થવું, પરસેવો વળવું = sweat:d; ફરક પડવું = notice a difference:d|make a difference:i; ટક્કર મારવું = hit:t
  મન થવું, મન હોવું, ઇચ્છા હોવું, ઇચ્છા થવું = want:d; ટેવ હોવું, આદત હોવું = be used to:d; વાંધો હોવું = mind:d
  ભૂલ કરવું = make a mistake:i; ભૂલ થવું = make a mistake:d; ભાડે લેવું = rent:t; ઉછીનું લેવું = borrow:t
  ફોન ઉપાડવું = pick up the phone:i; તાળું મારવું = lock:t; સહી કરવું = sign:+પર|sign:t; રજા લેવું = take leave:i
   ધીમું કરવું = turn down:t; ચાલુ રાખવું = continue:t; પાસ થવું = pass:i
  સ્નાન કરવું = take a bath:i; નાસ્તો કરવું = have breakfast:i; ખરીદી કરવું = shop:i; રસોઈ કરવું, રસોઈ બનાવવું = cook:i
  નૃત્ય કરવું = dance:i; કસરત કરવું = exercise:i; ઉપવાસ કરવું = fast:i; અભ્યાસ કરવું = study:t; નોકરી કરવું = work:i
  વિશ્વાસ આવવું = believe:d; શરમ આવવું = feel shy:d; અફસોસ હોવું, દુઃખ હોવું = be sorry:d; ગર્વ હોવું = be proud:d
  રજા મળવું = get leave:d; ફરવા જવું = go out:i; ચાલવા જવું = go for a walk:i; લેવા આવવું = come to pick up:t
  પહેરીને જોવું, પહેરી જોવું = try on:t; ચાલીને જવું = walk:i; બેસી જવું = sit down:i; લખી લેવું = write down:t
  ઊંઘી જવું = fall asleep:i; પડી જવું = fall down:i; રહી જવું = be left:i; ઊતરી જવું = get off:h|go down:i
  મૂકી જવું = drop:+ને|leave:t; બળી જવું = get burnt:i; ભરાઈ જવું = get full:i; કાઢી નાખવું = remove:t; શોધી કાઢવું = find out:t
  સ્વાગત કરવું = welcome:t; પ્રવેશ કરવું = enter:i; બીમાર પડવું = fall ill:i; ઓછું થવું = decrease:i; ઓછું કરવું = reduce:t
  પરત કરવું = return:t; સંશોધન કરવું = do research:i
  સંમત હોવું, સહમત હોવું, સંમત થવું, સહમત થવું = agree:i; દંડ કરવું = fine:t
  તપાસ કરવું = investigate:+નું|check:t
  પૈસા ચૂકવવું = pay:i; વાત સમજાવું = understand:d; વાત સમજવું = understand:t; શાંતિ રાખવું = keep quiet:i
  વાત સાંભળવું, વાત માનવું = listen:t
  સગાઈ થવું = get engaged:i; ભરતી કરવું = recruit:t; નિરીક્ષણ કરવું = inspect:t
  સાચું બોલવું, સાચું કહેવું = tell the truth:i; વિદેશ જવું = go abroad:i; ખાલી કરવું = vacate:t
  આનંદ હોવું, ખુશી હોવું = be glad:d; શોધ કરવું = discover:t; હસ્તાક્ષર કરવું = sign:+પર|sign:t
  ઉપયોગમાં લેવું = use:t; પસંદગી કરવું = select:t; ઉદ્ભવ થવું = originate:i; ગોઠવણ કરવું, વ્યવસ્થા કરવું = arrange:t
  ભાડે કરવું = hire:t; નામ રાખવું = name:t; નીંદર આવવું = feel sleepy:d; પહેલું આવવું = come first:i
  ભૂલી જવું = forget:t
  કામ કરવું = work:i; કાઢી મૂકવું = dismiss:t; બચકું ભરવું = bite:t; ખોટું લાગવું = be offended:d
  વજન કરવું = weigh:t; ઓપરેશન થવું = have an operation:i
  વિશ્વાસ થવું = believe:d; ઠંડી પડવું = get cold:i; ગરમી પડવું = get hot:i; નોંધ લેવું = note:c|take note:i
  બદલી થવું = be transferred:i; યાદ અપાવવું = remind:t; બળતરા થવું = have a burning sensation:d
  હા પાડવું = agree:i; ના પાડવું = refuse:t; મૂકવા આવવું = come to drop:t; મળવા આવવું = come to meet:t
  નેતૃત્વ કરવું = lead:t; ફરી કરવું, ફરીથી કરવું = repeat:t
  પરિચય કરાવવું = introduce:t; ગુણાકાર કરવું = multiply:t; ખોદી કાઢવું = dig up:t; છીંક ખાવું = sneeze:i
  મેળ ખાવું = match:+સાથે|match:i; માફી માગવું, માફી માંગવું = apologize:+નું|apologize:i
  આગળ મોકલવું = forward:t; નિરાશ થવું = be disappointed:i; જગ્યા કરવું = make space:i
  બંધ પડવું = stop working:i; સાથ આપવું = support:t; ધોવાઈ જવું = be washed away:i
  મોટું થવું = grow up:h|grow:i; અંધારું થવું = get dark:i; હાથ મિલાવવું = shake hands:i; સંપર્કમાં રહેવું = keep in touch:i`;

/** Pairs that the lexicon lists as one verb, but that read better word by word. */
const LITERAL_PAIRS = `
  દવા આપવું, ભાષણ આપવું, વળતર આપવું, ઇનામ આપવું, ભેટ આપવું, પાણી આપવું, નામ આપવું, ઘરે આવવું, આગ લાગવું =
  ચાવી આપવું, બિલ મોકલવું =`;

export const VERB_SENSES = parseTable(SIMPLE_VERBS + COMPLEX_VERBS + VERB_IDIOMS + LITERAL_PAIRS);

/** Senses that depend on the object, or else the subject. Rows of `verb noun`, `verb class` or `verb clause`. */
export const COLLOCATIONS = parseTable(`
  do mistake, do decision, do effort, do noise, do plan, do change, do payment, do progress = make
  do arrangement, do statement, do announcement, do comment, do call, do attempt, do bill = make
  take decision = make; fill fee, fill tax, fill bill, fill fine, fill rent, fill money = pay
  fill instalment, fill premium, fill amount = pay; run car, run bus, run vehicle, run truck = drive
  run taxi, run rickshaw = drive; run bicycle, run cycle, run scooter, run bike, run motorcycle = ride
  see film, see movie, see TV, see television, see match, see video, see serial = watch
  hear song, hear music, hear radio = listen; give exam, give test = take; make photo = take
  close light, close fan, close engine, close gas, close TV, close phone, close tap, close AC = turn off
  close mobile, close computer, close machine, close mobile phone = switch off; take fee = charge
  work bus, work train = run; work event, work class, work meeting, work war, work work = go on
  happen event = take place; know person = know; drink cigarette = smoke; eat medicine = take
  pick up money = withdraw; get fever, get cough, get pain = have
  play bell = ring; fill form = fill in; see dictionary = look; take off person = drop; take out copy = make
  deposit bill, deposit form, deposit project, deposit report, deposit application = submit
  go bad car, go bad bus, go bad machine, go bad vehicle, go bad lift = break down
  go bad rickshaw, go bad scooter, go bad bike, go bad truck, go bad engine = break down; close laptop = shut down
  close medicine, close work, close treatment = stop; seem fire = break out
  turn on tap = open; start fan, start TV, start light = come on; keep fast = observe
  put salt, put sugar, put oil, put water, put spice, put chili = add
  cut ticket = buy; eat oath = take
  cut mark, cut money, cut salary, cut tax = deduct; happen work = be done; happen food = be made
  happen substance = be made; put person = leave
  get email, get letter, get message, get payment, get salary, get goods, get parcel, get OTP = receive
  get money, get order, get reply, get answer, get award, get complaint, get notice, get report = receive
  take milk, take vegetables, take fruit, take saree, take shirt, take house, take car = buy
  take lunch, take dinner, take breakfast, take tea, take coffee = have; make tooth = pull out
  fill toll, fill deposit, fill loan = pay; fill return = file; shake finger, shake hand, shake leg = move
  hit stamp, hit coin = put; count sum = solve; stop machine = get stuck; happen cloud = form
  get glasses, get key, get wallet, get purse = find
  make house, make building, make temple, make bridge, make road, make fort, make dam = build
  come down plane, come down flight = land; climb train, climb bus = board; play horn = blow; apply machine = install
  do phone call, do video call = make; give order = place
  close clause, leave clause = stop; choose clause = prefer; break flower = pluck; connect file = attach
  connect copy, connect document, connect photo = attach
  come out bus, come out train, come out car, come out flight = leave; stand clause = stop
  leave smoking, leave alcohol, leave tobacco = quit; enter hospital = be admitted to
  build belt = fasten; build bag = tie; build food, build luggage = pack; build rope, build bandage, build knot = tie
  build shoes, build hair, build thread, build turban = tie; show doctor, show expert, show specialist = see
  improve mistake = correct; sit lid = fit; be available signature = match; report land, report name = register
  get off flight, get off plane = land; deposit paper, deposit thesis = submit
  build rakhi, build toran, build animal, build goods, build cloth, build handkerchief, build lace = tie
  put egg = lay; put alarm = set; leave water = release; stop seat = reserve
  shake food, shake kadhi, shake dal = stir; tear milk, tear kadhi = curdle; climb food = cook
  ring song, ring music, ring drum, ring radio = play; play play, play drama, play role = perform
  hear hymn, hear bhajan, hear news = listen; walk business, work business = go
  fill fair, fill market, fill meeting = be held; increase fan, increase volume = turn up
  see timetable, see schedule, see stock market = check; register cylinder, register ticket = book
  take bangle, take ticket, take kite, take clothes, take shoes, take packet = buy
  go stain = come off; go light = go out; go down battery = run down
  remove video, remove photo, remove file, remove message = delete; connect photocopy, connect certificate = attach
  apply notice, apply poster = put up; apologize person = apologize to
  repeat chapter, repeat lesson = revise; pass childhood, pass vacation, pass holiday, pass life = be spent
  close cooker, close stove, close motor, close pump = turn off; share prize = hand out
  hit animal, hit mosquito, hit rat, hit snake = kill; hit nail = hammer; hit paint, hit colour = apply
  seem line, seem queue = form; seem phone, seem call, seem number = connect; seem stain = appear
  seem fee, seem charge, seem tax, seem fine, seem penalty = apply; seem signal = come on
  fall ulcer, fall spot, fall mark, fall stain, fall crack, fall hole, fall pit, fall wrinkle, fall blister, fall puncture = appear
  fall morning, fall evening, fall night = come; fall need, fall difficulty, fall trouble = arise
  get dream, get idea, get thought, get attack, get seizure, get swelling, get baby, get doubt = have
  get smell, get fragrance = notice; come result = come out; feel thorn = be pricked by
  work card, work note, work cheque, work cash = be accepted; work film, work movie = run
  work shop, work factory, work engine, work school = run; work treatment, work discussion, work case = go on
  work investigation, work exam, work preparation, work construction, work study, work sale = go on
  work wind = blow; run machine, run computer = operate; run tractor, run van, run jeep = drive; run gun, run bullet = fire
  keep servant, keep maid, keep driver, keep lawyer, keep cook, keep labourer, keep guide = hire
  keep meeting, keep party, keep worship, keep program, keep competition = hold; keep rule = follow
  keep expectation, keep faith, keep trust = have
  take out shoes, take out slippers, take out clothes, take out shirt, take out socks = take off
  take out time, take out mistake, take out way, take out solution, take out fault = find
  take out money = withdraw; take out ticket = buy; take out photo = take; take out juice, take out oil = extract
  take out stain = remove; take out sound, take out voice = make; take out procession, take out rally = hold
  take out estimate, take out average, take out area, take out total = calculate; take out day = spend
  fill breath, fill step = take; fill clothes, fill luggage, fill bag, fill tiffin = pack
  fill stitch = put; fill rangoli = make; fill attendance = mark
  take off video, take off film, take off movie = shoot; take off luggage, take off goods = unload
  take off passenger = drop; take off debt, take off loan = repay; take off fever = bring down
  take off note, take off answer = copy; take off mango, take off fruit, take off crop = harvest
  come down fever, come down swelling, come down price, come down water = go down; come down colour = fade
  come down battery = run down; go down colour = fade; climb price, climb fever, climb temperature = rise
  climb rust = form; climb plane, climb flight = board; put on flower, put on garland, put on coconut = offer
  put on luggage, put on goods, put on sack = load; put on drip, put on blood = give; put on cover = put
  pick up responsibility, raise responsibility, raise risk = take; pick up expense, raise expense = bear
  pick up cost, raise cost = bear; pick up weight, raise weight, raise luggage, raise bag, raise box = lift
  pick up call = answer; raise person = wake up; eat bribe, eat tablet = take; eat air = get
  rub utensil, rub floor = scrub; rub tooth = brush; build flour, build dough = knead; build tie = tie
  build relationship = form; build tent = pitch; fly money = waste; fly joke = make; fly bulb, fly fuse = blow
  fly away bulb, fly away fuse = blow; fly away colour = fade; fly away sleep = vanish
  be released school, be released class, be released office = end; be released bus, be released train = leave
  be missed habit = be broken; grow sun, grow moon = rise; sink sun = set; sink person = drown
  spoil time, spoil money, spoil water, spoil food, spoil electricity = waste; flow nose = run; flow wind = blow
  go bad health, go bad condition, go bad weather, go bad situation = get worse; go bad stomach = get upset
  go bad phone, go bad TV, go bad fan, go bad computer, go bad fridge, go bad watch = stop working
  look after project, look after responsibility, look after work, look after situation, look after business = handle
  look after head = mind; look after post, look after charge = take over
  keep tradition, keep culture, keep heritage = preserve; keep head = mind; keep health, keep person = look after
  apply number = dial; apply photo, apply board, apply curtain, apply picture = put up; apply plant, apply tree = plant
  apply camera, apply AC, apply fan, apply meter = install; apply lock, apply mask, apply helmet = put on
  apply charge, apply allegation, apply estimate, apply guess = make; apply tax, apply ban, apply fine = impose
  write medicine, write tablet = prescribe; cut phone, cut call, cut connection = disconnect
  cut distance = cover; cut time, cut life = spend; cut crop, cut wheat = harvest; cut tree = cut down
  drink soup = have; drink bidi, drink tobacco = smoke; drink medicine, drink syrup = take
  give promise, give suggestion, give statement = make
  take meal = have; take admission, take permission = get
  break mango, break fruit, break leaf = pick; break building, break wall = demolish
  break tyre, break pipe, tear tyre, tear pipe, tear cylinder = burst
  tear bomb, break bomb = explode; break paper = leak; sit rain, sit monsoon, sit winter = set in
  catch hand, catch railing, catch rope = hold
  leave job, leave habit = quit; leave arrow, leave rocket, leave satellite = launch; leave hand = let go of
  end battery, end cylinder, end gas, end balance, end petrol, end stock, end milk, end money = run out
  end term, end validity, end warranty, end visa, end licence = expire; end dream, end desire = come true
  finish dream, finish desire, finish promise, finish need = fulfil; finish target = meet
  close radio, close heater, close geyser, close alarm, close music = turn off
  turn on car, turn on work, turn on business, turn on scooter, turn on treatment, turn on medicine = start
  do accident, do operation = have; do crime, do theft, do murder, do sin = commit
  do request, do demand, do complaint, do claim, do offer, do suggestion, do booking, do profit, do list = make
  do journey, do trip, do purchase, do choice, do deal, do promise, do entry, do difference = make
  do discussion, do conversation, do party, do fun, do meal, do lunch, do dinner, do argument = have
  do worship, do ceremony, do aarti, do surgery, do experiment = perform; do damage, do harm = cause
  make habit = form; make puncture = repair
  hear story, hear advice, hear lecture, hear speech = listen; see play, see cricket, see news, see show = watch
  speak truth, speak lie, say story, say truth, say joke, say lie = tell; speak name, speak word, speak something = say
  maintain distance = keep; stop place, stop space = save; improve bill, improve spelling = correct
  close rain, close pain, close noise, close sound, close bleeding, close blood, close water, be left rain = stop
  arrive light, arrive electricity, come light, come electricity = come back; happen cooking = be done
  go electricity = go out; work life, work everything = go on
  weave roti, weave puri, weave papad, weave food, weave thepla = roll; spend food, spend tea, spend water = strain
  freeze curd, freeze cement = set; freeze crowd, freeze dust, freeze people = gather; freeze blood = clot
  overflow milk, overflow tea, overflow dal = boil over; be surrounded cloud = gather; play whistle = blow
  break firecracker, break balloon = burst; sit down throat, sit down voice = get hoarse; go bad tap = stop working
  come flood, come earthquake, come storm, come cyclone, come tsunami = strike; come change, come problem = occur
  put tea, put ginger, put onion, put turmeric, put cumin, put ghee, put jaggery, put masala, put lemon = add
  sit down price = fall; get better rain = be good
  come back cheque = bounce; continue phone, continue light, continue fan, continue AC, continue engine = keep on
  note attendance, note temperature, note rain = record; note complaint, note case, note crime = register
  cut rupee, cut amount = deduct; deliver blood, deliver water, deliver oxygen = carry; take injection = get
  fall out leaf, fall out flower, fall out star = fall; come out time, come out day, come out year = pass
  persuade birthday, persuade festival, persuade holiday, persuade anniversary, persuade Diwali = celebrate
  tell song, tell bhajan = sing; tell poem = recite; tell verdict, tell punishment = announce
  ripen ear, ripen wound, ripen tooth = get infected; sink money, sink loan, go job = be lost; go message = be sent
  put application = submit; put letter = post; put shop, put factory = set up
  bend clothes, bend cloth, bend sheet, bend paper, bend saree, bend shirt = fold; bend car, bend rickshaw = turn`);
