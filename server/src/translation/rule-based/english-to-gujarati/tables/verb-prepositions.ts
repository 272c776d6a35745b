import { parseTable } from '../../parse-table';

/** Verbs that govern a preposition. `object` makes the noun phrase the Gujarati verb's object. */
export const VERB_PREPOSITIONS = parseTable(`
  wait for, look for, search for, ask for, listen to, look at, hope for, care for, pay for, wish for = object
  worry about, believe in, laugh at, look after, call for, knock on, knock at, stare at, check for = object
  talk to, speak to, talk with, speak with, agree with, compare to, connect to, marry to, share with = સાથે
  introduce to, play with, fight with, meet with, deal with, associate with, relate to = સાથે
  thank for, forgive for, apologize for, apologise for, arrest for, punish for, congratulate on = બદલ
  fill with, cover with, cut with, wash with, clean with, suffer from, die of, die from, protect from = થી
  write with, eat with, pay by, pay with, start with, begin with, stop from, prevent from, recover from = થી
  make of, make from, choose from, remove from, take from = માંથી; fall from = પરથી
  help with, arrive in, succeed in, add to, translate into, divide into, admit to, turn into = માં
  depend on, rely on, focus on, shout at, click on, work on, throw at, base on = પર
  spend on = પાછળ; think of, think about, hear of, know of, dream of = વિશે
  accuse of, consist of = નું
  belong to = નું; reply to, respond to = ને; happen to = ને
  apply for, vote for, prepare for, use for = માટે
    ask about = વિશે; lead to = તરફ; know as, refer to = તરીકે
  say to, give to, offer to, hand to, provide to, submit to, report to, donate to, award to, send to, show to, explain to, sell to, tell to, pay to, write to, lend to, teach to = ને
  beware of = થી; leave with = પાસે; charge with = નું; result in = માં; contribute to = માં
  divide by, multiply by = વડે; sort by, arrange by = પ્રમાણે; remind of = object
  make with, buy with, load with, fill up with, jump with, decorate with = થી
  subtract from, deduct from = માંથી; take with, swallow with, run off with = સાથે; waste on = પાછળ; give way to, get back to = ને
`);
