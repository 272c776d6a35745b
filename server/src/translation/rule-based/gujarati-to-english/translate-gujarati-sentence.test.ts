import { translateGujaratiSentence } from './translate-gujarati-sentence';

type Row = [gujarati: string, english: string];

const ROWS_BY_TOPIC: Record<string, Row[]> = {
  'tense and aspect': [
    ['હું સુરતમાં રહું છું.', 'I live in Surat.'],
    ['છોકરો પાણી પી રહ્યો છે.', 'The boy is drinking water.'],
    ['અમે ગયા વર્ષે નવું ઘર ખરીદ્યું.', 'We bought a new house last year.'],
    ['મેં પત્ર વાંચ્યો છે.', 'I have read the letter.'],
    ['બસ દસ મિનિટમાં આવશે.', 'The bus will come in ten minutes.'],
    ['હું રોજ દોડતો હતો.', 'I used to run every day.'],
    ['તેઓ ત્રણ વર્ષથી અહીં કામ કરે છે.', 'They have been working here for three years.'],
    ['હું તમારી રાહ જોઉં છું.', 'I am waiting for you.'],
    ['હું કાલે આવ્યો હતો.', 'I came yesterday.'],
    ['બારી તૂટેલી છે.', 'The window is broken.'],
    ['મંદિર ગામમાં આવેલું છે.', 'The temple is located in the village.'],
    ['તેઓ સૂઈ ગયા હશે.', 'They must have gone to sleep.'],
  ],
  modals: [
    ['હું તરી શકું છું.', 'I can swim.'],
    ['તમારે આરામ કરવો જોઈએ.', 'You should rest.'],
    ['મારે હવે જવું પડશે.', 'I will have to go now.'],
    ['મારે પાણી પીવું છે.', 'I want to drink water.'],
    ['હું ઘર વેચવાનો છું.', 'I am going to sell the house.'],
    ['કદાચ તેઓ સૂઈ ગયા હશે.', 'They might have gone to sleep.'],
    ['બાળક રડવા લાગ્યું.', 'The child started to cry.'],
    ['તેને આવવા દો.', 'Let him come.'],
    ['હું અત્યારે આવી શકું તેમ નથી.', 'I cannot come now.'],
    ['મને ખબર હોત તો હું આવત.', 'If I had known, I would have come.'],
  ],
  voice: [
    ['પત્ર મોકલવામાં આવ્યો.', 'The letter was sent.'],
    ['મારો ફોન ચોરાઈ ગયો છે.', 'My phone has been stolen.'],
    ['આ પક્ષી ભારતમાં જોવા મળે છે.', 'This bird is seen in India.'],
    ['પરિણામ કાલે જાહેર થશે.', 'The result will be announced tomorrow.'],
    ['મારે મારાં કપડાં ધોવડાવવાં છે.', 'I want to get my clothes washed.'],
    ['મારાથી આ પેટી નહીં ઊંચકાય.', 'I cannot lift this box.'],
  ],
  negation: [
    ['હું ચા નથી પીતો.', 'I do not drink tea.'],
    ['તેણે હજી જવાબ આપ્યો નથી.', 'He has not answered yet.'],
    ['તેઓ ઘર નહીં વેચે.', 'They will not sell the house.'],
    ['આ પેટી કોઈ ખોલી શક્યું નહીં.', 'No one could open this box.'],
    ['તેણે ન ફોન કર્યો.', 'He did not call.'],
    ['બસ આવી જ નહીં.', 'The bus did not come.'],
    ['કોઈએ મને કંઈ કહ્યું નહીં.', 'No one told me anything.'],
    ['હું ક્યારેય દિલ્હી ગયો નથી.', 'I have never gone to Delhi.'],
    ['ઘરમાં દૂધ નથી.', 'There is no milk in the house.'],
  ],
  'conjunct and compound verbs': [
    ['મેં તમારા ફોનનો ઉપયોગ કર્યો.', 'I used your phone.'],
    ['આ પત્રનો અંગ્રેજીમાં અનુવાદ કરો.', 'Translate this letter into English.'],
    ['હું તમારું નામ ભૂલી ગયો.', 'I forgot your name.'],
    ['મેં ફાઇલ ડિલીટ કરી નાખી.', 'I deleted the file.'],
    ['પંખો બંધ કરો.', 'Turn off the fan.'],
    ['દરવાજો બંધ કરો.', 'Close the door.'],
    ['ગઈકાલે તેના પિતાનું અવસાન થયું.', 'His father died yesterday.'],
  ],
  'experiencers and possession': [
    ['મને આ ગીત ગમે છે.', 'I like this song.'],
    ['મને બહુ ભૂખ લાગી છે.', 'I am very hungry.'],
    ['મને તાવ છે.', 'I have a fever.'],
    ['મારી પાસે સમય નથી.', 'I do not have time.'],
    ['મારે બે દીકરા અને એક દીકરી છે.', 'I have two sons and a daughter.'],
    ['અમારે નવા કર્મચારીઓની જરૂર છે.', 'We need new employees.'],
    ['ભારતને જીતવા માટે દસ રનની જરૂર છે.', 'India needs ten runs to win.'],
    ['આ મારું નથી.', 'This is not mine.'],
  ],
  'noun phrases': [
    ['આ ઘરની છત જૂની છે.', 'The roof of this house is old.'],
    ['મારી બહેનનું નામ શું છે?', "What is my sister's name?"],
    ['મને બે કિલો ખાંડ આપો.', 'Give me two kilos of sugar.'],
    ['આ પુલ 90 વર્ષ જૂનો છે.', 'This bridge is 90 years old.'],
    ['500 થી વધુ લોકો આવ્યા.', 'More than 500 people came.'],
    ['ટ્રેન સાડા પાંચ વાગ્યે આવશે.', 'The train will come at half past five.'],
    ['તેઓ ૧૯૯૫ માં આવ્યા.', 'They came in 1995.'],
    ['મેં આ દુકાન 1985માં ખોલી.', 'I opened this shop in 1985.'],
    ['બસ અડધો કલાક મોડી છે.', 'The bus is half an hour late.'],
    ['રૂ. 1,250 ચૂકવો.', 'Pay Rs. 1,250.'],
    ['X1ને ઈમેલ મોકલો.', 'Send an email to X1.'],
    ['મને કેરીનો રસ ગમે છે.', 'I like mango juice.'],
  ],
  'pronouns and subjects': [
    ['તે ગઈકાલે આવી હતી.', 'She came yesterday.'],
    ['તે મારો ભાઈ છે.', 'He is my brother.'],
    ['તે પાણી પીએ છે.', 'He drinks water.'],
    ['મારી બહેન ડૉક્ટર છે અને તે મુંબઈમાં રહે છે.', 'My sister is a doctor and she lives in Mumbai.'],
    ['અમને બધાને આ ગીત ગમે છે.', 'We all like this song.'],
    ['કાલે આવીશ.', 'I will come tomorrow.'],
    ['છોકરીએ પોતાનું પુસ્તક વેચ્યું.', 'The girl sold her book.'],
    ['અમે બસમાં આવ્યા.', 'We came by bus.'],
    ['આ ટ્રેન સુરત જાય છે.', 'This train goes to Surat.'],
  ],
  comparison: [
    ['ટ્રેન બસ કરતાં સસ્તી છે.', 'The train is cheaper than the bus.'],
    ['મને આનાથી મોટી થેલી આપો.', 'Give me a bag bigger than this.'],
    ['મારો ભાઈ મારાથી મોટો છે.', 'My brother is older than me.'],
    ['આ સૌથી ઊંચો પર્વત છે.', 'This is the highest mountain.'],
  ],
  'questions and commands': [
    ['તમે ક્યાં રહો છો?', 'Where do you live?'],
    ['શું તમે મારી મદદ કરી શકો?', 'Can you help me?'],
    ['આ પુસ્તક કોણે લખ્યું?', 'Who wrote this book?'],
    ['શું નજીકમાં બેંક છે?', 'Is there a bank nearby?'],
    ['સાહેબ, શું હું બેસી શકું?', 'Sir, can I sit?'],
    ['આ કોનો ફોન છે?', 'Whose phone is this?'],
    ['તમે ચા પીશો કે કોફી?', 'Will you drink tea or coffee?'],
    ['કૃપા કરીને ધીમે બોલો.', 'Please speak slowly.'],
    ['અહીં ધૂમ્રપાન કરવું નહીં.', 'Do not smoke here.'],
    ['કોઈને ન કહેતો.', 'Do not tell anyone.'],
    ['અરજી કેવી રીતે કરવી?', 'How should I apply?'],
    ['મને માફ કરી દે.', 'Forgive me.'],
    ['ચાલો, ઘરે જઈએ.', "Let's go home."],
    ['ચાલો, આ કામ કરીએ.', "Let's do this work."],
    ['મને સ્ટેશન લઈ જાઓ.', 'Take me to the station.'],
  ],
  'linked clauses': [
    ['જો વરસાદ નહીં પડે તો આપણે બહાર જઈશું.', 'If it does not rain, we will go out.'],
    ['હું ગયો ત્યારે દુકાન બંધ હતી.', 'When I went, the shop was closed.'],
    ['હું ન આવું ત્યાં સુધી અહીં બેસો.', 'Until I come, sit here.'],
    ['મને ખબર નથી કે તે ક્યાં ગયો.', 'I do not know where he went.'],
    ['મને લાગે છે કે તેઓ આવશે.', 'I think that they will come.'],
    ['બસ આવશે એવું લાગે છે.', 'It seems that the bus will come.'],
    ['બસ આવી છે કે નહીં તે પૂછો.', 'Ask whether the bus has come.'],
    ['જે માણસ ગઈકાલે આવ્યો હતો તે મારો મિત્ર છે.', 'The man who came yesterday is my friend.'],
    ['હું જે ગામમાં રહું છું ત્યાં બેંક નથી.', 'There is no bank in the village in which I live.'],
    ['મારો ભાઈ, જે દિલ્હીમાં રહે છે, તે ડૉક્ટર છે.', 'My brother, who lives in Delhi, is a doctor.'],
  ],
  'non-finite clauses': [
    ['જમતાં પહેલાં આ ગોળી લો.', 'Take this tablet before eating.'],
    ['હું દૂધ ખરીદવા બજારમાં ગયો.', 'I went to the market to buy milk.'],
    ['દરવાજો ખોલીને અંદર આવો.', 'Open the door and come in.'],
    ['અહીં તરવું જોખમી છે.', 'It is dangerous to swim here.'],
    ['ગામમાં રહેતા લોકો ખુશ છે.', 'The people living in the village are happy.'],
    ['વીજળી ન હોવાથી અમે કામ કરી શક્યા નહીં.', 'We could not work because there was no electricity.'],
  ],
  'restructured clauses': [
    ['ટ્રેન ઊપડવાની તૈયારીમાં છે.', 'The train is about to leave.'],
    ['તે જતો રહ્યો.', 'He went away.'],
    ['આજે બહુ ગરમી છે.', 'It is very hot today.'],
    ['બજારમાં બહુ ભીડ છે.', 'The market is very crowded.'],
    ['તમાકુથી કેન્સર થાય છે.', 'Tobacco causes cancer.'],
    ['અહીં તરવાની મનાઈ છે', 'Swimming here is prohibited'],
    ['પોલીસનું કહેવું છે કે રસ્તો બંધ છે.', 'The police say that the road is closed.'],
  ],
  'fragments and spelling': [
    ['ફક્ત મહિલાઓ માટે', 'Only for women'],
    ['સોમવારથી શનિવાર', 'Monday to Saturday'],
    ['તમારી મદદ બદલ આભાર.', 'Thank you for your help.'],
    ['હું ઘર માં છું.', 'I am in the house.'],
    ['તમારુ નામ શું છે?', 'What is your name?'],
    ['રમેશભાઈ, તમે ક્યાં જાઓ છો?', 'Rameshbhai, where are you going?'],
    ['તેમણે કહ્યું, "હું કાલે આવીશ."', 'They said, "I will come tomorrow."'],
  ],
};

describe.each(Object.entries(ROWS_BY_TOPIC))('%s', (_topic, rows) => {
  test.each(rows)('%s → %s', (gujarati, english) => {
    expect(translateGujaratiSentence(gujarati).text).toBe(english);
  });
});

test('does not flag a sentence whose words and roles are all known', () => {
  expect(translateGujaratiSentence('મને આ ગીત ગમે છે.').isApproximate).toBe(false);
});

test.each([
  ['an unknown word', 'મને ઢળખૂણિયું ગમે છે.'],
  ['a verb whose sense depends on an unlisted idiom', 'તેણે મોટો જુગાર માર્યો.'],
  ['a construction without a rule', 'તમે જેટલું વાંચશો એટલું શીખશો.'],
])('flags a sentence with %s', (_reason, gujarati) => {
  expect(translateGujaratiSentence(gujarati).isApproximate).toBe(true);
});
