import fc from 'fast-check';
import { joinWrappedLines } from './join-wrapped-lines';

test.each([
  ['Plants make their\nfood by photo-\nsynthesis.', 'Plants make their food by photosynthesis.'],
  ['Gandhi was a well-\nknown leader.', 'Gandhi was a well-known leader.'],
  ['the Indo-\nAryan languages', 'the Indo-Aryan languages'],
  [
    'Chapter One\nThe river rose in the night and\nflooded it.',
    'Chapter One\nThe river rose in the night and flooded it.',
  ],
  ['It rained all\nday.\n\nWe stayed at\nhome.', 'It rained all day.\n\nWe stayed at home.'],
  [
    '1. Take one tablet\nafter food\n2. Drink water',
    '1. Take one tablet after food\n2. Drink water',
  ],
  ['  Please wait \r\n here  \r\n', 'Please wait here'],
  [' \n ', ''],
])('%j becomes %j', (text, expected) => {
  expect(joinWrappedLines(text)).toBe(expected);
});

test.each([
  'Please remove\nyour shoes here',
  'PLEASE REMOVE\nYOUR SHOES HERE',
  'DO NOT\nENTER',
  'Beware of\nDogs',
  'Please ask for Dr.\nShah at the desk.',
  'Last year my whole family visited\nAhmedabad by train.',
  'The bridge was finished in 1962\nafter four years of work.',
  'અહીં કચરો\nનાખવો નહીં',
  'વાહન પાર્ક કરવાની\nસખત મનાઈ છે',
  'કૃપા કરીને\nશાંતિ જાળવો',
  'ગુજરાત ભારતના પશ્ચિમ ભાગમાં આવેલું\nએક રાજ્ય છે. તેનું પાટનગર\nગાંધીનગર છે.',
  'તેણે મને કહ્યું છે\nકે તે કાલે આવશે.',
])('%j is one line', (text) => {
  expect(joinWrappedLines(text)).toBe(text.replaceAll('\n', ' '));
});

test.each([
  'Masala Dosa 80\nPlain Dosa 60\nTea 15',
  'Masala Dosa\nPaneer Tikka\nMango Lassi\nTaxes are extra.',
  'tea\ncoffee\nlemon juice',
  'મસાલા ઢોસા ₹૮૦\nસાદા ઢોસા ₹૬૦\nચા ૧૫/-',
  'ખમણ ઢોકળા\nસેવ ખમણી\nમસાલા ચા',
  'NO PARKING\nDO NOT ENTER',
  'Take Away\nDine In\nHome Delivery',
  'પ્રવેશ બંધ છે\nશાંતિ જાળવો',
  'You will need:\n• milk and\n• sugar',
  'Shah Medical Store,\nPhone: 2654 1234',
  'Keep left.\nGo slow.',
])('the lines of %j stay apart', (text) => {
  expect(joinWrappedLines(text)).toBe(text);
});

test('only whitespace and hyphens are changed', () => {
  const token = fc.constantFrom('the', 'Tea', 'photo-', 'છે', 'પાણી', '₹50', '1.', '.', ' ', '\n');
  const stripSeparators = (text: string) => text.replace(/[\s-]/g, '');
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 40 }), (text) => {
      expect(stripSeparators(joinWrappedLines(text))).toBe(stripSeparators(text));
    }),
    { seed: 1 },
  );
});
