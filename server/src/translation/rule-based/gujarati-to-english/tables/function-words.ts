import { parseTable } from '../../parse-table';
import type { Category } from '../tree';

const PRONOUNS = parseTable(`
  કંઈ, કંઇ, કાંઈ, કંઈક, કાંઈક, કશું, કશુંક = something; કંઈ પણ, કંઈપણ, કશું પણ, ગમે તે = anything
  કોઈક = someone; કોઈ બીજું = someone else; બધું, બધું જ, બધુંય = everything; બધા, બધાં, સૌ, સહુ, દરેક જણ, બધા લોકો = everyone
  એકબીજા, એકમેક = each other; તે લોકો, એ લોકો = they; આ બધું = all this; બીજું કોઈ = someone else
  બીજું કંઈ, બીજું કશું = something else; જે કંઈ, જે પણ, જે કંઈ પણ = whatever; જે કોઈ = whoever
  બીજું કોણ = who else; બીજું શું = what else
  આવું = this; એવું = that`);

const DETERMINERS = parseTable(`
  આ = this; તે, એ, પેલું = that; જે = which; કયું, કઈ, કઇ = which; કોઈ, કોઈક, અમુક, કંઈ = some
  કોઈ પણ, કોઈપણ, એક પણ, એકેય, ગમે તે = any; દરેક, દર, પ્રત્યેક = every; પ્રતિ = per; બંને, બન્ને, બેઉ = both
  બધું, તમામ, સર્વ = all; કેટલાક, કેટલીક, કેટલુંક, કેટલોક, કેટલાંક = some; કેટલું = how much
  ઘણું, ઘણું બધું, ઘણા બધા, ઘણી બધી, પુષ્કળ, બહુ, ખૂબ = a lot of; અનેક, કેટલાય = many
  થોડું, થોડુંક, થોડાક, થોડીક = some; વધુ, વધારે = more; ઓછું = less; પૂરતું = enough
  આવું, એવું, તેવું = such; કેવું = what kind of; શું, શી, શો = what; આટલું, એટલું, તેટલું, આટલું બધું = so much
  આ જ, એ જ, તે જ = the same; સૌથી વધુ, સૌથી વધારે = the most; બીજું કોઈ = any other
  મોટા ભાગનું, મોટાભાગનું = most; વધુ પડતું, વધારે પડતું = too much; હજી એક, વધુ એક = one more
  હજારો = thousands of; સેંકડો = hundreds of; લાખો = millions of; કરોડો = crores of
  ડઝનેક = dozens of; અડધું = half; બીજું એક = another
  નો = no`);

/** Words that modify an adjective, an adverb or a numeral. */
const DEGREE_WORDS = parseTable(`
  ખૂબ, ખુબ, બહુ, ઘણું, ખૂબ જ, બહુ જ, અતિ = very; અત્યંત, અતિશય = extremely; વધુ, વધારે = more
  સૌથી, સૌથી વધુ, સૌથી વધારે = most; ઓછું = less; થોડું, જરા, સહેજ, થોડુંક = a little
  આટલું, એટલું, તેટલું, આટલું બધું = so; કેટલું = how; વધુ પડતું, વધારે પડતું = too
  એકદમ, તદ્દન, સાવ, બિલકુલ = completely; લગભગ, આશરે, અંદાજે = about; ફક્ત, માત્ર, કેવળ = only
  ઓછામાં ઓછું = at least; વધુમાં વધુ = at most`);

const ADVERBS = parseTable(`
  ક્યાં = where; ક્યાંથી = from where; ક્યારે = when; ક્યારથી = since when; કેમ, શા માટે = why
  કેવી રીતે, કઈ રીતે = how; ક્યાં સુધી, કેટલો સમય = how long; કેટલી વાર = how many times
  કેટલા વાગ્યે, કેટલા વાગ્યા = what time; અહીં, અહીંયા, અહિયાં = here; ત્યાં = there; અહીંથી = from here
  ત્યાંથી = from there; ક્યાંક, ક્યાંય = somewhere; બધે = everywhere; આજે = today
  કાલે, આવતીકાલે, આવતી કાલે = tomorrow; ગઈકાલે, ગઈ કાલે = yesterday; આજે રાત્રે, આજ રાત્રે = tonight
  ગઈકાલે રાત્રે, ગઈ રાત્રે, ગઈ કાલે રાત્રે = last night; આજે સવારે = this morning
  આજે સાંજે = this evening; આજે બપોરે = this afternoon; પરમ દિવસે = the day after tomorrow
  કાલે સવારે, આવતીકાલે સવારે = tomorrow morning; કાલે સાંજે, આવતીકાલે સાંજે = tomorrow evening
  હવે, અત્યારે = now; હમણાં, અત્યારે જ = right now; હમણાં જ = just; હાલમાં, હાલ = currently
  હજી, હજુ, હજી પણ, હજુ પણ, હજી સુધી, હજુ સુધી = still; અત્યાર સુધી, અત્યાર સુધીમાં = so far
  ક્યારેય, કદી, કદાપિ, ક્યારેય પણ = ever; ક્યારેક, કોઈ વાર, કેટલીકવાર, કેટલીક વાર = sometimes
  હંમેશા, હંમેશાં, કાયમ = always; ઘણી વાર, ઘણીવાર, વારંવાર, ઘણી વખત = often
  રોજ, દરરોજ = every day; ફરી, ફરીથી, ફરી વાર = again; ફરી એક વાર, ફરી એકવાર = once again
  એક વાર, એકવાર, એક વખત = once; બે વાર, બે વખત = twice; પહેલી વાર, પ્રથમ વખત = for the first time
  પછી, ત્યારે, ત્યાર પછી, ત્યારપછી, ત્યારબાદ, ત્યાર બાદ = then; પછીથી, બાદમાં, પાછળથી = later
  ત્યારથી = since then; પહેલાં, પહેલા = first; અગાઉ = earlier; પહેલેથી, પહેલેથી જ = already
  તરત, તરત જ, તાત્કાલિક = immediately; જલદી, જલ્દી, ટૂંક સમયમાં = soon; ઝડપથી = quickly
  ધીમે ધીમે, ધીરે ધીરે, ધીમે, ધીરે, ધીમેથી = slowly; કદાચ = perhaps; ખરેખર = really
  જરૂર, ચોક્કસ, ચોક્કસપણે = definitely; બિલકુલ, જરાય, જરા પણ = at all; ફક્ત, માત્ર = only
  ખૂબ, બહુ, ઘણું, ખૂબ જ, બહુ જ = a lot; વધુ, વધારે = more; ઓછું = less; થોડું, જરા = a little
  સૌથી વધુ = the most; વધુ પડતું, વધારે પડતું = too much; લગભગ = almost; અંદર = inside
  બહાર = outside; ઉપર = up; નીચે = down; આગળ = ahead; પાછળ = behind; સાથે, સાથે મળીને = together
  નજીક, નજીકમાં, પાસે, આસપાસ = nearby; દૂર = away; પાછું = back; આમ, આ રીતે, આવી રીતે = in this way
  એમ, તેમ = so; જાતે = oneself; સામાન્ય રીતે = usually; ખાસ કરીને = especially
  ઉદાહરણ તરીકે, દાખલા તરીકે = for example; આ ઉપરાંત, ઉપરાંત, વધુમાં, વળી = in addition
  આખરે, છેવટે, અંતે = finally; શરૂઆતમાં = initially; તાજેતરમાં = recently; આજકાલ = these days
  મોટે ભાગે, મોટાભાગે, મોટા ભાગે = mostly; વગેરે = etc.; સમયસર = on time; બરાબર = properly
  કૃપા કરીને, મહેરબાની કરીને, કૃપા કરી, મહેરબાની કરી, કૃપયા, પ્લીઝ = please; ભૂલથી = by mistake
  ડાબે, ડાબી બાજુ, ડાબી તરફ = left; જમણે, જમણી બાજુ, જમણી તરફ = right; સારી રીતે = well
  ચાલો, ચાલ = come on; આ દરમિયાન, દરમિયાન = meanwhile; પરિણામે = as a result; હકીકતમાં = in fact
  તુરંત = immediately; થોડીવાર, થોડી વાર = for a while; અત્રે = here; સામાન્યતઃ = generally
  મોટેભાગે = mostly; તદુપરાંત = moreover; વિશ્વભરમાં, દુનિયાભરમાં = around the world; ખુદ, સ્વયં = oneself
  આસાનીથી = easily; વાસ્તવમાં = actually; મુખ્યત્વે = mainly; અત્યારથી = already; હવેથી = from now on
  ક્રમશ = respectively; બીજી બાજુ, બીજી તરફ = on the other hand; એ જ રીતે, તેવી જ રીતે = similarly
   સાથે જ = also; મોટેથી = aloud; જોરથી = loudly; વહેલી તકે = as soon as possible
  અગાઉથી = in advance
  આખી રાત = all night; આખો દિવસ = all day; એક સાથે, એકસાથે = together; એક સમયે, એક વખતે = at a time
  દિવસમાં બે વાર = twice a day; દિવસમાં એક વાર = once a day; દિવસમાં ત્રણ વાર = three times a day; પગપાળા = on foot
  ધોધમાર = heavily
  થોડી વારમાં, થોડીવારમાં = in a little while; ફરી ક્યારેક = some other time
  બહારથી = from outside; અંદરથી = from inside; રસ્તામાં = on the way
  કાલે રાત્રે, આવતીકાલે રાત્રે = tomorrow night; ખાલી પેટે, ભૂખ્યા પેટે = on an empty stomach
  આ વખતે = this time; ગયા વખતે, ગઈ વખતે = last time; દર વર્ષે = every year; ઘરેથી = from home
  ગઈકાલે સાંજે = yesterday evening; ગઈકાલે સવારે = yesterday morning
  પહેલાં કરતાં, પહેલા કરતા = than before; ધાર્યા કરતાં, ધાર્યા કરતા = than expected
  ગમે ત્યારે = at any time; ગમે ત્યાં = anywhere; આજીવન = for life
  સાચવીને, સંભાળીને = carefully
  સૌથી ઉપર = at the top; સૌથી નીચે = at the bottom; સૌથી આગળ = at the front; સૌથી પાછળ = at the back
  ચાર રસ્તે = at the crossroads; રોજ સવારે, દરરોજ સવારે = every morning
  રોજ સાંજે, દરરોજ સાંજે = every evening; રોજ રાત્રે, દરરોજ રાત્રે = every night
  મોડે સુધી = until late; મોડી રાત સુધી = until late at night; મોડી રાત્રે = late at night; વહેલી સવારે = early in the morning
  કેટલી કેટલી વારે, કેટલી વારે = how often; અવારનવાર = often; ભાગ્યે જ = rarely; જેમ તેમ = somehow; ગમે તેમ કરીને = somehow
  આમતેમ, આમ તેમ = here and there; ચારે બાજુ, ચારે તરફ = all around; એક પછી એક = one by one; વારાફરતી = in turn
  જાણી જોઈને, જાણીજોઈને = on purpose; આપમેળે, આપોઆપ = automatically; હમણાં હમણાં, હમણાંથી = lately; આજ સુધી = until today
  શાંતિથી = calmly; ખુશીથી = gladly; ધ્યાનથી = carefully; મુશ્કેલીથી, માંડ માંડ = with difficulty; સદનસીબે = fortunately
  કોઈ દિવસ = ever; એકાંતરે, એકાંતરે દિવસે = every other day; ચોવીસે કલાક = around the clock; છેલ્લી ઘડીએ = at the last moment
  આવતી વખતે = next time; દર વખતે = every time; બીજે ક્યાંક, બીજે = elsewhere; મારા મતે, મારા ખ્યાલથી = in my opinion
  નાસ્તામાં = for breakfast; રાત્રે જમવામાં = for dinner; બપોરે જમવામાં = for lunch; આજે રાત્રે જમવામાં = for dinner tonight
  દેખાવમાં = in appearance
  નીચેનામાંથી = from the following; રૂબરૂ = in person; કટોકટીમાં = in an emergency; આજે સાંજ સુધીમાં = by this evening
  ગમે તે થાય = whatever happens; શું કામ = why`);

/** The English is empty where the word only resumes an earlier conjunction. */
const CONJUNCTIONS = parseTable(`
  અને, તથા = and; તેમજ, તેમ જ = as well as; અથવા, અથવા તો, યા = or; કે = that
  પણ, પરંતુ, કિંતુ, બલ્કે = but; તેથી, એટલે, માટે, આથી, તેથી જ, એટલે જ, એટલા માટે = so
  કારણ કે, કેમ કે, કારણકે, કેમકે = because; જો = if; તો = then; જ્યારે, જયારે = when; ત્યારે = then
  જ્યાં = where; ત્યાં = there; જ્યાં સુધી = as long as; ત્યાં સુધી, ત્યાં સુધીમાં = until then
  જ્યારથી = since; ત્યારથી = since then; જેથી, જેથી કરીને = so that; નહીંતર, નહીં તો, નહિતર = otherwise
  જોકે, જો કે, તેમ છતાં, છતાં, છતાં પણ, તેમ છતાં પણ = however; તોપણ, તો પણ, તોય = still
  ભલે = even if; જાણે, જાણે કે = as if; જેમ કે, જેમકે, જેવા કે, જેવાકે, જેવી કે, જેવાં કે = such as; એટલે કે, એટલેકે = that is; જેમ, જેમ જેમ = as
  જ્યારે પણ = whenever
  કે તરત, કે તરત જ = immediately; સિવાય કે = unless; કાં તો = either; જેના કારણે, જેને કારણે = due to which
  કાશ = if only`);

const PARTICLES = parseTable('જ = only; પણ, ય = also; તો, ને, ખરું, એ = ; સુધ્ધાં = even');

const NEGATIONS = parseTable('ન, ના, નહીં, નહિ, નહી = not');

/** Greetings and set replies, which stand between punctuation marks. */
const INTERJECTIONS = parseTable(`
  હા, હા જી, જી, જી હા = yes; ના, નહીં, ના જી = no; નમસ્તે, નમસ્કાર, હેલો = hello; આવજો = goodbye
  આભાર, ધન્યવાદ, તમારો આભાર, આપનો આભાર = thank you; માફ કરજો, માફ કરશો, માફ કરો, સોરી = sorry
  ખૂબ આભાર, ખૂબ ખૂબ આભાર, તમારો ખૂબ આભાર, તમારો ખૂબ ખૂબ આભાર = thank you very much
  કેમ છો, તમે કેમ છો, તું કેમ છે, કેમ છે = how are you; હું મજામાં છું, મજામાં છું = I am fine
  ઠીક છે, સારું, ભલે, બરાબર = okay; વાંધો નહીં, કંઈ વાંધો નહીં, કોઈ વાંધો નહીં = no problem
  સુપ્રભાત, શુભ સવાર = good morning; શુભ રાત્રિ = good night; અરે = oh; વાહ = wow
  જન્મદિવસની શુભકામનાઓ, જન્મદિવસની શુભેચ્છા, જન્મદિવસ મુબારક = happy birthday
  સાલ મુબારક, નૂતન વર્ષાભિનંદન = happy new year; ફરી મળીશું = see you again
  તમને મળીને આનંદ થયો = nice to meet you; સ્વાગત છે, પધારો, ભલે પધાર્યા = welcome
  ખબર નહીં, કોને ખબર = I do not know
  આપનું સ્વાગત છે, તમારું સ્વાગત છે, હાર્દિક સ્વાગત છે = welcome
  સાચવજો = be careful; શું ચાલે છે = what is going on
  ચિંતાની કોઈ વાત નથી = there is nothing to worry about
  આપ સૌનો આભાર, તમારા સૌનો આભાર, તમારા બધાનો આભાર = thank you all
  કંઈ નહીં, કાંઈ નહીં = never mind; એવું નથી, એમ નથી = it is not so; મને નથી લાગતું, મને એવું નથી લાગતું = I do not think so
  શું વાત છે = what is the matter; કેમ નહીં = why not; બિલકુલ નહીં, જરાય નહીં = not at all; હજી નહીં, હજુ નહીં = not yet
  રહેવા દો, રહેવા દે, જવા દો, જવા દે = let it be; કોઈ વાત નહીં = no problem; શાબાશ = well done; બસ કરો, બસ કર = that is enough
  જેવી તમારી મરજી, જેવી તમારી ઇચ્છા, જેમ તમે કહો તેમ = as you wish; સાચી વાત છે, સાચી વાત = that is true
  આટલું બસ છે, આટલું પૂરતું છે, એટલું બસ છે = this is enough; સમય થઈ ગયો, સમય થઈ ગયો છે = it is time`);

const NUMERALS = parseTable(`
  દોઢ = one and a half; અઢી = two and a half; સાડા = and a half; સવા = and a quarter
  બસો, બસ્સો = two hundred; દોઢસો = one hundred and fifty; અઢીસો = two hundred and fifty
  એક = one; એક બે = one or two; બે ત્રણ = two or three; ત્રણ ચાર = three or four
  ચાર પાંચ = four or five
  પોણા = a quarter less than
  ત્રણસો = three hundred; ચારસો = four hundred; પાંચસો = five hundred; છસો, છસ્સો = six hundred
  સાતસો = seven hundred; આઠસો = eight hundred; નવસો = nine hundred; એકસો = one hundred`);

/** Closed classes. A word in -ું stands for all its agreement forms. */
export const FUNCTION_WORDS: [Category, ReadonlyMap<string, string>][] = [
  ['pronoun', PRONOUNS],
  ['determiner', DETERMINERS],
  ['degree', DEGREE_WORDS],
  ['adverb', ADVERBS],
  ['conjunction', CONJUNCTIONS],
  ['particle', PARTICLES],
  ['negation', NEGATIONS],
  ['interjection', INTERJECTIONS],
  ['numeral', NUMERALS],
];

/** Titles, names that have several English forms, and the English function words that occur in transliterated names. */
export const TRANSLITERATED_WORDS = parseTable(`
  ડૉ, ડો = Dr.; શ્રી, મિ, મિસ્ટર, શ્રીમાન = Mr.; શ્રીમતી, મિસિસ = Mrs.; પ્રો = Prof.; સેન્ટ = St.
  ઑફ, ઓફ = of; ધ, ધી = the; એન્ડ, ઍન્ડ = and; ફૉર, ફોર = for; ટુ = to; ન્યૂ, ન્યુ = New
  ભારત = India; ભારતીય = Indian; અંગ્રેજી = English; અમેરિકા = America; ગાંધીજી = Gandhiji`);
