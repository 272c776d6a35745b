import { parseTable } from '../../parse-table';

/** The English for common nouns whose best-ranked headword is not their usual sense. */
export const PREFERRED_NOUNS = parseTable(`
  વાગ્યું = o'clock; રૂપિયો = rupee; પૈસા, પૈસો = money; લોકો = people; ટકા = percent
  વાર, વખત, સમય = time; આજ = today; કાલ, આવતીકાલ = tomorrow; ગઈકાલ, ગઈ કાલ = yesterday
  સ્થળ, સ્થાન = place; પ્રકાર = type; રસ્તો = road; ટોળું = crowd; જથ્થો = quantity
  ઘટાડો = decrease; સ્થિતિ = condition; ખ્યાલ = idea; ક્ષેત્ર = field; પગલું = step
  સાથી = companion; માર્ગ = route; સાધન = tool; ઉત્પાદન = production; મનુષ્ય, માનવ, માનવી = human
  વિચાર = idea; પ્રમાણ, માત્રા = amount; કાર્ય = work; તપાસ = investigation; સમજ = understanding
  વાત = matter; ગોળીબાર = shooting; તકલીફ = trouble; જમીન = land; પગ = leg; ગતિ = speed
  મગજ = brain; દુઃખ = sorrow; યુક્તિ = trick; પાયો = foundation; વ્યાપ = scope; ભાર = weight
  શોધ = discovery; દાખલો = certificate; ચિંતા = concern; કાંટો = fork; ક્રમ = order; ડાઘ = stain
  પદાર્થ = substance; ડબ્બો = box; ગુણ = mark; આનંદ = joy; નોંધ = note; વેપાર = trade
  જંગલ = forest; વન = forest; પાદરી = priest; શૂન્ય = zero; જોખમ = risk; મેદાન = ground
  વળાંક = turn; મંજૂરી, છૂટ = permission; નુકસાન = damage; પેટી = box; દળ = force; પક્ષ = party
  મોઢું, મોં = mouth; ઉપાય = remedy; ગણતરી = calculation; આત્મા = soul; પપ્પા = Dad; મમ્મી = Mom
  કારખાનું = factory; ઇચ્છા = desire; ભાત = rice; અધિકારી = official; ફોટો = photo; વિદાય = farewell
  સૂચના = instruction; મુશ્કેલી = difficulty; તક = opportunity; વેપારી = trader; માલિક = owner
  તરંગ = wave; ચુકાદો = verdict; જાહેરાત = announcement; ગાંઠ = lump; મદદનીશ = assistant
  ખતરો = threat; શિકાર = prey; શાસન = rule; ભગવાન, ઈશ્વર = God; હિત = interest; વચન = promise
  આવરણ = cover; ગ્રાહક = customer; પ્રદર્શન = exhibition; વળતર = discount; સમજૂતી = agreement
  તર્ક = logic; આકર્ષણ = attraction; ભણતર = education; વાયુ = gas; થાંભલો = pole; આગમન = arrival
  વપરાશ = consumption; મહિલા = woman; લખાણ = text; ગોઠવણી = arrangement; કડી = link
  દીકરી, પુત્રી = daughter; પેઢી = generation; નિર્માણ, બાંધકામ = construction; ચીડ = irritation
  દવા = medicine; અધ્યક્ષ = chairman; પ્રવાસ = trip; જાણકારી = knowledge; ગોળી = tablet
  જાતિ = race; દારૂ = alcohol; છોકરું = child; કામગીરી = performance; સંચાલક = manager; ભય = fear
  બોલી = dialect; ધાબું = terrace; ગંદકી = dirt; અપમાન = insult; અટકળ = speculation; આંચકો = shock
  ખરીદી = purchase; વિકલ્પ = option; બુદ્ધિ = intelligence; છત = roof; પીડા = pain; પ્રશંસા = praise
  સંપત્તિ = wealth; સંમતિ = consent; દુકાન = shop; સિપાઈ = soldier; પરીક્ષા = exam
  રિવાજ = custom; વાસણ = utensil; કાંઠો = bank; ગાળો = period; અવસાન = death; ઉત્પાદક = manufacturer
  લાભ = benefit; ફાયદો = benefit; બગીચો = garden; બીમારી = illness; ચક્કર = dizziness; પડ = layer
  પ્રતિબંધ = ban; નિરીક્ષક = inspector; લગ્ન = wedding; ઉત્સાહ = enthusiasm; હત્યા = murder
  દર્દી = patient; સામાન = luggage; ઘડિયાળ = watch; ખાડો = pit; અભિયાન = campaign; રોકાણ = investment
  વસાહત = colony; હરીફાઈ = competition; પત્રકાર = journalist; સૈન્ય = army; બેચેની = restlessness
  પ્રવાહી = liquid; પૂછપરછ = enquiry; ખંડ = continent; મૅચ, મેચ = match; આઝાદી = independence
  અંક = digit; તળાવ = lake; માલ = goods; છિદ્ર = hole; ખાડી = bay; સુગંધ = fragrance; સભા = meeting
  ચાર રસ્તા = crossroads; મુસાફરી = journey; વાલી = parent; અપેક્ષા = expectation; પરિસર = premises
  પગાર = salary; ઘોષણા = declaration; ચાલ = move; પોલીસવાળો = policeman; ઉદાસી = sadness
  કસોટી = test; હરીફ = competitor; પ્રસારણ = broadcast; પરિવહન = transport; ઉત્સવ = festival
  ફૂટપાથ = footpath; ગાડું = cart; ફ્લૅટ = flat; ગાડી = car; સલાહકાર = adviser; દંડ = fine
  દુર્ઘટના = accident; સમાધાન = solution; વાવાઝોડું = storm; મંદી = recession; દવાખાનું = clinic
  મજૂર = labourer; અવશેષ = remains; વર = groom; સરેરાશ = average; ઘર્ષણ = friction; રેલવે = railway
  છાલ = peel; વિરોધી = opponent; ચકાસણી = verification; માંસ = meat; પોષણ = nutrition; ટીવી = TV
  નિરીક્ષણ = observation; અમલ = implementation; કબાટ = cupboard; ઠંડક = coolness; અવધિ = duration
  પ્રજનન = reproduction; ઉંદર = rat; ભરતી = recruitment; સર્જન = creation; ધન = wealth
  રચના = structure; સમૂહ = group; સંશોધન = research; ઉપયોગ = use; ક્રિયા = action; રાષ્ટ્ર = nation
  રાષ્ટ્રપતિ, પ્રમુખ = president; મંત્રી, પ્રધાન = minister; પ્રવાસી = tourist; મુસાફર = passenger
  વૈજ્ઞાનિક = scientist; અભ્યાસ = study; સભ્ય = member; વિશ્વ = world; પૃથ્વી = Earth; હવા = air
  ફી = fee; બિલ = bill; રૂમ = room; બસ = bus; ઠંડી = cold; શરદી = cold; ઉધરસ, ખાંસી = cough
  શાક, શાકભાજી = vegetables; નાસ્તો = breakfast; જમવાનું, ખાવાનું = food; થેલી = bag; વાનગી = dish
  દાદા = Grandpa; દાદી, બા = Grandma; કાકા, મામા = uncle; કાકી, માસી, મામી = aunt; સાહેબ = sir
  બપોર = afternoon; રાત, રાત્રિ, રાત્ર = night; અઠવાડિયું = week; તારીખ = date; વરસ = year; વાળ = hair
  તાલુકો = taluka; સમાવેશ = inclusion; કાળ = period; જુવાર = jowar; દાળ = dal; દહીં = curd
  ગોળ = jaggery; બેટા = dear; આરોપી = accused; દર્શન = darshan; સ્વાગત = welcome; રિક્ષા = rickshaw
  સાડી = saree; ગ્રંથ = book; કિલ્લો = fort; વ્યવસ્થા = arrangement; વિભાગ = department
  બેઠક = meeting; આદેશ = order; કોશિશ = attempt; મહેનત = hard work; જાણ = knowledge; રૂપ = form
  પ્રારંભ = start; જીવ = life; વ્યવહાર = transaction; યાર = friend; અધિનિયમ = act; અધ્યાપક = professor
  અનુભૂતિ = feeling; અનુયાયી = follower; અન્યાય = injustice; અવગણના = neglect; અવસ્થા = state
  આગ્રહ = insistence; આજ્ઞા = order; આળસ = laziness; આંતરડું = intestine; ઇલાજ, ઉપચાર = treatment
  ઉચ્ચાર = pronunciation; ઉછેર = upbringing; ઉત્પત્તિ = origin; ઉદ્ઘાટન = inauguration
  ઊલટી = vomiting; એલચી = cardamom; ઓળખાણ = acquaintance; કથન = statement; કમી = shortage
  કષ્ટ = hardship; કામદાર = worker; કામકાજ = work; કિનારો = coast; કોથમીર = coriander; કોથળી = bag
  ક્રોધ, રોષ = anger; ગધેડો = donkey; ગર્ભ = foetus; રીંગણ = brinjal; લિંગ = gender; વખાણ = praise
  લોકશાહી = democracy; વડીલ = elder; વતન = hometown; વરાળ = steam; વહુ = daughter-in-law
  વાંસ = bamboo; વિદ્વાન = scholar; વ્યસન = addiction; શરબત = sherbet; શેરડી = sugarcane
  સભ્યતા = civilization; સમાનતા = equality; સંપ્રદાય = sect; સંશોધક = researcher; સાળો = brother-in-law
  સૂર્યાસ્ત = sunset; સ્વચ્છતા = cleanliness; સ્વતંત્રતા = independence; હદ = limit; હાનિ = harm
  હીરો = diamond; હૈયું = heart; કોલ, કૉલ = call; નિષેધ = prohibition; પ્રસૂતિ = delivery; બર્થ = berth
  સહકર્મી = colleague; પ્રશ્નપત્ર = question paper; આડઅસર = side effect; ઘેન = drowsiness
  મલમ = ointment; હોડકું = boat; સગું = relative; પગારવધારો = pay rise; ખીલી = nail; પાટો = bandage
  હપ્તો = instalment; ફકરો = paragraph; હસ્તકલા = handicraft; કચરાપેટી = dustbin; કફ = phlegm
  દસ્તાવેજ = document; ઓળખપત્ર = identity card; જંતુનાશક = pesticide; માતાપિતા, મમ્મી પપ્પા = parents
  ભાઈબહેન, ભાઈ બહેન = sibling; નોકરિયાત = employee; અર્થવ્યવસ્થા = economy; ગઠબંધન = alliance
  જણ, જન = person; પદ = post; દેહ, કાયા = body; દ્વાર = gate; નારી = woman; નિધન, મરણ = death
  દ્રશ્ય = scene; દ્રષ્ટિ = vision; દુષ્કાળ = drought; નિરાકરણ = solution; નિર્દેશક = director
  પંક્તિ = line; પાડોશી = neighbour; પ્રણાલી = system; મઝા = fun; મરજી = wish; માંગણી = demand
  મુસીબત = trouble; રોજગારી = employment; વાંચન = reading; વ્યાપાર = trade; સદસ્ય = member
  સમજણ = understanding; સમારોહ = ceremony; સ્ત્રોત = source; હક્ક = right; આયોગ = commission
  અધ્યયન = study; કહાની = story; તટ = coast; યાત્રા = journey; વિદેશ = foreign country; મહોત્સવ = festival
  વડાપ્રધાન, પ્રધાનમંત્રી, પ્રધાન મંત્રી = prime minister; મુખ્યમંત્રી = chief minister; મુખ્યમથક = headquarters
  મહત્વ, મહત્ત્વ = importance; શુભકામના = best wishes; છાંયડો = shade; અસુવિધા = inconvenience
  કિમી = km; સેમી = cm; કિગ્રા = kg; મિલી = ml; ડબ્બી = container; હોટલ = hotel; દાન = donation
  વારો = turn; વાંક = fault; મન = mind; રજા = holiday; કમર = back
  મગર = crocodile; મીઠાઈ = sweets; દૂધવાળો = milkman; દુકાનવાળો = shopkeeper; રિક્ષાવાળો = rickshaw driver
  ખાતું = account; મકાન = building; પેન્ટ = trousers; કરવેરો = tax; મનાઈ = prohibition
  બૂટ = shoes; દ્રાક્ષ = grapes; છોકરો = boy; શાહી = ink; હોસ્ટેલ, છાત્રાલય = hostel; દોરો = thread
  એપ = app; કતાર = queue; રોટલી = roti; પાનું = page; સાસુ સસરા = in-laws; ભાગ = part; દોડ = race
  શખ્સ = man; છાત્ર = student; દશક = decade; ઉદ્દેશ્ય = objective; સંવિધાન = constitution; તસ્વીર = photo
  પાલિકા = municipality; દિમાગ = mind; સવલત = facility; યાત્રિક = pilgrim; સ્વાતંત્ર્ય = freedom
  આભાર = thank you; એસી = AC; ડેમ = dam; મોલ = mall; અન્ન = food; ચેક = cheque; મોબાઇલ ફોન, મોબાઈલ ફોન = mobile phone
  હાજરી = attendance; ધોરણ = standard; મરચું = chilli; ફોલ્લી = rash; બચ્ચું = baby; મગ = moong; સર્વે = survey
  ઘી = ghee; કિલોમીટર = kilometre; લિટર = litre; રંગ = colour; કેન્દ્ર = centre; પડોશી = neighbour; ટાયર = tyre
  મીઠું = salt; વસ્ત્ર = clothes; છૂટા, છૂટા પૈસા = small change; હાર્ટ એટેક = heart attack; અવાજ = voice
  ચોરી = theft; શરત = condition; ચટણી = chutney; પેટ્રોલ પંપ = petrol pump; એટીએમ = ATM; હોળી = Holi
  ગણિત = maths; કઠોળ = pulses; ચણા = chickpeas; ગામડું = village
  જીરું = cumin; દીપડો = leopard; કામવાળી = maid; સંકોચ = hesitation; કમળો = jaundice; ઝાડા = diarrhoea
  પંચર = puncture; રોપવે = ropeway; એક્સ રે = X-ray; ઓટીપી = OTP; જીવાત = insects; મોજાં = socks; ચંપલ = slippers
  સેન્ડલ = sandals; ઝઘડો = quarrel; હાલત = condition; ખેતર = field; સરકારી શાળા = government school
  રેલવે સ્ટેશન = railway station
  મા = mother
  મોડેલ, મૉડેલ, મોડલ = model
  વૃદ્ધ = elderly person; શાકવાળો = vegetable seller
  કમ્પ્યુટર, કોમ્પ્યુટર = computer
  દીવાસળી = match; ગભરામણ = anxiety; કામનું ભારણ = workload
  પાવડર, પાઉડર = powder; બિસ્કિટ = biscuit; કોયડો = puzzle; કક્ષ = room
  હાથ = hand; હાથો = handle; હાથી = elephant; સિંહ = lion; કૂલી = porter; પૂર્વ = east; મોજું = sock; તલ = sesame
  બાટલો = cylinder; ચીપિયો = tongs; વેલણ = rolling pin; તવી = griddle; આંચ = flame; રોટલો = rotla
  લોકગાયક = folk singer; ઝભ્ભો = kurta; ખાદી = khadi; પરોઢિયું = dawn; ખાબોચિયું = puddle; નહેર = canal
  ચીકી = chikki; ચાડિયો = scarecrow; ગમાણ = manger; ફૂલહાર = garland; સરગવો = drumstick; કૂંડું = pot
  તોરણ = toran; બત્તી = light; ચલણી નોટ = banknote; પહોંચ = receipt; દફતર = school bag; બાંધણી = bandhani
  જાહેરખબર = advertisement; દરિયાકાંઠો = coast; ભેજ = humidity; આગાહી = forecast
  મિકેનિક = mechanic; ફેરિયો = hawker; ગાઢ ધુમ્મસ = thick fog; ઊણપ = deficiency
  રાહદારી = pedestrian; પુનરાવર્તન = revision; શોધનિબંધ = thesis; ગુંદર = glue; ફટાકડો = firecracker
  નૌકાવિહાર = boating; કન્યા = bride; સમયપત્રક = timetable; પહેરવેશ = costume; પાંદડું = leaf
  સ્ટેશન માસ્તર = station master; ભલામણપત્ર = recommendation letter; ઠળિયો = seed; કચરો = rubbish
  દાદા દાદી, નાના નાની = grandparents
  ચોટ = injury; તંત્ર = administration; ફુરસદ, નવરાશ = free time; લગ્નતિથિ = wedding anniversary
  આંદોલન = movement; મહેરબાની, ઉપકાર = favour; સન્માન = honour; અફવા = rumour
  સેન્ટિમીટર = centimetre; સંરક્ષણ = defence; કાર્યક્રમ = programme; કદમ = step; કાજુ = cashew; ઋણ = debt
  ગતિ અવરોધક = speed breaker; ગતિ મર્યાદા = speed limit; દિવ્યાંગ = disabled person; પૂંઠું = cover
  મહિલા ડૉક્ટર = lady doctor; કાળું પાટિયું = blackboard; મેડિકલ કોલેજ = medical college; ચા નાસ્તો = tea and snacks
  સવારનો નાસ્તો = breakfast; શિક્ષક દિન = Teachers' Day; જાહેર રજા = public holiday; પ્રસૂતિની પીડા = labour pain
  શૈક્ષણિક વર્ષ = academic year; માધ્યમિક શાળા = secondary school; સત્ર = term; વરિષ્ઠ નાગરિક = senior citizen
  કેસર કેરી = Kesar mango; પાકું બિલ = proper bill; બિયારણ = seeds
  ના = refusal
  જંતુનાશક દવા = pesticide; વાલી મીટિંગ = parents' meeting; કામકાજનો દિવસ = working day; મુલાકાતનો સમય = visiting hours
  ઉત્તર દિશા = north; દક્ષિણ દિશા = south; પૂર્વ દિશા = east; પશ્ચિમ દિશા = west; પહેલો નંબર = first rank`);

export const PREFERRED_ADJECTIVES = parseTable(`
  બીજું, અન્ય = other; પહેલું, પ્રથમ = first; ગયું, ગઈ, છેલ્લું, ગત = last; આખું = whole
  આવતું, આગામી, હવે પછીનું, આગલું = next; ચોક્કસ = specific; સામાન્ય = common; મુખ્ય = main
  નાનું = small; વિશાળ = huge; મોટું = big; સાચું = true; યોગ્ય = suitable; વ્યાપક = widespread
  સરખું, સમાન = similar; સરસ = nice; સંભવિત = possible; પૂરું = full; ઝડપી = fast; વહેલું = early
  નોંધપાત્ર = significant; સંપૂર્ણ = complete; સ્થિર = stable; એકમાત્ર = only; પાછલું = previous
  નજીકનું = nearby; જોરદાર = strong; કડક = strict; સક્ષમ = capable; હાલનું, વર્તમાન = current
  દૂરનું = distant; અઘરું = difficult; ઉદાસ = sad; જાડું = thick; સરળ = easy; ચાલુ = on
  બેચેન = restless; અજાણ્યું = unknown; બનાવટી = fake; વાજબી = reasonable; માન્ય = valid
  બાકી = pending; પાકું = ripe; અયોગ્ય = inappropriate; હળવું = light; બાહ્ય = external
  સ્વાભાવિક = natural; જીવંત = alive; વૃદ્ધ = elderly; પ્રચલિત = prevalent; વ્યક્તિગત = personal
  શૈક્ષણિક = educational; દુઃખી = sad; ઝીણું = fine; સ્વસ્થ = healthy; વિશિષ્ટ = specific
  અસલ = original; મધ્યમ = medium; ઉપરનું = upper; ટકાઉ = durable; ઘાયલ = injured; જૈવિક = biological
  તીખું = spicy; સંયુક્ત = joint; સગું = own; પુખ્ત = adult; હાનિકારક = harmful; સરકારી = government
  ઊભું = standing; પ્રતિબંધિત = prohibited; કહેવાતું = so-called; રોજનું = daily; સ્થાયી = permanent
  ગળ્યું = sweet; પ્રિય, મનપસંદ = favourite; બરાબર, ઠીક = fine; અલગ અલગ, જુદા જુદા = different
  પોતાનું = own; વધારે, વધુ = high; ઓછું = low; દૂર = far; નજીક = close; મજામાં = fine
  મહત્વનું, મહત્ત્વનું, મહત્વપૂર્ણ, મહત્ત્વપૂર્ણ, અગત્યનું = important; તાકીદનું = urgent; નક્કી = fixed
  પૂર્ણ = complete; રદ = cancelled; મંજૂર = approved; દાખલ = admitted; ખાટું = sour; ખલાસ = finished
  સુખદ = pleasant; સુપ્રસિદ્ધ, વિખ્યાત, મશહૂર, જાણીતું = famous; વિપરીત = opposite; વફાદાર = loyal
  લાયક = eligible; વધારાનું = additional; સંમત, સહમત = in agreement; વરસાદી = rainy; વાસી = stale
  એકમાર્ગી = one-way; કિંમતી = valuable; આસાન = easy; આઝાદ = free; ઉપરોક્ત = above; ઉપસ્થિત = present
  ગ્રામ્ય = rural; વન્ય = wild; વિભિન્ન = various; વ્યવસાયિક = professional; વ્યાપારી = commercial
  શામેલ, સમાવિષ્ટ = included; સમસ્ત = entire; સંભવ = possible; અધિક = more; અદભુત = wonderful
  સંરક્ષિત = protected; નિર્મિત = made; આયાતી = imported; સુતરાઉ = cotton; બાકીનું = remaining
  જોવાલાયક = worth seeing; સારું = good; વિનામૂલ્યે = free; સામેલ = included; ગાયબ = missing
  વર્ષીય = year-old; ભેગું = together; નાપાસ = unsuccessful; દોષી, દોષિત = guilty
  પૂરતું = enough; બહારનું = outside; સાવધાન = beware; બાજુનું = adjacent
  નીચેનું = lower; પાછળનું = back; સામેનું = opposite; શુદ્ધ = pure; સીધું = straight; લીલું = green
  બીમાર, માંદું = ill; વળતું = return; અનામત = reserved; ફુલ = full; ફરજિયાત = compulsory; આવશ્યક = essential
  બંધ = closed; આરક્ષિત = reserved; આગળનું = front
  પ્રાયોગિક = practical; ખાટુંમીઠું = sweet and sour; વિનયી = polite; પોચું = soft; ચિંતિત = worried
  જર્જરિત = dilapidated; કંટાળેલું = bored`);
