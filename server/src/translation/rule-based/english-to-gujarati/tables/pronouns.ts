import { parseWordSet } from '@/common/english/word-list';
import { parsePhraseSet, parseTable } from '../../parse-table';

/** The Gujarati pronoun, with the gender and number that its verb agrees with. */
export const PRONOUN_MEANINGS = parseTable(`
  i, me = હું:m; we, us = અમે:mp; inclusive we = આપણે:mp; you = તમે:mp
  he, him = તે:m; she, her = તે:f; it, that = તે:n; they, them, those, those people = તેઓ:mp
  this = આ:n; these = આ:np; who, whom = કોણ:n; what = શું:n; which, which one = કયું:n
  someone, somebody, anyone, anybody, nobody, no one = કોઈ:n; none = કોઈ:n
  something = કંઈક:n; anything, nothing = કંઈ:n; everything = બધું:n
  everyone, everybody, all = બધા:mp
  something else, anything else, nothing else = બીજું કંઈ:n; what else = બીજું શું:n
  someone else, anyone else, somebody else, no one else = બીજું કોઈ:n; who else = બીજું કોણ:n
  each other, one another = એકબીજા:mp; others = અન્ય લોકો:mp; another = બીજું:n
  whoever = જે કોઈ:n; whatever = જે કંઈ:n; both = બંને:mp; each = દરેક:m
  either, any, neither = કોઈ પણ:n
  some, several, a few = કેટલાક:mp; many = ઘણા:mp; few = બહુ ઓછા:mp; most = મોટા ભાગના:mp
  much, a lot = ઘણું:n; more = વધુ:n; less = ઓછું:n; a little = થોડું:n; enough = પૂરતું:n
  half = અડધું:n
  how much = કેટલું:n; how many = કેટલા:mp; this one = આ:n; that one = પેલું:n
  relative plural = જેઓ:mp; you all, all of you = તમે બધા:mp
  myself, yourself, himself, herself, itself, ourselves, yourselves, themselves, oneself = પોતે:m
  anything at all = કંઈ પણ:n; anyone at all, anybody at all = કોઈ પણ:n
`);

/** Pronouns that are determiners in the first place, and so cost more as a noun phrase. */
export const QUANTIFIER_PRONOUNS = parsePhraseSet(`
  all, both, each, none, either, any, neither, some, several, a few, many, few, most, much, a lot,
  more,
  less, a little, enough, half, another, how much, how many, which, this, that, these, those`);

export const SUBJECT_PRONOUNS = parseWordSet('i he she we they');
export const OBJECT_PRONOUNS = parseWordSet('me him her us them whom');

/** Pronouns that refer to people, and so take ને as a direct object. */
export const PERSONAL_PRONOUNS = parsePhraseSet(`
  i, me, we, us, inclusive we, you, he, him, she, her, they, them, who, whom, someone, somebody,
  anyone,
  anybody, nobody, no one, everyone, everybody, each other, one another, others, those people,
  you all, all of you,
  someone else, anyone else, myself, yourself, himself, herself, ourselves, themselves`);

/** The possessive pronouns and the determiners that they stand for. */
export const POSSESSIVE_PRONOUNS = parseTable(`
  mine = my; yours = your; his = his; hers = her; ours = our; theirs = their; whose = whose`);

export const QUESTION_WORDS = parsePhraseSet(`
  who, whom, whose, what, which, which one, what else, who else, how much, how many, what kind of,
  what type of, what sort of`);

/** Words that Gujarati renders as an indefinite with a negated verb: nothing → કંઈ … નથી. */
export const NEGATIVE_WORDS = parsePhraseSet(`
  no, nobody, no one, none, nothing, nothing else, no one else, neither, nor, never, nowhere,
  no longer,
  no more, not`);

/** The head of the noun phrase that stands for the antecedent inside a relative clause. */
export const RELATIVE_PRONOUN = 'relative pronoun';
