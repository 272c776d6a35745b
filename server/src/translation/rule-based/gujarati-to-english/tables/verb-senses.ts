import { parseTable } from '../../parse-table';

/**
 * The senses of the commonest verbs, which replace those of the lexicon. The first sense whose frame
 * the clause fills is used. Frames: `t` has an object, `i` has none, `d` has a dative subject,
 * `+postposition` has an object with that postposition, `a` has an adjective, `c` has a clause.
 */
export const VERB_SENSES = parseTable(`
  હોવું = be:i; જોઈએ = need:d|need:t; કરવું = make:a|do:t; થવું = become:a|feel:dc|have:d|happen:i
  બનવું = become:a|become:t|happen:i; રહેવું = remain:a|live:i; જવું = go:i; આવવું = get:d|come:i
  લાગવું = think:dc|feel:d|seem:c|look:a|take:i; મળવું = get:d|meet:+ને|be available:i
  પડવું = be:a|have:d|fall:i; આપવું, દેવું = give:t; લેવું = take:t; કહેવું = tell:+ને|say:t
  જોવું = see:t; રાખવું = keep:t; મૂકવું = put:t; ચાલવું = walk:i; ગમવું, ભાવવું = like:d
  આવડવું = know:d; સમજાવું = understand:d; દેખાવું = see:d|look:a|appear:i; સંભળાવું = hear:d`);

/** Senses that depend on the subject or the object. Rows of `verb noun`, with a noun or its class. */
export const COLLOCATIONS = parseTable(`
  do mistake, do decision, do effort, do noise, do plan, do change, do payment, do progress = make`);
