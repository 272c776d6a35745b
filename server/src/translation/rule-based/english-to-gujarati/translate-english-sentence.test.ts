import { translateEnglishSentence } from './translate-english-sentence';

type Row = [english: string, gujarati: string];

const ROWS_BY_TOPIC: Record<string, Row[]> = {
  agreement: [
    ['Where is the station?', 'સ્ટેશન ક્યાં છે?'],
    ['Where is the old mill?', 'જૂની મિલ ક્યાં છે?'],
    ['These tomatoes are not fresh.', 'આ ટામેટાં તાજાં નથી.'],
    ['The children are playing in the garden.', 'બાળકો બગીચામાં રમી રહ્યાં છે.'],
    ["My neighbour's dog barks.", 'મારા પડોશીનો કૂતરો ભસે છે.'],
    ['Grandmother came.', 'દાદી આવ્યાં.'],
    ['She came back alone.', 'તે એકલી પાછી આવી.'],
  ],
  'ergative and dative subjects': [
    ['The boy ate an apple.', 'છોકરાએ સફરજન ખાધું.'],
    ['I wrote a poem.', 'મેં કવિતા લખી.'],
    ['She brought a book.', 'તે પુસ્તક લાવી.'],
    ['I saw him crossing the road.', 'મેં તેને રસ્તો ઓળંગતાં જોયો.'],
    ['I like reading books.', 'મને પુસ્તકો વાંચવાં ગમે છે.'],
    ['I miss you.', 'મને તમારી યાદ આવે છે.'],
  ],
  possession: [
    ["I don't have any money.", 'મારી પાસે પૈસા નથી.'],
    ['She has two brothers.', 'તેને બે ભાઈઓ છે.'],
    ['I have had a cough for three days.', 'મને ત્રણ દિવસથી ઉધરસ છે.'],
  ],
  'tense and modality': [
    ['I used to live in Surat.', 'હું સુરતમાં રહેતો હતો.'],
    ["You don't have to come.", 'તમારે આવવાની જરૂર નથી.'],
    ['You should not smoke here.', 'તમારે અહીં ધૂમ્રપાન ન કરવું જોઈએ.'],
    ["He doesn't want to eat.", 'તે ખાવા માગતો નથી.'],
    ['Is it going to rain tomorrow?', 'શું કાલે વરસાદ પડવાનો છે?'],
    ['We were not invited.', 'અમને આમંત્રણ આપવામાં આવ્યું નહીં.'],
  ],
  negation: [
    ['She never eats meat.', 'તે ક્યારેય માંસ ખાતી નથી.'],
    ['The bus has still not come.', 'બસ હજી આવી નથી.'],
    ['Do not eat and run.', 'ખાઈને દોડશો નહીં.'],
    ['He left with no money.', 'તે પૈસા વગર નીકળ્યો.'],
    ['I want tea, not coffee.', 'મારે કોફી નહીં, પણ ચા જોઈએ છે.'],
    ['Nobody knows.', 'કોઈને ખબર નથી.'],
    ['We decided not to go.', 'અમે ન જવાનું નક્કી કર્યું.'],
    ['I neither drink nor smoke.', 'હું પીતો નથી અને ધૂમ્રપાન કરતો નથી.'],
    ["Please don't add sugar.", 'કૃપા કરીને ખાંડ નાખશો નહીં.'],
    ["It is true, isn't it?", 'તે સાચું છે, ખરું ને?'],
  ],
  questions: [
    ['How many rooms are there in the house?', 'ઘરમાં કેટલા રૂમ છે?'],
    ['Who did you meet?', 'તમે કોને મળ્યા?'],
    ['Whose book is this?', 'આ કોનું પુસ્તક છે?'],
    ['How much sugar do you want?', 'તમારે કેટલી ખાંડ જોઈએ છે?'],
    ['Does she like music?', 'શું તેને સંગીત ગમે છે?'],
    ['Could you tell me where the bank is?', 'તમે મને કહી શકશો કે બેન્ક ક્યાં છે?'],
    ["I don't know whether he is coming.", 'મને ખબર નથી કે તે આવી રહ્યો છે કે નહીં.'],
  ],
  'complex sentences': [
    ['If it rains, we will stay at home.', 'જો વરસાદ પડશે તો અમે ઘરે રહીશું.'],
    ['If you had asked, I would have come.', 'જો તમે પૂછ્યું હોત તો હું આવ્યો હોત.'],
    ['Do not go until I come.', 'હું ન આવું ત્યાં સુધી જશો નહીં.'],
    ['The boy who came is my friend.', 'જે છોકરો આવ્યો તે મારો મિત્ર છે.'],
    ['She said that she was ill.', 'તેણે કહ્યું કે તે બીમાર છે.'],
    ['"I am ready," said Priya.', 'પ્રિયાએ કહ્યું, "હું તૈયાર છું".'],
    ['He left without saying anything.', 'તે કંઈ કહ્યા વગર નીકળ્યો.'],
    ["He doesn't know how to swim.", 'તેને તરતાં આવડતું નથી.'],
    ['He is two years younger than me.', 'તે મારા કરતાં બે વર્ષ નાનો છે.'],
  ],
  'word choice': [
    ['Turn the fan off.', 'પંખો બંધ કરો.'],
    ['Drink boiled water.', 'ઉકાળેલું પાણી પીઓ.'],
    ['The cat is under the table.', 'બિલાડી ટેબલની નીચે છે.'],
    ['Keep the door closed.', 'દરવાજો બંધ રાખો.'],
    ['I have five years of experience.', 'મને પાંચ વર્ષનો અનુભવ છે.'],
    ['Come at six in the morning.', 'સવારે છ વાગ્યે આવો.'],
    ['Bring the charger.', 'ચાર્જર લાવો.'],
    ['Send the sweets.', 'મીઠાઈ મોકલો.'],
    ['Take a photo.', 'ફોટો પાડો.'],
    ['How long will it take?', 'કેટલો સમય લાગશે?'],
  ],
  attachment: [
    [
      'Do not give this medicine to children under 5 years.',
      'આ દવા 5 વર્ષથી ઓછી ઉંમરનાં બાળકોને આપશો નહીં.',
    ],
    ['People over 60 get a discount.', '60 વર્ષથી વધુ ઉંમરના લોકોને ડિસ્કાઉન્ટ મળે છે.'],
    ['Show me a phone under 10000 rupees.', 'મને 10000 રૂપિયાથી ઓછાનો ફોન બતાવો.'],
    ['I am standing outside gate number 2.', 'હું દરવાજો નંબર 2ની બહાર ઊભો છું.'],
    ['Please turn down the AC, I am feeling cold.', 'કૃપા કરીને એસી ધીમું કરો, મને ઠંડી લાગે છે.'],
    ['A kind woman gave us water.', 'દયાળુ મહિલાએ અમને પાણી આપ્યું.'],
    ['I have no idea where he is.', 'મને કોઈ ખ્યાલ નથી કે તે ક્યાં છે.'],
    ['Everyone stand up.', 'બધા ઊભા થાઓ.'],
    ['How much for this bag?', 'આ બેગની કિંમત કેટલી છે?'],
    ['Hurry up, or you will miss the bus.', 'ઉતાવળ કરો, નહીંતર તમે બસ ચૂકી જશો.'],
    ['The wound is not healing.', 'ઘા રુઝાતો નથી.'],
    ['He fell and cut his lip.', 'તે પડ્યો અને તેનો હોઠ કાપ્યો.'],
    ['Masala Tea 20', 'મસાલા ચા 20'],
    ['Tea Rs. 20', 'ચા 20 રૂપિયા'],
  ],
  postpositions: [
    ['Give me a ticket from Surat to Vadodara.', 'મને સુરતથી વડોદરાની ટિકિટ આપો.'],
    ['I have been ill for two weeks.', 'હું બે અઠવાડિયાંથી બીમાર છું.'],
    ['We walk by the lake.', 'અમે તળાવ પાસે ચાલીએ છીએ.'],
    ['I lost by two votes.', 'હું બે મતથી હારી ગયો.'],
    ['The shop is open from 9 to 5.', 'દુકાન 9 થી 5 સુધી ખુલ્લી છે.'],
    ['I have been here since 8.', 'હું 8 વાગ્યાથી અહીં છું.'],
    ['I get my salary on the seventh.', 'મને સાતમી તારીખે મારો પગાર મળે છે.'],
    ['Our train is coming to platform 3.', 'અમારી ટ્રેન પ્લેટફોર્મ 3 પર આવી રહી છે.'],
    ['We went to Law Garden.', 'અમે લો ગાર્ડન ગયા.'],
    ['Our village is close to the highway.', 'અમારું ગામ હાઇવેથી નજીક છે.'],
    ['We took a loan to buy a tractor.', 'અમે ટ્રેક્ટર ખરીદવા માટે લોન લીધી.'],
    ['Arrange the files by date.', 'તારીખ પ્રમાણે ફાઇલો ગોઠવો.'],
    ['I miss you all.', 'મને તમારા બધાની યાદ આવે છે.'],
    ['The price of raw material is high.', 'કાચા માલની કિંમત વધારે છે.'],
    ['He is three months old.', 'તે ત્રણ મહિનાનો છે.'],
  ],
  'senses in context': [
    ['We eat dates in winter.', 'અમે શિયાળામાં ખજૂર ખાઈએ છીએ.'],
    ['Do not sit in the sun.', 'તડકામાં બેસશો નહીં.'],
    ['Apply the cream.', 'ક્રીમ લગાવો.'],
    ['My uncle had a heart attack.', 'મારા કાકાને હૃદયરોગનો હુમલો આવ્યો.'],
    ['He got heartburn.', 'તેને છાતીમાં બળતરા થઈ.'],
    ['The child may have a fever.', 'બાળકને તાવ હોઈ શકે છે.'],
    ['She has a stone in her kidney.', 'તેને તેની કિડનીમાં પથરી છે.'],
    ['We had khichdi yesterday.', 'અમે ગઈકાલે ખીચડી ખાધી.'],
    ['Learning takes patience.', 'શીખવા માટે ધીરજ જોઈએ છે.'],
    ['My wallet was stolen.', 'મારું પાકીટ ચોરાઈ ગયું.'],
    ['I left my card at home.', 'હું મારું કાર્ડ ઘરે ભૂલી ગયો.'],
    ['Put the milk in the fridge.', 'ફ્રિજમાં દૂધ મૂકો.'],
    ['He kept me waiting.', 'તેણે મને રાહ જોવડાવી.'],
    ['She has had a baby.', 'તેને બાળક આવ્યું છે.'],
    ['My phone is dead.', 'મારો ફોન બંધ છે.'],
    ['We are short of time.', 'અમને સમયની અછત છે.'],
    ['My name is printed wrongly.', 'મારું નામ ખોટી રીતે છાપેલું છે.'],
  ],
  'numbers, dates and names': [
    ['Pay Rs. 1,250.', '1,250 રૂપિયા ચૂકવો.'],
    ['Take 2.5 ml twice a day.', 'દિવસમાં બે વાર 2.5 મિલી લો.'],
    ['Come at 5:30 pm.', 'સાંજે 5:30 વાગ્યે આવો.'],
    ['Come on March 12, 2027.', '12 માર્ચ, 2027ના રોજ આવો.'],
    ['Give me half a kilo of tomatoes.', 'મને અડધો કિલો ટામેટાં આપો.'],
    ['Mr. Wilson came.', 'શ્રી વિલ્સન આવ્યા.'],
    ['Rameshbhai came.', 'રમેશભાઈ આવ્યા.'],
    ['See X1 (not X2).', 'X1 (X2 નહીં) જુઓ.'],
  ],
  'signs and messages': [
    ['No parking', 'પાર્કિંગની મનાઈ છે'],
    ['Narrow bridge ahead', 'આગળ સાંકડો પુલ છે'],
    ['WHERE IS THE HOSPITAL?', 'હોસ્પિટલ ક્યાં છે?'],
    ['can u send me the address', 'તમે મને સરનામું મોકલી શકશો'],
    ['Good morning, how are you?', 'સુપ્રભાત, તમે કેમ છો?'],
  ],
};

describe.each(Object.entries(ROWS_BY_TOPIC))('%s', (_, rows) => {
  test.each(rows)('translates "%s"', (english, expected) => {
    expect(translateEnglishSentence(english).text).toBe(expected);
  });
});

describe('isApproximate', () => {
  test('is false for a short sentence that parses whole', () => {
    expect(translateEnglishSentence('Where is the station?').isApproximate).toBe(false);
  });

  test.each([
    ['an unknown word', 'I bought a florbix.'],
    ['an ambiguous word', 'I saw the bat.'],
    ['an ambiguous phrasal verb', 'Put out some water.'],
    ['a "by" phrase whose role is open', 'He won by luck.'],
    ['words that do not form a sentence', 'The of quickly house.'],
    [
      'a long sentence',
      'My brother went to the market on Monday and bought two kilos of onions for the old woman in the village.',
    ],
  ])('is true for %s', (_, english) => {
    expect(translateEnglishSentence(english).isApproximate).toBe(true);
  });
});
