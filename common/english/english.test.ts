import { findEnglishBaseForms } from './find-base-forms';
import { getIndefiniteArticle } from './indefinite-article';
import { inflect, type InflectionKind } from './inflect';
import { listSpellingVariants } from './spelling-variants';

const FORMS: [string, InflectionKind, string][] = [
  ['city', 'plural', 'cities'],
  ['day', 'plural', 'days'],
  ['box', 'plural', 'boxes'],
  ['house', 'plural', 'houses'],
  ['stomach', 'plural', 'stomachs'],
  ['tomato', 'plural', 'tomatoes'],
  ['photo', 'plural', 'photos'],
  ['crisis', 'plural', 'crises'],
  ['grandchild', 'plural', 'grandchildren'],
  ['policewoman', 'plural', 'policewomen'],
  ['human', 'plural', 'humans'],
  ['bus stop', 'plural', 'bus stops'],
  ['mother-in-law', 'plural', 'mothers-in-law'],
  ['cup of tea', 'plural', 'cups of tea'],
  ['go', 'thirdPerson', 'goes'],
  ['have', 'thirdPerson', 'has'],
  ['try', 'thirdPerson', 'tries'],
  ['buy', 'past', 'bought'],
  ['stop', 'past', 'stopped'],
  ['visit', 'past', 'visited'],
  ['prefer', 'past', 'preferred'],
  ['travel', 'past', 'travelled'],
  ['dial', 'past', 'dialled'],
  ['panic', 'past', 'panicked'],
  ['behave', 'past', 'behaved'],
  ['understand', 'past', 'understood'],
  ['give up', 'past', 'gave up'],
  ['double-check', 'past', 'double-checked'],
  ['overtake', 'pastParticiple', 'overtaken'],
  ['die', 'presentParticiple', 'dying'],
  ['see', 'presentParticiple', 'seeing'],
  ['make', 'presentParticiple', 'making'],
  ['quit', 'presentParticiple', 'quitting'],
  ['be', 'presentParticiple', 'being'],
  ['happy', 'comparative', 'happier'],
  ['big', 'superlative', 'biggest'],
  ['good', 'comparative', 'better'],
];

describe('inflect', () => {
  test.each<[string, InflectionKind, string]>([
    ...FORMS,
    ['advice', 'plural', 'advice'],
    ['sheep', 'plural', 'sheep'],
    ['ATM', 'plural', 'ATMs'],
    ['Indian', 'plural', 'Indians'],
    ['constructor', 'plural', 'constructors'],
    ['careful', 'comparative', 'more careful'],
    ['tired', 'superlative', 'most tired'],
  ])('%s has the %s %s', (base, kind, expected) => {
    expect(inflect(base, kind)).toBe(expected);
  });
});

describe('findEnglishBaseForms', () => {
  test.each<[string, InflectionKind, string]>([
    ...FORMS,
    ['travel', 'past', 'traveled'],
    ['be', 'past', 'were'],
  ])('finds %s from the %s %s', (base, kind, form) => {
    expect(findEnglishBaseForms(form)).toContainEqual(expect.objectContaining({ base, kind }));
  });

  test.each([
    ['hoped', 'hop'],
    ['goed', 'go'],
    ['seed', 'see'],
    ['caring', 'car'],
  ])('does not derive %s from %s', (form, base) => {
    expect(findEnglishBaseForms(form).map((result) => result.base)).not.toContain(base);
  });
});

test.each([
  'an apple',
  'a book',
  'an hour',
  'a university',
  'an uninvited guest',
  'an umbrella',
  'a European',
  'a one-way street',
  'an onion',
  'an MP',
  'a US visa',
  'an x-ray',
  'an 18-year-old',
  'a 180-day visa',
])('getIndefiniteArticle gives "%s"', (expected) => {
  const phrase = expected.replace(/^an? /, '');
  expect(`${getIndefiniteArticle(phrase)} ${phrase}`).toBe(expected);
});

test.each([
  ['colourful', 'colorful'],
  ['kilometres', 'kilometers'],
  ['organisation', 'organization'],
  ['analyse', 'analyze'],
  ['traveller', 'traveler'],
  ['anaemia', 'anemia'],
  ['defence', 'defense'],
])('%s and %s are spelling variants of each other', (british, american) => {
  expect(listSpellingVariants(british)).toContain(american);
  expect(listSpellingVariants(american)).toContain(british);
});
