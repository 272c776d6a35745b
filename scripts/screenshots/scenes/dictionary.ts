import type { Scene, SceneContext } from '../scene';

function search(query: string, shouldOpen = false) {
  return async ({ t, getControl }: SceneContext): Promise<void> => {
    await getControl(t('dictionary.search')).fill(query);
    if (shouldOpen) await getControl(t('dictionary.search')).press('Enter');
  };
}

const scenes: Scene[] = [
  { name: 'dictionary-empty', path: '/dictionary', switches: { data: 'empty' } },
  { name: 'dictionary-recent', path: '/dictionary' },
  { name: 'dictionary-suggestions', path: '/dictionary', prepare: search('happ') },
  { name: 'dictionary-near-matches', path: '/dictionary', prepare: search('recieve') },
  { name: 'dictionary-no-entry', path: '/dictionary', prepare: search('xqzvkw') },
  { name: 'dictionary-word', path: '/dictionary', prepare: search('happy', true) },
  { name: 'dictionary-word-gujarati', path: '/dictionary', prepare: search('ઘરમાં', true) },
  { name: 'dictionary-favorites', path: '/favorites' },
  { name: 'dictionary-favorites-empty', path: '/favorites', switches: { data: 'empty' } },
  {
    name: 'dictionary-word-sheet',
    path: '/',
    async prepare({ page, t, getControl }) {
      await getControl(t('translate.inputLabel')).fill('Where is the station?');
      await page.getByText('સ્ટેશન', { exact: true }).click();
    },
  },
];

export default scenes;
