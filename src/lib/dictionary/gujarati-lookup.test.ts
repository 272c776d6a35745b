import { lookUpWord } from '.';

function lookUpWords(query: string): string[] {
  return lookUpWord(query).map(({ word }) => word);
}

test.each([
  ['કરે', 'કરવું'],
  ['આવે', 'આવવું'],
  ['ગયો', 'જવું'],
  ['છે', 'હોવું'],
  ['હતો', 'હોવું'],
  ['હોય', 'હોવું'],
  ['મને', 'મને'],
  ['તેણે', 'તે'],
  ['મારી', 'મારું'],
  ['જેના', 'જેનું'],
  ['નાનો', 'નાનું'],
  ['દેશોમાં', 'દેશ'],
  ['કરાય', 'કરવું'],
  ['પૂરાવો', 'પુરાવો'],
])('resolves the ambiguous form %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['પીરસાય', 'પીરસવું'],
  ['ઊજવાય', 'ઊજવવું'],
  ['સ્વીકારાઈ', 'સ્વીકારવું'],
  ['બનાવાયું', 'બનાવવું'],
  ['ઊઠાવ્યો', 'ઉઠાવવું'],
])('resolves the passive or causative %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['રાખશું', 'રાખવું'],
  ['લેશું', 'લેવું'],
  ['પડ્યે', 'પડવું'],
  ['કીધું', 'કહેવું'],
  ['દીઠું', 'જોવું'],
  ['કરનારાઓ', 'કરવું'],
  ['જુઓને', 'જોવું'],
  ['જાવ', 'જવું'],
])('resolves the verb form %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['એમણે', 'તેઓ'],
  ['જેમણે', 'જે'],
  ['અમોને', 'અમે'],
  ['કઈ', 'કયું'],
  ['કેટલીક', 'કેટલુંક'],
  ['કેટલાંક', 'કેટલુંક'],
  ['થોડાક', 'થોડું'],
  ['થોડીક', 'થોડું'],
])('resolves the pronoun or determiner %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['દુકાનેથી', 'દુકાન'],
  ['બારીએથી', 'બારી'],
  ['ક્યારથી', 'ક્યારે'],
])('resolves the ablative %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['દુકાનવાળો', 'દુકાન'],
  ['દુકાનવાળાઓને', 'દુકાન'],
  ['કરવાવાળાને', 'કરવું'],
  ['દસેક', 'દસ'],
  ['કલાકેક', 'કલાક'],
  ['ત્રણેયની', 'ત્રણ'],
  ['સુરેશભાઇ', 'સુરેશ'],
  ['ગીતાબેનને', 'ગીતા'],
  ['પ્રમુખશ્રીના', 'પ્રમુખ'],
  ['ધીરજપૂર્વક', 'ધીરજ'],
  ['રિપોર્ટ્સ', 'રિપોર્ટ'],
])('resolves the derived word %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['ઘરમા', 'ઘર'],
  ['ઘરમાથી', 'ઘર'],
  ['પડયું', 'પડવું'],
  ['જયારે', 'જ્યારે'],
  ['પધ્ધતિઓ', 'પદ્ધતિ'],
  ['દ્રષ્ટિ', 'દૃષ્ટિ'],
  ['હ્રદય', 'હૃદય'],
  ['સભ્યએ', 'સભ્ય'],
  ['થએલો', 'થવું'],
  ['માનેછે', 'માનવું'],
  ['સમજાણું', 'સમજાવું'],
  ['અહેવાલઃ', 'અહેવાલ'],
  ['સ્ત્રોતની', 'સ્રોત'],
])('resolves the informal spelling %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['ધીમેધીમે', 'ધીમે ધીમે'],
  ['લાલકિલ્લાની', 'લાલ કિલ્લો'],
  ['વિદ્યા પીઠ', 'વિદ્યાપીઠ'],
  ['હવા માનમાં', 'હવામાન'],
])('resolves the respaced compound %s to %s', (query, expected) => {
  expect(lookUpWords(query)[0]).toBe(expected);
});

test.each([
  ['ગભરાઈ', 'ગભરા'],
  ['ફસાઈ', 'ફસા'],
  ['ફસાયો', 'ફસા'],
])('resolves the intransitive %s to a verb with the stem %s', (query, stem) => {
  const [match] = lookUpWord(query);
  expect(match?.word.startsWith(stem)).toBe(true);
  expect(match?.entries[0]?.pos).toBe('verb');
});

test.each([
  ['તે', 'તો'],
  ['હા', 'હું'],
  ['તેમના', 'તેમ'],
  ['છોકરી', 'છોકરું'],
  ['ઝઘડાઓ', 'ઝઘડવું'],
  ['આંબાભાઈ', 'આંબો'],
  ['ગાયનેક', 'ગાયન'],
  ['પથ્ય', 'પથ'],
  ['મારીને', 'હું'],
])('does not link %s to %s', (query, unrelatedWord) => {
  expect(lookUpWords(query)).not.toContain(unrelatedWord);
});
