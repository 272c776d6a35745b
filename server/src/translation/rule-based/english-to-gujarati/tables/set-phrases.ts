import { parseTable } from '../../parse-table';

/** Greetings and formulas whose meaning is not that of their words. The lexicon has further idioms. */
export const SET_PHRASES = parseTable(`
  how are you, how do you do, how are you doing = તમે કેમ છો; what 's up, what is up = શું ચાલે છે
  thank you very much, thank you so much, thanks a lot, many thanks = તમારો ખૂબ ખૂબ આભાર
  you are welcome, no problem, never mind, not at all, it does not matter = કંઈ વાંધો નહીં
  nice to meet you, pleased to meet you, glad to meet you = તમને મળીને આનંદ થયો
  i am sorry = મને માફ કરજો; see you, see you later, see you soon = ફરી મળીશું
  see you tomorrow = કાલે મળીએ
  take care = ધ્યાન રાખજો; get well soon = જલદી સાજા થઈ જાઓ
  good luck, all the best, best of luck = શુભેચ્છાઓ
  happy birthday = જન્મદિવસની શુભેચ્છાઓ; happy new year = નવા વર્ષની શુભેચ્છાઓ
  happy diwali = દિવાળીની શુભેચ્છાઓ
  have a nice day, have a good day = તમારો દિવસ શુભ રહે
  have a safe journey, have a good trip = તમારી યાત્રા શુભ રહે
  what time is it, what is the time, what 's the time = કેટલા વાગ્યા છે
  what is the matter, what is wrong = શું થયું
  yes = હા; no = ના; please = કૃપા કરીને; help = મદદ કરો; of course = ચોક્કસ; well done = શાબાશ
  me too = હું પણ; not yet = હજી નહીં
  me neither, neither do i, neither am i = હું પણ નહીં; so am i, so do i = હું પણ; why not = કેમ નહીં
`);
