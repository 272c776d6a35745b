import { listTranslations, lookUpWord, searchDictionary } from '.';

function lookUpWords(query: string): string[] {
  return lookUpWord(query).map(({ word }) => word);
}

describe('English lookup', () => {
  test.each([
    ['  WATER ', 'water'],
    ['\u200ewater', 'water'],
    ['“water”?', 'water'],
    ['Cities,', 'city'],
    ['bought', 'buy'],
    ['stopped', 'stop'],
    ['happier', 'happy'],
    ['teacher’s', 'teacher'],
    ['gave up', 'give up'],
    ['dont', "don't"],
    ['im', "I'm"],
    ['twenty three', 'twenty-three'],
  ])('finds %j as %s', (query, expected) => {
    expect(lookUpWords(query)).toContain(expected);
  });

  test('shows the entry of "saw" and links to "see"', () => {
    expect(lookUpWord('saw')).toMatchObject([
      { word: 'saw', kind: 'exact' },
      { word: 'see', kind: 'baseForm' },
    ]);
  });

  test.each([
    ['offer', 'off'],
    ['news', 'new'],
    ['hoped', 'hop'],
  ])('does not link %s to %s', (query, unrelatedWord) => {
    expect(lookUpWords(query)).not.toContain(unrelatedWord);
  });

  test('keeps only the parts of speech that have the inflection', () => {
    const entries = lookUpWord('watered').find(({ word }) => word === 'water')?.entries;
    expect(entries?.map(({ pos }) => pos)).toEqual(['verb']);
  });

  test.each([
    ['colours', 'colors', 'રંગ'],
    ['neighbour', 'neighbor', 'પડોશી'],
    ['centre', 'center', 'કેન્દ્ર'],
  ])('resolves both %s and %s', (british, american, expected) => {
    expect(lookUpWord(british).flatMap(listTranslations)).toContain(expected);
    expect(lookUpWord(american).flatMap(listTranslations)).toContain(expected);
  });
});

describe('Gujarati lookup', () => {
  test.each([
    ['પા\u200cણી', 'પાણી'],
    ['\u0a85\u0abeભાર', 'આભાર'],
    ['કર્મ', 'કર્મ'],
    ['દિન', 'દિન'],
    ['દાન', 'દાન'],
    ['ઘરમાં', 'ઘર'],
    ['છોકરાઓને', 'છોકરો'],
    ['મદદ કરી', 'મદદ કરવી'],
    ['રાહ જુએ છે', 'રાહ જોવી'],
    ['મુસાફરિ', 'મુસાફરી'],
    ['વિધાર્થી', 'વિદ્યાર્થી'],
    ['યુધ્ધ', 'યુદ્ધ'],
    ['લખ્યુ', 'લખવું'],
    ['જોઇને', 'જોવું'],
    ['શરૂ', 'શરૂ કરવું'],
  ])('finds %s as %s', (query, expected) => {
    expect(lookUpWords(query)).toContain(expected);
  });

  test.each([
    ['દિન', 'દાન'],
    ['દિન', 'દીન'],
    ['કર્મ', 'કરમ'],
  ])('keeps %s distinct from %s', (query, otherWord) => {
    expect(lookUpWords(query)).not.toContain(otherWord);
  });

  test.each([
    ['પાણી', 'water'],
    ['કૂતરો', 'dog'],
    ['પુસ્તક', 'book'],
    ['કરે', 'do'],
    ['ખવડાવ્યું', 'feed'],
  ])('ranks the everyday headword of %s first: %s', (query, expected) => {
    expect(lookUpWord(query).flatMap(listTranslations)[0]).toBe(expected);
  });
});

describe('searchDictionary', () => {
  test('puts a base form before words that only start with the query', () => {
    expect(searchDictionary('cities')[0]).toMatchObject({ word: 'city', kind: 'baseForm' });
  });

  test('adds no near matches to a prefix of many words', () => {
    expect(new Set(searchDictionary('happ').map(({ kind }) => kind))).toEqual(new Set(['prefix']));
  });

  test('offers near matches for a misspelling', () => {
    expect(searchDictionary('beutiful')[0]).toMatchObject({ word: 'beautiful', kind: 'near' });
  });

  test('finds a phrase whatever its punctuation', () => {
    expect(searchDictionary('Thank, you!')[0]).toMatchObject({ word: 'thank you', kind: 'exact' });
  });

  test.each([
    ['empty', ''],
    ['blank', ' \n\t'],
    ['punctuation-only', '?!…'],
    ['emoji', '👩‍⚕️❤️🙏'],
    ['5,000-letter', 'a'.repeat(5000)],
    ['5,000-character Gujarati', 'પાણી '.repeat(1000)],
    ['__proto__', '__proto__'],
    ['hasOwnProperty', 'hasOwnProperty'],
  ])('finds nothing for the %s query', (_, query) => {
    expect(searchDictionary(query)).toEqual([]);
  });

  test('treats "constructor" as an ordinary word', () => {
    expect(searchDictionary('constructor')[0]).toMatchObject({
      word: 'constructor',
      kind: 'exact',
    });
  });
});

test.each([
  ['to run', 'run'],
  ['an apple', 'apple'],
  ['meaning of happy', 'happy'],
  ['Happy meaning in Gujarati', 'happy'],
  ['પાણી in English', 'પાણી'],
  ['a lot', 'a lot'],
])('the first row for %j is %s', (query, expected) => {
  expect(searchDictionary(query)[0].word).toBe(expected);
});

test.each(['1', '૫'])('the number %s has no near matches', (query) => {
  expect(searchDictionary(query)).toEqual([]);
});
