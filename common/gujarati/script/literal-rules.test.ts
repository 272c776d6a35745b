import fc from 'fast-check';
import { VOWEL_SIGNS } from './letters';
import { CONSONANT_RULES, transliterateLiterally, VOWEL_RULES } from './literal-rules';

describe('transliterateLiterally', () => {
  it.each([
    ['the longest cluster', 'chho', 'છો'],
    ['vowel signs', 'shaaLaa', 'શાળા'],
    ['a virama between consonants', 'namaste', 'નમસ્તે'],
    ['no virama at the end of a word', 'kem', 'કેમ'],
    ['a vowel letter after a vowel', 'bhaaI', 'ભાઈ'],
    ['an anusvara', 'huM', 'હું'],
    ['a visarga', 'duHkh', 'દુઃખ'],
    ['a capital that has no rule', 'Kem', 'કેમ'],
    ['a consonant before a digit', 'k1a', 'ક1અ'],
  ])('handles %s', (_, latin, expected) => {
    expect(transliterateLiterally(latin)).toBe(expected);
  });

  it('types every consonant and vowel of the alphabet', () => {
    const clusters = [...VOWEL_RULES, ...CONSONANT_RULES].map(([, cluster = '']) => cluster);
    expect(clusters.map(transliterateLiterally)).toEqual(
      expect.arrayContaining([...'અઆઇઈઉઊઋઍએઐઑઓઔકખગઘઙચછજઝઞટઠડઢણતથદધનપફબભમયરલળવશષસહ']),
    );
  });

  it.each(VOWEL_RULES)('types the sign of %s', (vowel, cluster) => {
    expect(transliterateLiterally(`k${cluster}`)).toBe(`ક${VOWEL_SIGNS[vowel]}`);
  });

  it('leaves every character that is not a Latin letter unchanged', () => {
    const texts = fc.string({ unit: 'binary' }).map((text) => text.replace(/[A-Za-z]/g, ''));
    fc.assert(
      fc.property(texts, (text) => transliterateLiterally(text) === text),
      { seed: 1 },
    );
  });
});
