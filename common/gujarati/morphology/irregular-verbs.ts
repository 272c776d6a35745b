/** What differs from the regular conjugation. Lists have the columns of the suffix tables. */
export interface IrregularVerb {
  present?: string[];
  future?: string[];
  imperative?: string[];
  /** The form in -ી, on which the first-person future and the conjunctive are built. */
  connective?: string;
  /** The perfective without its agreement ending. */
  perfectiveStem?: string;
  feminine?: string;
  /** The resultative without its agreement ending. */
  resultativeStem?: string;
  passive?: string;
  causative?: string;
}

/** જોવું, ધોવું: the stem vowel becomes ુ before એ and ઓ. */
function describeVerbInO(consonant: string): IrregularVerb {
  const [long, short] = [`${consonant}ો`, `${consonant}ુ`];
  return {
    present: [`${long}ઉં`, `${short}એ`, `${short}એ`, `${long}ઈએ`, `${short}ઓ`, `${short}એ`],
    imperative: [long, `${short}ઓ`],
  };
}

/** કહેવું, રહેવું: the stem vowel is dropped before a vowel and in the perfective. */
function describeVerbInHe(base: string): IrregularVerb {
  return {
    present: ['ું', 'ે', 'ે', 'ીએ', 'ો', 'ે'].map((suffix) => base + suffix),
    imperative: [`${base}ે`, `${base}ો`],
    connective: `${base}ી`,
    perfectiveStem: `${base}્ય`,
    feminine: `${base}ી`,
    resultativeStem: `${base}ેલ`,
  };
}

/** લેવું, દેવું. */
function describeVerbInE(consonant: string): IrregularVerb {
  return {
    present: ['ઉં', 'ે', 'ે', 'ઈએ', 'ો', 'ે'].map((suffix) => consonant + suffix),
    imperative: [`${consonant}ે`, `${consonant}ો`],
    connective: `${consonant}ઈ`,
    ...describePerfective(`${consonant}ીધ`),
  };
}

/** જવું, થવું: the stem ends in a vowel that is not written. */
function describeVerbInA(consonant: string, pastConsonant: string): IrregularVerb {
  return {
    present: ['ાઉં', 'ાય', 'ાય', 'ઈએ', 'ાઓ', 'ાય'].map((suffix) => consonant + suffix),
    imperative: [`${consonant}ા`, `${consonant}ાઓ`],
    connective: `${consonant}ઈ`,
    perfectiveStem: `${pastConsonant}ય`,
    feminine: `${pastConsonant}ઈ`,
    resultativeStem: `${pastConsonant}યેલ`,
    passive: `${consonant}વાવું`,
  };
}

function describePerfective(stem: string): IrregularVerb {
  return { perfectiveStem: stem, feminine: `${stem}ી`, resultativeStem: `${stem}ેલ` };
}

export const IRREGULAR_VERBS: ReadonlyMap<string, IrregularVerb> = new Map(
  Object.entries({
    હોવું: {
      present: ['હોઉં', 'હોય', 'હોય', 'હોઈએ', 'હો', 'હોય'],
      future: ['હોઈશ', 'હોઈશ', 'હશે', 'હોઈશું', 'હશો', 'હશે'],
      imperative: ['હો', 'હો'],
      perfectiveStem: 'હત',
      feminine: 'હતી',
    },
    જવું: describeVerbInA('જ', 'ગ'),
    થવું: describeVerbInA('થ', 'થ'),
    લેવું: describeVerbInE('લ'),
    દેવું: describeVerbInE('દ'),
    કહેવું: describeVerbInHe('કહ'),
    રહેવું: describeVerbInHe('રહ'),
    વહેવું: describeVerbInHe('વહ'),
    સહેવું: describeVerbInHe('સહ'),
    જોવું: describeVerbInO('જ'),
    ધોવું: describeVerbInO('ધ'),
    ખોવું: describeVerbInO('ખ'),
    રોવું: describeVerbInO('ર'),
    ખાવું: { ...describePerfective('ખાધ'), causative: 'ખવડાવવું' },
    પીવું: {
      ...describePerfective('પીધ'),
      connective: 'પી',
      passive: 'પિવાવું',
      causative: 'પિવડાવવું',
    },
    બીવું: { ...describePerfective('બીધ'), connective: 'બી', causative: 'બિવડાવવું' },
    સૂવું: { ...describePerfective('સૂત'), passive: 'સુવાવું', causative: 'સુવડાવવું' },
    નહાવું: { perfectiveStem: 'નાહ્ય', feminine: 'નાહી', causative: 'નવડાવવું' },
    બેસવું: { ...describePerfective('બેઠ'), causative: 'બેસાડવું' },
    પેસવું: { ...describePerfective('પેઠ'), causative: 'પેસાડવું' },
    નાસવું: { ...describePerfective('નાઠ'), causative: 'નસાડવું' },
  }),
);
