import { analyzeGujaratiWord } from './analyze-word';
import { findGujaratiBaseForms } from './base-forms';
import { VERB_AGREEMENTS, type VerbAgreement } from './features';
import { inflectModifier, inflectNoun } from './nominal-inflection';
import { inflectPronoun, PRONOUNS } from './pronouns';
import { createSpellingKey } from './spelling-key';
import { deriveVerb } from './verb-derivation';
import { inflectVerb } from './verb-inflection';
import { VERB_FORMS } from './verb-suffixes';

const HE: VerbAgreement = { person: 3, gender: 'masculine', isPlural: false };
const SHE: VerbAgreement = { ...HE, gender: 'feminine' };
const SPEAKER: VerbAgreement = { ...HE, person: 1 };
const ADDRESSEE: VerbAgreement = { ...HE, person: 2, isPlural: true };

test.each([
  ['કરવું', 'present', SPEAKER, 'કરું'],
  ['કરવી', 'perfective', SHE, 'કરી'],
  ['ખાવું', 'present', HE, 'ખાય'],
  ['ખાવું', 'perfective', HE, 'ખાધો'],
  ['જવું', 'perfective', SHE, 'ગઈ'],
  ['જવું', 'future', SPEAKER, 'જઈશ'],
  ['જોવું', 'imperative', ADDRESSEE, 'જુઓ'],
  ['જોવું', 'resultative', HE, 'જોયેલો'],
  ['લેવું', 'future', HE, 'લેશે'],
  ['રહેવું', 'perfective', ADDRESSEE, 'રહ્યા'],
  ['પીવું', 'conjunctive', HE, 'પીને'],
  ['હોવું', 'future', HE, 'હશે'],
] as const)('inflects %s in the %s', (infinitive, form, agreement, expected) => {
  expect(inflectVerb(infinitive, form, agreement)).toBe(expected);
});

test.each(['કરવું', 'ગાવું', 'જવું', 'લેવું', 'કહેવું', 'ધોવું', 'સૂવું', 'વપરાવું'])(
  'analyses every form that it generates for %s',
  (infinitive) => {
    for (const form of VERB_FORMS) {
      for (const agreement of VERB_AGREEMENTS) {
        expect(analyzeGujaratiWord(inflectVerb(infinitive, form, agreement))).toContainEqual(
          expect.objectContaining({ baseForm: infinitive, form }),
        );
      }
    }
  },
);

test.each([
  ['વાપરવું', 'passive', 'વપરાવું'],
  ['જોવું', 'passive', 'જોવાવું'],
  ['બનાવવું', 'passive', 'બનાવાવું'],
  ['સ્વીકારવું', 'passive', 'સ્વીકારાવું'],
  ['કરવું', 'causative', 'કરાવવું'],
  ['ખાવું', 'causative', 'ખવડાવવું'],
] as const)('derives from %s the %s', (infinitive, derivation, expected) => {
  expect(deriveVerb(infinitive, derivation)).toBe(expected);
});

test.each([
  ['છોકરો', 'masculine', false, 'oblique', 'છોકરા'],
  ['છોકરો', 'masculine', true, 'locative', 'છોકરાઓએ'],
  ['કપડું', 'neuter', true, 'direct', 'કપડાં'],
  ['શાળા', 'feminine', true, 'direct', 'શાળાઓ'],
  ['ઘર', 'neuter', false, 'locative', 'ઘરે'],
  ['રેડિયો', 'masculine', false, 'oblique', 'રેડિયો'],
] as const)('inflects the noun %s', (noun, gender, isPlural, nominalCase, expected) => {
  expect(inflectNoun(noun, { gender, isPlural, nominalCase })).toBe(expected);
});

test.each([
  ['સારું', 'સારી'],
  ['અજાણ્યું', 'અજાણી'],
])('makes %s agree with a feminine noun', (modifier, expected) => {
  expect(inflectModifier(modifier, SHE)).toBe(expected);
});

test.each([
  ['હું', 'ને', 'મને'],
  ['હું', 'પાસે', 'મારી પાસે'],
  ['તમે', 'ની અંદર', 'તમારી અંદર'],
  ['તે', 'માં', 'તેમાં'],
  ['તેઓ', 'થી', 'તેમનાથી'],
])('inflects the pronoun %s with %s', (direct, postposition, expected) => {
  expect(inflectPronoun(PRONOUNS.get(direct)!, postposition)).toBe(expected);
});

test.each([
  ['છોકરાઓને', 'છોકરો'],
  ['ઘરમાંથીય', 'ઘર'],
  ['શાળાએ', 'શાળા'],
  ['સારી', 'સારું'],
  ['ગયા', 'જવું'],
  ['મેં', 'હું'],
  ['મારી', 'મારું'],
  ['વાંચવાથી', 'વાંચવું'],
  ['વપરાય', 'વાપરવું'],
  ['લખાવ્યું', 'લખવું'],
  ['નહોતી', 'હોવું'],
])('finds the base form of %s', (word, expected) => {
  expect(findGujaratiBaseForms(word)).toContain(expected);
});

test.each([
  ['નહીં', 'નહિ'],
  ['ડૉક્ટર', 'ડોક્ટર'],
  ['સેન્ટર', 'સેંટર'],
  ['શુધ્ધ', 'શુદ્ધ'],
  ['પથ્થર', 'પત્થર'],
  ['દ્રશ્ય', 'દૃશ્ય'],
  ['હ્રદય', 'હૃદય'],
  ['પ્રવૃતિ', 'પ્રવૃત્તિ'],
  ['જયારે', 'જ્યારે'],
  ['પ્રોજેકટ', 'પ્રોજેક્ટ'],
  ['જલ્દી', 'જલદી'],
  ['અદભુત', 'અદ્ભુત'],
  ['વ્હાલું', 'વહાલું'],
  ['યથાવત', 'યથાવત્'],
])('gives %s and %s one spelling key', (first, second) => {
  expect(createSpellingKey(first)).toBe(createSpellingKey(second));
});

test.each([
  ['દિન', 'દાન'],
  ['કર્મ', 'કરમ'],
  ['સત્તા', 'સતા'],
])('gives %s and %s different spelling keys', (first, second) => {
  expect(createSpellingKey(first)).not.toBe(createSpellingKey(second));
});

test.each([
  ['રાખશું', 'રાખવું'],
  ['જશું', 'જવું'],
])('analyses %s as a first-person plural future', (word, baseForm) => {
  const agreements = VERB_AGREEMENTS.filter(({ person, isPlural }) => person === 1 && isPlural);
  expect(analyzeGujaratiWord(word)).toContainEqual(
    expect.objectContaining({ baseForm, form: 'future', agreements }),
  );
});
