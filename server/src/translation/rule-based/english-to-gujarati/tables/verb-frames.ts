import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet } from '../../parse-table';

/** Verbs with two objects: "give me water". */
export const DITRANSITIVE_VERBS = parseWordSet(`
  give send show tell bring lend offer pay teach ask buy get pass hand sell write read owe promise
  wish
  serve cost charge make find book grant award feed leave save order email text take`);

/** Verbs whose recipient is "for", not "to": "bring me tea" → મારા માટે. */
export const BENEFACTIVE_VERBS = parseWordSet('bring buy get make find book save order leave');

/** Verbs with an adjective that describes the subject: "looks tired". */
export const LINKING_VERBS = parsePhraseSet(`
  be, become, get, feel, look, seem, appear, sound, taste, smell, stay, remain, keep, turn, grow, go,
  fall,
  prove, turn out`);

/** Linking verbs that also take a noun. */
export const NOUN_LINKING_VERBS = parseWordSet('be become remain seem');

/** Verbs with an adjective that describes the object: "keep the door closed". */
export const RESULTATIVE_VERBS = parseWordSet(
  'make keep find consider leave get paint declare want turn prove serve drink',
);

/** Verbs with a noun that describes the object: "call it a success". */
export const NAMING_VERBS = parseWordSet('call name consider declare elect appoint make dub');

/** Verbs with a reported clause, with or without "that". */
export const REPORTING_VERBS = parsePhraseSet(`
  say, tell, think, know, believe, hope, feel, hear, guess, suppose, wish, mean, seem, realize,
  realise,
  remember, forget, understand, promise, claim, report, announce, state, add, note, explain, suggest,
  show, find, find out, make sure, ensure, agree, admit, confirm, warn, argue, insist, decide,
  notice, see,
  learn, discover, reveal, indicate, expect, assume, ask, wonder, check, doubt, fear, write, reply,
  estimate,
  predict, deny, inform, remind, appear, mention, conclude, declare, recommend, prove, look like,
  let know,
  teach, shout, comment, imagine, point out, keep in mind`);

/** Verbs whose object is the person addressed. */
export const ADDRESSING_VERBS = parseWordSet(
  'tell ask inform remind warn promise teach show advise',
);

/** Verbs with an infinitive: "try to sleep". After other verbs, one expresses purpose. */
export const INFINITIVE_VERBS = parsePhraseSet(`
  want, need, have, like, love, hate, prefer, try, begin, start, continue, decide, forget, remember,
  learn,
  plan, hope, promise, agree, refuse, fail, manage, seem, appear, tend, expect, intend, choose, wish,
  attempt,
  turn out, prove, offer, help, aim, seek, afford, get, happen, mean, deserve, threaten, claim,
  propose`);

/** Verbs with an object and an infinitive: "ask him to wait". */
export const OBJECT_INFINITIVE_VERBS = parseWordSet(`
  want need ask tell allow advise force invite encourage expect help order permit remind request teach
  urge warn cause enable require persuade like believe think say know consider report suppose`);

/** Verbs with an object and a bare infinitive: "let me go". */
export const BARE_INFINITIVE_VERBS = parseWordSet('let make help see hear watch');

/** Verbs with a gerund: "stop talking". */
export const GERUND_VERBS = parsePhraseSet(`
  start, begin, stop, keep, keep on, continue, finish, like, love, hate, enjoy, avoid, mind, prefer,
  try, go,
  consider, suggest, recommend, quit, give up, feel like, practise, practice, remember, deny,
  involve, include`);

/** Verbs of motion, whose goal takes the locative or no postposition. */
export const MOTION_VERBS = parsePhraseSet(`
  go, come, travel, move, walk, run, drive, fly, take, bring, get, reach, arrive, go back, come back,
  rush, head, shift, send, carry, lead, ride, drop, get back`);

/** Adjectives with a reported clause: "I am sure he is there". */
export const REPORTING_ADJECTIVES = parseWordSet(`
  sure glad happy sorry afraid certain clear possible likely true aware important surprised worried`);

/** Verbs whose present passive is a state, not a habit: "the door is locked". */
export const STATIVE_PASSIVE_VERBS = parseWordSet(`
  write keep put close lock attach tear break cover fill connect park print hang tie pack reserve
  book wash cook surround build hide place fit link divide mark`);

/** Verbs whose object can be a period of time: "it takes an hour". */
export const TIME_OBJECT_VERBS = parseWordSet(
  'be take spend have need give waste lose save get want enjoy',
);
