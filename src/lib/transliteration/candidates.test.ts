import fc from 'fast-check';
import { transliterateLiterally } from '@/common/gujarati/script/literal-rules';
import { listCandidates, transliterateWord } from './candidates';

const LATIN_WORDS = fc.stringMatching(/^[a-zA-Z]{1,12}$/);

describe('the first candidate', () => {
  it.each([
    ['nathi', 'નથી'],
    ['pani', 'પાણી'],
    ['cho', 'છો'],
    ['chho', 'છો'],
    ['chokha', 'ચોખા'],
    ['majama', 'મજામાં'],
    ['hu', 'હું'],
    ['shu', 'શું'],
    ['gharma', 'ઘરમાં'],
    ['shaaLaa', 'શાળા'],
    ['shala', 'શાળા'],
  ])('for the everyday spelling %s is %s', (word, expected) => {
    expect(listCandidates(word)[0]).toBe(expected);
  });

  it.each([
    ['station', 'સ્ટેશન'],
    ['school', 'સ્કૂલ'],
    ['stationthi', 'સ્ટેશનથી'],
  ])('for the loanword %s is %s', (word, expected) => {
    expect(listCandidates(word)[0]).toBe(expected);
  });

  it('adds a suffix to a listed word', () => {
    expect(listCandidates('dholmathi')[0]).toBe('ઢોલમાંથી');
  });

  it('ignores sentence case', () => {
    expect(listCandidates('Tame')[0]).toBe('તમે');
  });

  it('follows a capital inside the word', () => {
    expect([listCandidates('paTi')[0], listCandidates('pati')[0]]).toEqual(['પાટી', 'પતિ']);
  });
});

describe('listCandidates', () => {
  it('offers the open vowel of a loanword', () => {
    expect(listCandidates('doctor')).toContain('ડૉક્ટર');
  });

  it('offers a common word that starts with the typed letters', () => {
    expect(listCandidates('gujar')).toContain('ગુજરાત');
  });

  it('gives at most 5 distinct candidates, among them the literal spelling', () => {
    fc.assert(
      fc.property(LATIN_WORDS, (word) => {
        const candidates = listCandidates(word);
        expect(candidates.length).toBeLessThanOrEqual(5);
        expect(candidates).toEqual([...new Set(candidates)]);
        expect(candidates).toContain(transliterateLiterally(word));
        expect(candidates[0]).toBe(transliterateWord(word));
      }),
      { seed: 1 },
    );
  });

  it('does not depend on the word that was typed before', () => {
    fc.assert(
      fc.property(LATIN_WORDS, LATIN_WORDS, fc.nat(12), (word, suffix, prefixLength) => {
        listCandidates(word.startsWith('z') ? 'k' : 'z');
        const expected = listCandidates(word);
        listCandidates(word.slice(0, prefixLength) + suffix);
        expect(listCandidates(word)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });

  it('gives a long word the same candidates whether it is typed or pasted', () => {
    const word = 'antarrashtriyakaranmanthi';
    listCandidates('k');
    const expected = listCandidates(word);
    const typedCandidates = [...word].map((_, index) => listCandidates(word.slice(0, index + 1)));
    expect(typedCandidates.at(-1)).toEqual(expected);
  });

  it('gives the literal spelling of a word of 5,000 letters', () => {
    expect(listCandidates('ka'.repeat(2500))).toEqual(['ક'.repeat(2500)]);
  });

  it.each(['123', '🙂', 'કેમ'])('leaves %s unchanged', (text) => {
    expect(listCandidates(text)).toEqual([text]);
  });

  it.each(['constructor', 'toString'])('treats %s as an ordinary word', (word) => {
    expect(listCandidates(word)[0]).toMatch(/^[\u0a81-\u0acd]+$/);
  });
});
