import fc from 'fast-check';
import { romanizeText } from './romanize';

describe('romanizeText', () => {
  it.each([
    ['સ્ટેશન ક્યાં છે?', 'steshan kyan chhe?'],
    ['તમે કેમ છો', 'tame kem chho'],
    ['છોકરો', 'chhokro'],
    ['સમજવું', 'samajvun'],
    ['સમજણ', 'samjan'],
    ['ભારતમાં', 'bharatman'],
    ['નમસ્તે', 'namaste'],
    ['આભાર', 'abhar'],
    ['મિત્ર', 'mitra'],
    ['દોસ્ત', 'dost'],
    ['પૂર્વ', 'purv'],
    ['ન', 'na'],
    ['ગઈ', 'gai'],
    ['લંબાઈ', 'lambai'],
    ['જ્ઞાન', 'gnan'],
    ['ઇચ્છા', 'ichha'],
    ['કૃપા', 'krupa'],
    ['દુઃખ', 'dukh'],
    ['ડૉક્ટર', 'doktar'],
  ])('spells %s as %s', (text, expected) => {
    expect(romanizeText(text)).toBe(expected);
  });

  it('converts digits and keeps other scripts and emoji', () => {
    expect(romanizeText('૫૦૦mg દવા, OK 🙂')).toBe('500mg dava, OK 🙂');
  });

  it('leaves no Gujarati letter in any sequence of them', () => {
    const character = fc
      .integer({ min: 0xa81, max: 0xae3 })
      .map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: character }), (text) => {
        expect(romanizeText(text)).toMatch(/^[a-z]*$/);
      }),
      { seed: 1 },
    );
  });
});
