import { findHomophones } from './find-homophones';

test('pairs the headwords that sound the same', () => {
  expect(findHomophones(['sun', 'son', 'moon'])).toEqual({ sun: ['son'], son: ['sun'] });
});
