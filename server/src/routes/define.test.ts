import { defineResponseSchema } from '@/common/api/contract';
import { createTestApp } from '@/test/support/server/test-app';

let app;
beforeAll(async () => ({ app } = await createTestApp()));

test('returns the senses of a word', async () => {
  const { senses } = defineResponseSchema.parse((await app.inject('/define?word=run')).json());
  expect(senses.map(({ partOfSpeech }) => partOfSpeech)).toContain('verb');
});

test('returns no senses for an unknown word', async () => {
  expect((await app.inject('/define?word=qzxv')).json()).toEqual({ senses: [] });
});

test.each(['', '?word=', '?word=%20', '?word=a&word=b', `?word=${'a'.repeat(101)}`])(
  'refuses the query %j with 400',
  async (query) => {
    expect((await app.inject(`/define${query}`)).statusCode).toBe(400);
  },
);
