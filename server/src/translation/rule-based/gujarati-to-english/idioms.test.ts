import { translateGujaratiSentence } from './translate-gujarati-sentence';

type Row = [gujarati: string, english: string];

const ROWS_BY_TOPIC: Record<string, Row[]> = {
  'idioms and collocations': [
    ['મને કરંટ લાગ્યો.', 'I got an electric shock.'],
    ['ઘરમાં આગ લાગી.', 'The fire broke out in the house.'],
    ['મેં બેંકમાંથી પૈસા કાઢ્યા.', 'I withdrew money from the bank.'],
    ['મારે વજન ઉતારવું છે.', 'I want to lose weight.'],
    ['શિક્ષકે છોકરાને માર્યો.', 'The teacher hit the boy.'],
    ['તેણે મને દગો આપ્યો.', 'He betrayed me.'],
    ['અમે જન્મદિવસ મનાવ્યો.', 'We celebrated the birthday.'],
    ['હું રાખીશ.', 'I will keep it.'],
    ['સમય બગાડશો નહીં.', 'Do not waste time.'],
    ['તેણે ના પાડી.', 'He refused.'],
    ['ફોટો ના પાડો.', 'Do not take a photo.'],
    ['હું દૂધ લેતો આવીશ.', 'I will bring milk.'],
    ['કેટલી વાર લાગશે?', 'How much time will it take?'],
  ],
  experiencers: [
    ['મારાથી ભૂલ થઈ.', 'I made a mistake.'],
    ['મારાથી ફોન પડી ગયો.', 'I dropped the phone.'],
    ['મારો પાસપોર્ટ ખોવાઈ ગયો છે.', 'I have lost my passport.'],
    ['તેનો અકસ્માત થયો.', 'He had an accident.'],
    ['અમારી પાસે દૂધ ખલાસ થઈ ગયું છે.', 'We have run out of milk.'],
    ['મને ચા ચાલશે.', 'The tea is fine for me.'],
    ['મને ઊંઘ આવતી નથી.', 'I cannot sleep.'],
    ['તેને ઊંઘ આવી ગઈ.', 'He fell asleep.'],
    ['મારી ચાવી મળતી નથી.', 'I cannot find my key.'],
    ['ચાવી ટેબલ પર પડી છે.', 'The key is lying on the table.'],
    ['મારી પાસે પૈસા બચ્યા નથી.', 'I do not have money left.'],
    ['અમારાં લગ્નને દસ વર્ષ થયાં.', 'It has been ten years since our wedding.'],
    ['મને વીસ વર્ષ થયાં.', 'I am twenty years old.'],
    ['મને સારું નથી.', 'I am not well.'],
  ],
  'idiomatic clauses': [
    ['તેણે ચશ્માં પહેર્યાં છે.', 'He is wearing glasses.'],
    ['તમારી સહી અહીં કરો.', 'Sign here.'],
    ['તે મારા જેટલો ઊંચો છે.', 'He is as tall as me.'],
    ['તમે શું કામ આવ્યા?', 'Why did you come?'],
    ['તમને શું થયું?', 'What happened to you?'],
    ['દાળમાં મીઠું વધારે છે.', 'There is too much salt in the dal.'],
    ['મારી પાસે સમય ઓછો છે.', 'I have little time.'],
    ['તમારી વાત સાચી છે.', 'You are right.'],
    ['તેને મારી વાત ગમી નહીં.', 'He did not like my words.'],
    ['તેનું નામ મને યાદ આવતું નથી.', 'I do not remember his name.'],
    ['મારા હાથમાં વાગ્યું છે.', 'I have hurt my hand.'],
    ['આ મકાન વેચવાનું છે.', 'This building is for sale.'],
    ['અહીં બેસાય?', 'Can one sit here?'],
    ['મારું માથું ભારે લાગે છે.', 'My head feels heavy.'],
    ['આને ગુજરાતીમાં શું કહે છે?', 'What is this called in Gujarati?'],
    ['બધા ઊભા થાઓ.', 'Stand up, everyone.'],
    ['આજે મારો મૂડ નથી.', 'I am not in the mood today.'],
    ['મને મમ્મી યાદ આવે છે.', 'I miss Mom.'],
    ['બસ કેટલી વારે આવે છે?', 'How often does the bus come?'],
    ['મારી સાથે ચાલો.', 'Come with me.'],
    ['અમે પહોંચી ગયા.', 'We arrived.'],
  ],
  'dependent clauses and tense': [
    ['તેણે મને બેસવા કહ્યું.', 'He told me to sit.'],
    ['તેને ગાવાનો શોખ છે.', 'He is fond of singing.'],
    ['પાણી ઊકળે એટલે ચા નાખો.', 'When the water boils, add tea.'],
    ['તેણે મને રડાવ્યો.', 'He made me cry.'],
    ['દોડી દોડીને હું થાકી ગયો.', 'I ran and got tired.'],
    ['તે કંઈ બોલ્યા વગર જતો રહ્યો.', 'He went away without saying anything.'],
    ['હું તમને પછી ફોન કરું છું.', 'I will call you later.'],
    ['તમે કહો તો હું આવું.', 'If you say, I will come.'],
    ['હું સૂઈ ગયો હતો.', 'I had gone to sleep.'],
    ['મારે આ ચાવી બનાવડાવવી છે.', 'I want to get this key made.'],
  ],
  'noun phrases and adverbs': [
    ['મારા દાદા શિક્ષક છે.', 'My grandfather is a teacher.'],
    ['બધી બારીઓ ખોલો.', 'Open all the windows.'],
    ['દીવાલો પર લખશો નહીં', 'Do not write on the walls'],
    ['બાળકો ઉપર રમે છે.', 'The children play upstairs.'],
    ['બેંક મંદિરની જમણી બાજુએ છે.', 'The bank is to the right of the temple.'],
    ['તમે ક્યાં સુધી પહોંચ્યા?', 'How far did you reach?'],
  ],
};

describe.each(Object.entries(ROWS_BY_TOPIC))('%s', (_topic, rows) => {
  test.each(rows)('%s → %s', (gujarati, english) => {
    expect(translateGujaratiSentence(gujarati).text).toBe(english);
  });
});
