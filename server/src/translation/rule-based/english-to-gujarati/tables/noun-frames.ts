import { parseWordSet } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';

/** Nouns that govern a preposition, with its postposition: "ticket to Surat" → સુરતની ટિકિટ. */
export const NOUN_PREPOSITIONS = parseTable(`
  ticket to, ticket for, way to, road to, route to, bus to, bus for, train to, train for, flight to, trip to = નું
  key to, answer to, solution to, reply to, entrance to, visit to, access to, journey to, fare to = નું
  reason for, need for, demand for, time for, medicine for, cure for, bill for, recipe for, receipt for = નું
  fee for, price for, date for, money for, charge for, treatment for, name for, search for, plan for = નું
  letter from, message from, call from, news from, email from, book by, song by, allergy to = નું
  increase in, change in, rise in, interest in, decrease in, drop in, role in, pain in = માં
  effect on, impact on, attack on, ban on, research on, discount on, tax on = પર
  information about, information on, question about, news about, story about, book about = વિશે
  problem with = માં; meeting with, relationship with, appointment with, contact with = સાથે
  room for, table for = માટે; damage to, threat to = ને; room with = વાળું
  tea with, coffee with = વાળું
  essay on, book on, report on, speech on, lecture on, talk on, article on = વિશે
  opinion on, advice on = વિશે; appointment for, order for, change for, statement for = નું
  opinion about = વિશે
  novel by, poem by, story by, film by, painting by, shortcut to, pilgrimage to, rent for, forecast for = નું
  fare for, rate on, interest rate on, video call from, guest from, link from = નું
  ticket from, bus from, train from, flight from, fare from, way from = થી
`);

/** Nouns with an infinitive: "time to leave". */
export const INFINITIVE_NOUNS = parseWordSet(`
  time way chance opportunity right ability attempt effort decision plan need permission reason place
  something anything nothing desire order request power freedom intention promise work lot date`);

/** Nouns with a reported clause: "the fact that he left". */
export const REPORTING_NOUNS = parseWordSet(`
  fact idea news belief hope claim evidence possibility chance sign report feeling fear doubt concern
  theory statement rumour rumor proof guarantee impression`);

/** Nouns that a number in words can label: "platform two". */
export const NUMBERED_NOUNS = parseWordSet(
  'platform room gate number page class chapter counter ward standard grade lesson size',
);
