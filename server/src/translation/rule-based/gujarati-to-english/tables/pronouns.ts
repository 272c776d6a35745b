import { parseWordSet, parseWordTable } from '@/common/english/word-list';
import { parseTable } from '../../parse-table';

/** The default English pronoun. Agreement and context refine the third person. */
export const PERSONAL_PRONOUNS = parseTable(`
  હું = I; અમે, આપણે = we; તું, તમે, આપ = you; તે, એ = he; તેણી = she; તેઓ, એઓ = they`);

/** The other pronouns that have a paradigm in the shared morphology. */
export const PARADIGM_PRONOUNS = parseTable(`
  આ = this; જે = which; જેઓ, કોણ = who; શું = what; કોઈ = someone; પોતે = oneself`);

export const HUMAN_PRONOUNS = parseWordSet(`
  I we you he she they who someone everyone oneself`);

/** Columns: subject, object, possessive determiner, possessive pronoun, reflexive. */
export const ENGLISH_PRONOUN_FORMS = parseWordTable(`
  I me my mine myself, we us our ours ourselves, you you your yours yourself,
  he him his his himself, she her her hers herself, it it its its itself,
  they them their theirs themselves, who whom whose whose who, which which whose whose which`);

export const RELATIVE_PRONOUNS = parseWordSet('જે જેઓ');

/** The pronouns that resume a relative clause: જે ... તે. */
export const CORRELATIVE_PRONOUNS = parseWordSet('તે એ તેઓ એઓ');

export const QUESTION_WORDS: ReadonlySet<string> = new Set([
  ...parseWordSet('શું કોણ કયું કઈ કઇ કેટલું કેવું ક્યાં ક્યારે કેમ ક્યાંથી ક્યારથી શાનું કેટલામું'),
  ...[
    'બીજું કોણ',
    'બીજું શું',
    'શું કામ',
    'કેટલી વારે',
    'કેટલી કેટલી વારે',
    'કેવી રીતે',
    'કઈ રીતે',
    'શા માટે',
    'ક્યાં સુધી',
    'કેટલી વાર',
    'કેટલા વાગ્યે',
    'કેટલા વાગ્યા',
    'કેટલો સમય',
  ],
]);

/** What an indefinite word becomes after a negation or in a question. */
export const NON_ASSERTIVE_FORMS = parseTable(`
  someone = anyone; something = anything; some = any; somewhere = anywhere; sometimes = ever
  still = yet`);

/** What an indefinite subject becomes when it absorbs the negation. */
export const NEGATIVE_FORMS = parseTable(`
  someone, anyone = no one; something, anything = nothing; some, any = no`);

/** Words that make the finite clause before them part of the next clause: આવે તે, દેખાય એવો. */
export const CLAUSE_RESUMERS = parseWordSet('તે એ તેઓ એવું તેવું એમ તેમ');

/** What a quantifier means without a noun, by its form or its lemma. */
export const QUANTIFIER_PRONOUNS = parseTable(`
  બધા, બધાં, બધાએ, બધાને, દરેક = everyone; બધું = everything; કંઈ = something`);
