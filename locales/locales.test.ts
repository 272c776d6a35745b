import { ENGLISH_MESSAGES } from './en';
import { GUJARATI_MESSAGES } from './gu';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(GUJARATI_MESSAGES)).toEqual(getPlaceholdersByKey(ENGLISH_MESSAGES));
});

test('every Gujarati message with words has Gujarati letters', () => {
  const untranslated = flattenMessages(GUJARATI_MESSAGES).filter(
    ([, text]) => /[a-z]/i.test(text.replace(/{{.*?}}/g, '')) && !/\p{Script=Gujarati}/u.test(text),
  );
  expect(untranslated).toEqual([]);
});
