/** Rows of `VERB_SENSES` for a noun, an adjective or an adverb that changes the sense of its verb. */
export const VERB_IDIOMS = `
  ચોટ લાગવું = get hurt:d; કરંટ લાગવું = get an electric shock:d; ચેપ લાગવું = get an infection:d
  આઘાત લાગવું, આંચકો લાગવું = be shocked:d; લોટરી લાગવું = win the lottery:d; લૂ લાગવું = get heatstroke:d
  નોકરી લાગવું = get a job:d; શરમ લાગવું = feel shy:d; એકલું લાગવું = feel lonely:d; દુઃખ લાગવું = feel hurt:d
  ખરાબ લાગવું = feel bad:d|look bad:i; કામે લાગવું = get to work:i; પગે લાગવું = bow to:t
  ટેવ પડવું, આદત પડવું = get used to:d; ભૂલું પડવું = get lost:i; છૂટું પડવું = separate:i
  ખ્યાલ આવવું, ભાન થવું, અહેસાસ થવું = realize:d; ખ્યાલ હોવું = know:d; શંકા હોવું = suspect:dc|have doubts:d|have doubts:i
  દયા આવવું = feel sorry for:d
  બગાસું આવવું, બગાસું ખાવું = yawn:d; હેડકી આવવું = have hiccups:d; ઓડકાર આવવું = burp:d; આળસ આવવું = feel lazy:d
  ગભરાટ થવું, ગભરામણ થવું = feel nervous:d; ઈર્ષા થવું, ઈર્ષ્યા થવું = be jealous:d; સંતોષ થવું = be satisfied:d
  પસ્તાવો થવું, અફસોસ થવું = regret:d; ગર્વ થવું = feel proud:d; રાહત થવું = feel relieved:d; શોખ હોવું = be fond of:d
  ખાલી ચડવું, ખાલી ચઢવું = feel numbness:d; શ્વાસ ચઢવું, હાંફ ચડવું = get breathless:d; ગુસ્સો ચડવું = get angry:d
  ભરોસો હોવું = trust:+પર|be confident:d; ઝઘડો કરવું = quarrel:i; ગુસ્સો કરવું = get angry:i
  ધીરજ રાખવું = be patient:i; હિંમત રાખવું = be brave:i; ખ્યાલ રાખવું = take care:i; નજર રાખવું = keep an eye:i
  સાવચેતી રાખવું, સાવધાની રાખવું = be careful:i; ચાલુ રહેવું = continue:i; ચૂપ રહેવું = keep quiet:i
  સાથે રાખવું = carry:t; કાબૂમાં રાખવું = control:t; મુલતવી રાખવું, મોકૂફ રાખવું = postpone:t
  કામે રાખવું, નોકરીએ રાખવું = hire:t; ભાડે રાખવું = rent:t; ભાડે મળવું = rent:d|be available for rent:i
  ઉછીનું આપવું, ઉધાર આપવું = lend:t; ઉધાર લેવું = borrow:t; ટેકો દેવું = lean:i; ધ્યાન દોરવું = draw attention:i
  કચરો વાળવું, ઝાડુ મારવું = sweep:i; પોતું કરવું, પોતું મારવું = mop:i; પથારી કરવું = make the bed:i
  દીવો કરવું = light a lamp:i; વઘાર કરવું = temper:t; રક્તદાન કરવું = donate blood:i; ડાયલ કરવું = dial:t
  લોગ ઇન કરવું, લોગિન કરવું = log in:i; ટો કરવું = tow:t; ટૂંકું કરવું = shorten:t; ફુલ કરવું = fill up:t
  તૈયારી કરવું = prepare:t; ઉતાવળ કરવું = hurry:i; મોડું કરવું, વાર કરવું = delay:i
  છાલ ઉતારવું, છાલ કાઢવું = peel:+નું|peel:t; નીચે ઊતરવું = get down:i
  વજન ઉતારવું, વજન ઘટાડવું = lose weight:i; ગળે ઊતરવું = be convinced by:d; ગળે મળવું, ગળે લગાવવું = hug:t
  બ્રેક મારવું = brake:i; હોર્ન મારવું = honk:i; આંટો મારવું, ચક્કર મારવું, લટાર મારવું = take a stroll:i
  ગપ્પાં મારવું = chat:i; કૂદકો મારવું, છલાંગ મારવું = jump:i; ડૂબકી મારવું = take a dip:i; આંખ મારવું = wink:i
  મારી નાખવું, મારી નાંખવું = kill:t; માર મારવું = beat:t; માર ખાવું = get beaten:i; દયા ખાવું = pity:t
  ઝોકું ખાવું = doze:i; થાક ખાવું = rest:i; ખોટ ખાવું = make a loss:i; સોગંદ ખાવું, કસમ ખાવું = swear:i
  ફાયદો ઉઠાવવું, લાભ ઉઠાવવું, લાભ લેવું = take advantage:i; વાંધો ઉઠાવવું, વાંધો લેવું = object:i
  વાત કાપવું = interrupt:t; ફોન કાપવું = hang up:i; ફોન લગાવવું, ફોન જોડવું = call:t; ધ્યાનથી સાંભળવું = listen carefully:i
  પાછું ફરવું, પરત ફરવું = come back:i; પાછું મળવું = get back:d|be returned:i; પાછું મૂકવું = put back:t
  પાછું મોકલવું = send back:t; પાછું લાવવું = bring back:t; આગળ વધવું = move forward:i; ઊભું રહી જવું = stop:i
  મન પર લેવું = take to heart:t; ખબર કાઢવું = visit:+નું|visit:t; ખબર પૂછવું = ask after:+નું|ask after:t
  રસ્તો ભૂલવું = lose the way:i; હિંમત હારવું = lose heart:i; હાર માનવું = give up:i; ભાગ પાડવું = divide:t
  છૂટી જવું = be missed:i; ઊડી જવું = fly away:i; ભાગી જવું = run away:i
  બચી જવું = survive:h|be saved:i; ઉપાડી જવું = take away:t; ફાડી નાખવું = tear up:t; ખૂટી જવું = run out:i
  પહેરી લેવું = put on:t; સૂઈ રહેવું = lie down:i; જોઈ લેવું = check:t; ભરી દેવું = fill:t; ચાલ્યું જવું = go away:i
  તાળું ખોલવું = unlock:t; પાણી પાવું = water:t; નજરે પડવું = be seen:i
  ગરમ થવું = get hot:i; ઠંડું થવું, ઠંડું પડવું = get cold:i; ભીનું થવું = get wet:i; ગંદું થવું = get dirty:i
  સાજું થવું = recover:i; શાંત થવું = calm down:i; ખરાબ થવું = go bad:i
  એકત્ર થવું, એકઠું થવું = gather:i; હેરાન કરવું = bother:t; હેરાન થવું = suffer:i; નક્કી થવું = be fixed:i
  સાચું નીકળવું = turn out to be true:i; ખોટું નીકળવું = turn out to be wrong:i; ખરાબ નીકળવું = turn out to be bad:i
  તૈયાર કરવું = prepare:t; પગલું ભરવું = take steps:i
  નાપાસ થવું = fail:+માં|fail:i; બરાબર થવું, ઠીક થવું = be fine:i; ઠંડી ચડવું, ઠંડી ચઢવું = feel cold:d; લગ્ન થવું = get married:i
  લેતું આવવું = bring:t; લેવા જવું = go to get:t
  ખોટ જવું, ખોટ થવું = make a loss:d; પ્રેમ થવું = fall in love:d; ચાર્જ થવું = charge:i; સુકાઈ જવું = dry up:i
  ભાખોડિયાં ભરવું = crawl:i; રંગ કરવું = paint:t; તોફાન કરવું = make mischief:i
  આસમાને પહોંચવું, આસમાને જવું = soar:i; ધક્કો ખાવું = make a futile trip:i
  કામ પડવું = need help:d; વિચાર કરવું = think:i; ચર્ચા કરવું = discuss:t; મુલાકાત થવું = meet:d
  રજા પાડવું, રજા રાખવું = take a day off:i; આશા છોડવું = give up hope:i
  અસર થવું = have an effect:i; મોઢે કરવું = memorize:t; હાજરી આપવું = attend:+માં|attend:t; ભાગ લેવું = take part:i
  માફી આપવું = forgive:t; દમ તોડવું = die:i; તાવ ચડવું, તાવ ચઢવું = have a fever:d; કામ કરાવવું = get work done:i
  વિશ્વાસ હોવું = be sure:dc|trust:d+પર|be confident:d; કહ્યું માનવું = obey:t
  ધ્યાનમાં આવવું = notice:d|be noticed:i; મૂડ હોવું = be in the mood:d
  ગાળ આપવું, ગાળ દેવું = swear at:t; ગાળ બોલવું = swear:i; દગો આપવું, દગો દેવું, દગો કરવું = betray:t; તાળું વાસવું = lock:t
  શરત મારવું, શરત લગાવવું = bet:i; સીટી મારવું = whistle:i; થપ્પડ મારવું, તમાચો મારવું, લાફો મારવું = slap:t
  વાત બદલવું = change the subject:i; ઘર બદલવું = move house:i; હાથ જોડવું = fold hands:i; પ્રસ્તાવ મૂકવું = propose:t
  કામમાં આવવું = be useful:i; નામ લખાવવું, નામ નોંધાવવું = register:i; ફરિયાદ લખાવવું = file a complaint:i`;
